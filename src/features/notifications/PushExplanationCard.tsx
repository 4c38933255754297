export function PushExplanationCard(): null {
  return null;
}
