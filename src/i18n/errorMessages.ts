import type { ParseKeys } from 'i18next';

import { getFailure, type Failure } from '@/api/errors';

import { i18n } from '.';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Translates the key "errors.<reason>". Each feature's catalogue adds its own reasons. */
export function describeFailure({ reason, limit = 0 }: Pick<Failure, 'reason' | 'limit'>): string {
  const key = (
    i18n.exists(`errors.${reason}`) ? `errors.${reason}` : 'errors.internal'
  ) as ParseKeys;
  return i18n.t(key, { limit, megabytes: limit / BYTES_PER_MEGABYTE });
}

export function describeError(error: unknown): string {
  return describeFailure(getFailure(error));
}
