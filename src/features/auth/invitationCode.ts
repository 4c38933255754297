import { z } from 'zod';

export const CODE_LENGTH = 8;

export const codeFormSchema = z.object({ code: z.string().length(CODE_LENGTH, 'code_incomplete') });

export type CodeForm = z.infer<typeof codeFormSchema>;

/**
 * Accepts a code in any letter case, with spaces or hyphens, or an invitation link. No code has the
 * digits 0 and 1, so they are read as the letters that they resemble.
 */
export function normalizeCode(input: string): string {
  return input
    .replace(/^[^]*\/join\//, '')
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I')
    .replace(/[^A-Z2-9]/g, '')
    .slice(0, CODE_LENGTH);
}

/** Returns null for a QR code that is not a Foyer invitation link. */
export function parseInvitationLink(content: string): string | null {
  return /\/join\/([A-Z2-9]{8})$/.exec(content)?.[1] ?? null;
}
