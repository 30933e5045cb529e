import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import type { ApiTransport } from '@/platform/apiTransport';

import { ApiError, type ErrorBody, UnreachableError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = AxiosInstance;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Returns a replacement for `refusedToken`. */
  renewAccessToken(refusedToken: string): Promise<string>;
}

/** Replaces an axios error, which holds the token and the request body, with the app's own. */
function throwAppError(error: unknown): never {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    throw error;
  }
  throw error.response
    ? new ApiError(error.response.status, error.response.data)
    : new UnreachableError(`Request got no response: ${String(error.code)}`);
}

/** A proxy's maintenance page can have status 200. Axios leaves a body that is not JSON as text. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (typeof response.data === 'string' && response.data !== '') {
    throw new UnreachableError(`The response with status ${response.status} is not JSON`);
  }
  return response;
}

export function createPublicClient(transport: ApiTransport, language: string): HttpClient {
  const client = axios.create({
    adapter: transport.sendRequest,
    baseURL: transport.baseUrl,
    headers: { 'Accept-Language': language },
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.response.use(requireJsonBody, throwAppError);
  return client;
}

/** Creates a client that sends the bearer token and repeats a request once with a renewed one. */
export function createAuthenticatedClient(
  transport: ApiTransport,
  language: string,
  tokenSource: AccessTokenSource,
): HttpClient {
  const sendRequest: AxiosAdapter = async (config) => {
    const sendWithToken = (token: string) => {
      config.headers.setAuthorization(`Bearer ${token}`);
      return transport.sendRequest(config);
    };
    const accessToken = await tokenSource.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (isAxiosError(error) && error.response?.status === 401) {
        return sendWithToken(await tokenSource.renewAccessToken(accessToken));
      }
      throw error;
    }
  };
  return createPublicClient({ ...transport, sendRequest }, language);
}
