import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiTransport } from '@/platform/apiTransport';

import samples from '../sample-accounts.json';
import { authRoutes } from './authRoutes';
import { contentRoutes } from './contentRoutes';
import { predictionRoutes } from './predictionRoutes';
import { privacyRoutes } from './privacyRoutes';
import { RouteError } from './routeError';
import type { FakeRequest, FakeRoutes } from './types';
import { createFakeUser, requireTokenOwner } from './users';

const DELAY_MS = 3000;

interface RecordedRequest {
  route: keyof FakeRoutes;
  body: unknown;
  query: FakeRequest<unknown>['query'];
  accessToken: string;
}

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function parseRequest({
  method = 'get',
  url = '',
  data,
  params,
  headers,
}: InternalAxiosRequestConfig<unknown>): RecordedRequest {
  return {
    route: `${method.toUpperCase()} ${url}` as keyof FakeRoutes,
    body: typeof data === 'string' ? JSON.parse(data) : undefined,
    query: (params ?? {}) as RecordedRequest['query'],
    accessToken:
      typeof headers.Authorization === 'string' ? headers.Authorization.replace('Bearer ', '') : '',
  };
}

/** Answers the API's routes from memory. The sample accounts exist from the start. */
export class FakeApi implements ApiTransport {
  readonly baseUrl = 'https://api.ebba.example';
  mode: 'normal' | 'delay' | 'timeout' | 'refuse' | 'unreachable' = 'normal';
  readonly requests: RecordedRequest[] = [];
  readonly users = samples.accounts.map(({ id, email }) =>
    createFakeUser(id, email, samples.password),
  );
  /** A test can replace a handler. */
  readonly routes: FakeRoutes = {
    ...authRoutes,
    ...contentRoutes,
    ...predictionRoutes,
    ...privacyRoutes,
  };

  /** The fake announces nothing, which leaves the app to its polling. */
  openSocket: ApiTransport['openSocket'] = () => () => undefined;

  sendRequest: AxiosAdapter = async (config) => {
    await this.simulateNetwork(config.timeout ?? 0);
    const request = parseRequest(config);
    this.requests.push(request);
    const { status, body } = this.handleRequest(request);
    const response = { status, data: JSON.stringify(body), statusText: '', headers: {}, config };
    if (status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private async simulateNetwork(timeoutMs: number): Promise<void> {
    if (this.mode === 'delay' || this.mode === 'timeout') {
      await waitForTimeout(this.mode === 'delay' ? DELAY_MS : timeoutMs);
    }
    if (this.mode === 'timeout' || this.mode === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  }

  private handleRequest({ route, body, query, accessToken }: RecordedRequest) {
    const handler = this.routes[route] as ((request: FakeRequest<unknown>) => unknown) | undefined;
    const requireUser = () => requireTokenOwner(this.users, 'access', accessToken);
    try {
      if (this.mode === 'refuse') {
        throw new RouteError(503, 'service_unavailable');
      }
      if (handler === undefined) {
        throw new RouteError(404, 'not_found');
      }
      return { status: 200, body: handler({ body, query, users: this.users, requireUser }) };
    } catch (error) {
      if (!(error instanceof RouteError)) {
        throw error;
      }
      const { status, code, message, fields } = error;
      return { status, body: { code, message, fields } };
    }
  }
}
