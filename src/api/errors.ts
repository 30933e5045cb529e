import type { components } from './schema';

export type ErrorBody = components['schemas']['ApiError'];

/** The request got no response from the API. The server may still have processed it. */
export class UnreachableError extends Error {}

/** The session has no token that the server accepts. */
export class SignInRequiredError extends Error {}

/** The server, or a proxy in front of it, answered with an error status. */
export class ApiError extends Error {
  readonly code: ErrorBody['code'] | undefined;
  readonly fields: ErrorBody['fields'];

  constructor(
    readonly status: number,
    body?: Partial<ErrorBody> | null,
  ) {
    super(`Request failed with status ${status} and code ${body?.code ?? 'unknown'}`);
    this.code = body?.code;
    this.fields = body?.fields ?? {};
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof UnreachableError ||
    (error instanceof ApiError && (error.status >= 500 || [408, 429].includes(error.status)))
  );
}
