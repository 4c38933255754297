export function DocumentsTile(_props: { buildingId: string }): null {
  return null;
}
