import { HttpStatusCode } from 'axios';

import type { FieldError } from './generated/schema';

/** The serializable part of an ApiError. `status` is 0 when there was no response. */
export type Failure = { status: number; reason: string; limit?: number; errors?: FieldError[] };

/** A failed request. Unlike an AxiosError it holds no token, so it is safe to log or store. */
export class ApiError extends Error {
  readonly failure: Failure;

  constructor({ status, reason, limit, errors }: Failure) {
    super(`request failed with status ${status}: ${reason}`);
    this.name = 'ApiError';
    this.failure = { status, reason, limit, errors };
  }
}

const RETRYABLE_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

export function createNetworkError(): ApiError {
  return new ApiError({ status: 0, reason: 'network' });
}

/** Returns an error for input that the app itself refuses. */
export function createRefusal(reason: string, limit?: number): ApiError {
  return new ApiError({ status: HttpStatusCode.UnprocessableEntity, reason, limit });
}

export function getFailure(error: unknown): Failure {
  return error instanceof ApiError ? error.failure : { status: 0, reason: 'internal' };
}

/** Whether repeating the request unchanged would fail again. */
export function isRefusal(error: unknown): boolean {
  const { status } = getFailure(error);
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

export function isUnauthorized(error: unknown): boolean {
  return getFailure(error).status === HttpStatusCode.Unauthorized;
}

export function isAccessDenied(error: unknown): boolean {
  return ['forbidden', 'not_found'].includes(getFailure(error).reason);
}
