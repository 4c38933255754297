/** The "(0)" in "+49 (0)30 …" is not dialled. */
export function toTelUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
