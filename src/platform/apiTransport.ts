import type { AxiosAdapter } from 'axios';

interface SocketSubscription {
  path: string;
  /** Sent as soon as the socket is open. */
  firstMessage: string;
  onMessage: () => void;
}

export interface ApiTransport {
  /** Address of the API, without a trailing slash. */
  baseUrl: string;
  sendRequest: AxiosAdapter;
  /** Opens a WebSocket to the API. Returns the function that closes it. */
  openSocket: (subscription: SocketSubscription) => () => void;
}
