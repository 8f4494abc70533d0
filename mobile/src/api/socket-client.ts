import type { SocketEvents } from '@frostcall/contract';
import { io, type Socket } from 'socket.io-client';
import type { ApiClient } from './api-client';
import type { TokenStore } from './token-store';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SocketClient {
  socket: Socket<SocketEvents>;
  /** Connects now, and keeps reconnecting with backoff until `stop`. */
  start(): void;
  stop(): void;
}

export function createSocketClient(
  baseUrl: string,
  tokenStore: TokenStore,
  apiClient: ApiClient,
): SocketClient {
  const socket: Socket<SocketEvents> = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    // Socket.IO's own reconnection does not cover a refusal or a disconnect by the server.
    reconnection: false,
    transports: ['websocket'],
    auth: sendAuth => sendAuth({ token: tokenStore.getTokens()?.sessionToken }),
  });
  let isStarted = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect(): void {
    if (!isStarted) return;
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    clearTimeout(retryTimer);
    // Jitter spreads the reconnects of all phones after a server restart.
    retryTimer = setTimeout(() => socket.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  socket.on('connect', () => (failureCount = 0));
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', error => {
    if (error.message !== 'unauthorized') return scheduleReconnect();
    apiClient.refreshSession().then(scheduleReconnect, scheduleReconnect);
  });

  return {
    socket,
    start() {
      isStarted = true;
      failureCount = 0;
      clearTimeout(retryTimer);
      socket.connect();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
