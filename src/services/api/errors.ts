import type { AxiosError } from 'axios';
import { z } from 'zod';

/** `http`: the server answered with its error shape. Otherwise no such answer arrived. */
export type ApiErrorKind = 'http' | 'timeout' | 'network' | 'gateway';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const TRANSPORT_MESSAGES = {
  timeout: 'Sauda is taking too long to answer. Check your connection and try again.',
  network: 'We could not reach Sauda. Check your connection and try again.',
  gateway: 'Sauda is not answering right now. Try again in a moment.',
};

const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string()).catch({}),
  })
  .passthrough();

/** The one error that API calls throw. It holds no header or request body, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string;
  /** Messages by field name, for status 422. */
  readonly fields: Record<string, string>;
  /** The whole error reply, for routes that add details to it. */
  readonly body: Record<string, unknown>;
  readonly retryAfterSeconds: number | null;

  /** `path` is the route template, without identifiers or a query string. */
  constructor(
    readonly method: string,
    readonly path: string,
    { response, code }: Pick<AxiosError, 'response' | 'code'>,
  ) {
    const body = errorBodySchema.safeParse(response?.data).data;
    const transportKind = response ? 'gateway' : code === 'ETIMEDOUT' ? 'timeout' : 'network';
    super(body?.message ?? TRANSPORT_MESSAGES[transportKind]);
    this.kind = body ? 'http' : transportKind;
    this.status = response?.status ?? null;
    this.code = body?.code ?? transportKind.toUpperCase();
    this.fields = body?.fields ?? {};
    this.body = body ?? {};
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }

  /** True when the server itself declined the request, so a write certainly had no effect. */
  get isRefusal(): boolean {
    return this.kind === 'http' && this.status !== null && this.status < 500;
  }
}

/** Returns text for the client. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : FALLBACK_MESSAGE;
}
