import { z } from 'zod';

type TextLimits = { minLength?: number; maxLength: number };

/** Counts as the server does. `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** A field's error message is a key under "errors" in the catalogue, with an optional limit. */
export function encodeFieldError(reason: string, limit?: number): string {
  return limit === undefined ? reason : `${reason}:${limit}`;
}

export function decodeFieldError(message: string): { reason: string; limit?: number } {
  const [reason = '', limit] = message.split(':');
  return { reason, limit: limit === undefined ? undefined : Number(limit) };
}

/** Returns the schema of a text with limits from `@/api/generated/limits`. It trims by default. */
export function createTextSchema(
  { minLength = 0, maxLength }: TextLimits,
  base: z.ZodString = z.string().trim(),
): z.ZodString {
  const tooShortMessage = minLength === 1 ? 'required' : encodeFieldError('too_short', minLength);
  return base
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine((text) => countCodePoints(text) <= maxLength, encodeFieldError('too_long', maxLength));
}

export const emailSchema = z.string().trim().regex(z.regexes.unicodeEmail, 'email_invalid');
