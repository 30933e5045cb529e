import axios from 'axios';

import type { ApiTransport } from '@/platform/apiTransport';

/** Creates the transport that reaches the API at `baseUrl` over the network. */
export function createNetworkTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    sendRequest: axios.getAdapter('xhr'),
    openSocket({ path, firstMessage, onMessage }) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => socket.send(firstMessage);
      socket.onmessage = onMessage;
      return () => socket.close();
    },
  };
}
