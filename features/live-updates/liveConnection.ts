import { SECOND_MS } from '@domain/time';
import type { LiveEvent } from '@/services/api/generated';
import type { AppServices } from '@/services/ServicesContext';

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface LiveListener {
  /** `isReconnection` means that events may have been missed. */
  onOpen(isReconnection: boolean): void;
  onClose(isUnauthenticated: boolean): void;
  onEvent(event: LiveEvent): void;
}

/** Keeps a socket to `/live` open, and reconnects with backoff. Returns a function that closes it for good. */
export function openLiveConnection({ config, device, http }: AppServices, listener: LiveListener): () => void {
  let socket: WebSocket | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isReconnection = false;
  let isStopped = false;

  function releaseSocket(): void {
    clearInterval(heartbeatTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnection(closeCode?: number): void {
    releaseSocket();
    if (isStopped) return;
    listener.onClose(closeCode === UNAUTHENTICATED_CLOSE_CODE);
    isReconnection = true;
    // The random part spreads the reconnections of all phones after a server restart.
    reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random() / 2));
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  async function connectSocket(): Promise<void> {
    const accessToken = await http.getAccessToken().catch(() => undefined);
    if (isStopped || !accessToken) return scheduleReconnection();

    // A dead mobile link closes nothing, so an interval without any message, or without opening, counts as a close.
    let hasHeardFromServer = false;
    heartbeatTimer = setInterval(() => {
      if (!hasHeardFromServer) return scheduleReconnection();
      hasHeardFromServer = false;
      socket?.send('ping');
    }, HEARTBEAT_INTERVAL_MS);

    socket = device.network.createSocket(`${config.apiUrl.replace(/^http/, 'ws')}/live`, ['bearer', accessToken]);
    socket.onopen = () => {
      hasHeardFromServer = true;
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listener.onOpen(isReconnection);
    };
    socket.onmessage = ({ data }) => {
      hasHeardFromServer = true;
      if (data !== 'pong') listener.onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => scheduleReconnection(code);
  }

  void connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    releaseSocket();
  };
}
