export function EmergencyContacts(_props: { buildingId: string }): null {
  return null;
}
