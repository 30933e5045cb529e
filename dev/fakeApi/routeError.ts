import type { Schemas } from './types';

/** Thrown by a route to answer with an error status. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly fields: Schemas['ApiError']['fields'] = {},
  ) {
    super(`The fake API refused the request with code ${code}`);
  }
}
