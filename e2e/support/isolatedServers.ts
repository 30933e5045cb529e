import type { Route } from '@playwright/test';

import { getApiCommand, WORKER_COMMAND } from '../../dev/serverCommands';
import { PREVIEW_PORT, SERVER_ENVIRONMENT } from './environment';
import { ServerProcess } from './serverProcess';
import { test as appTest } from './test';

const API_PORT = PREVIEW_PORT + 3;
const REDIS_PORT = PREVIEW_PORT + 4;
const API_URL = `http://127.0.0.1:${API_PORT}`;

function isApiHealthy() {
  return fetch(`${API_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

function createServers() {
  const environment = { ...SERVER_ENVIRONMENT, REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}` };
  return {
    redis: new ServerProcess({
      command: `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ''`,
      isReady: (output) => output.includes('Ready to accept connections'),
    }),
    api: new ServerProcess({
      command: getApiCommand(API_PORT),
      environment,
      isReady: isApiHealthy,
    }),
    worker: new ServerProcess({
      command: WORKER_COMMAND,
      environment,
      isReady: (output) => output.includes('[queues]'),
    }),
  };
}

type Servers = ReturnType<typeof createServers>;

/** Sends the intercepted request to the isolated API. Returns `null` if it gets no response. */
export function sendApiRequest(route: Route) {
  const { pathname, search } = new URL(route.request().url());
  return route.fetch({ url: API_URL + pathname + search }).catch(() => null);
}

async function forwardApiRequest(route: Route) {
  if (route.request().resourceType() !== 'xhr') {
    return route.continue();
  }
  const response = await sendApiRequest(route);
  return response ? route.fulfill({ response }) : route.abort('connectionrefused');
}

/**
 * Connects the app to servers that share only the database with other specs, so that a test can
 * kill them. Their ports are fixed, so the tests that use them must not run in parallel.
 */
export const test = appTest.extend<{ servers: Servers }, { serverPool: Servers }>({
  serverPool: [
    async ({}, provide) => {
      const servers = createServers();
      await provide(servers);
      await Promise.all(Object.values(servers).map((server) => server.kill()));
    },
    { scope: 'worker' },
  ],
  servers: async ({ page, serverPool }, provide) => {
    await serverPool.redis.start();
    await Promise.all([serverPool.api.start(), serverPool.worker.start()]);
    await page.route('**', forwardApiRequest);
    // A WebSocket cannot be forwarded to another port, which leaves the app to its polling.
    await page.routeWebSocket('**', (socket) => socket.close());
    await provide(serverPool);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
