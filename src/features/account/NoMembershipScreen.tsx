export function NoMembershipScreen(): null {
  return null;
}
