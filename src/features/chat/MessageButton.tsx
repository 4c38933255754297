export function MessageButton(_props: {
  label: string;
  recipientId: string;
  listingId?: string;
  variant?: 'primary' | 'outline';
}): null {
  return null;
}
