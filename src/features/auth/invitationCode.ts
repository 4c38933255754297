import { z } from 'zod';

export const CODE_LENGTH = 8;

export const codeFormSchema = z.object({ code: z.string().length(CODE_LENGTH, 'code_incomplete') });

export type CodeForm = z.infer<typeof codeFormSchema>;

/** Accepts a code in any letter case, with spaces or hyphens, or an invitation link. */
export function normalizeCode(input: string): string {
  return input
    .replace(/^[^]*\/join\//, '')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

/** Returns null for a QR code that is not a Foyer invitation link. */
export function parseInvitationLink(content: string): string | null {
  return /\/join\/([A-Z2-9]{8})$/.exec(content)?.[1] ?? null;
}
