import { ApiError } from '@/services/api/errors';

/** Returns how long the server asks the client to wait, or 0. */
export function getRetryAfterSeconds(error: unknown): number {
  return (error instanceof ApiError && error.retryAfterSeconds) || 0;
}
