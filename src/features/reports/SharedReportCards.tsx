export function SharedReportCards(_props: { buildingId: string }): null {
  return null;
}
