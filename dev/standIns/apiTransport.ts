import { AxiosError } from 'axios';

import { createNetworkTransport } from '@/api/transport';
import type { ApiTransport } from '@/platform/apiTransport';

import { FakeApi } from '../fakeApi/fakeApi';
import { isBrowserOnline } from './device';
import { readSettings } from './settings';

/** Sends each request to the real server or the fake API, as the panel currently selects. */
export function createPreviewTransport(): ApiTransport {
  const networkTransport = createNetworkTransport(location.origin);
  const fakeApi = new FakeApi();

  function selectTransport(): ApiTransport {
    const { api } = readSettings();
    if (api === 'real') {
      return networkTransport;
    }
    fakeApi.mode = api;
    return fakeApi;
  }

  return {
    baseUrl: location.origin,
    openSocket: (subscription) => selectTransport().openSocket(subscription),
    sendRequest: (config) =>
      isBrowserOnline()
        ? selectTransport().sendRequest(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  };
}
