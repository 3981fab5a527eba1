import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Services } from '../context.ts';
import { SECOND_MS } from '../domain/time.ts';
import { authenticateToken, requireActiveUser } from '../modules/auth/authentication.ts';
import type { LiveConnection } from './hub.ts';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface SocketIdentity {
  userId: string;
  expiresAtMs: number;
}

/** The subprotocols are `bearer` and the access token, which keeps the token out of URLs and logs. */
function identifyRequest(services: Services, request: IncomingMessage): SocketIdentity | undefined {
  const [scheme, accessToken = ''] = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  if (scheme !== 'bearer') return undefined;
  try {
    const { session, expiresAtMs } = authenticateToken(services, accessToken);
    return { userId: requireActiveUser(session).id, expiresAtMs };
  } catch {
    return undefined;
  }
}

function serveSocket(services: Services, socket: WebSocket, request: IncomingMessage, identity: SocketIdentity): void {
  const closeAsUnauthenticated = (): void => socket.close(UNAUTHENTICATED_CLOSE_CODE, 'UNAUTHENTICATED');
  const connection: LiveConnection = {
    send: (message) => socket.send(message),
    revalidate() {
      if (!identifyRequest(services, request)) closeAsUnauthenticated();
      return socket.readyState === socket.OPEN;
    },
  };
  let hasAnsweredPing = true;
  const expiryTimer = setTimeout(closeAsUnauthenticated, identity.expiresAtMs - services.clock());
  const heartbeatTimer = setInterval(() => {
    if (!hasAnsweredPing) return socket.terminate();
    hasAnsweredPing = false;
    if (connection.revalidate()) socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  services.live.addConnection(identity.userId, connection);
  socket.on('pong', () => (hasAnsweredPing = true));
  // React Native hides protocol-level pings, so the app sends its heartbeat as a message.
  socket.on('message', () => socket.send('pong'));
  socket.on('error', (error) => services.logger.debug({ err: error }, 'Socket failed'));
  socket.on('close', () => {
    clearTimeout(expiryTimer);
    clearInterval(heartbeatTimer);
    services.live.removeConnection(identity.userId, connection);
  });
}

/** Serves the `/live` WebSocket. Returns a function that closes every socket. */
export function attachLiveEndpoint(httpServer: Server, services: Services): () => void {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: 64,
    handleProtocols: () => 'bearer',
  });
  httpServer.on('upgrade', (request, stream, head) => {
    const identity = identifyRequest(services, request);
    if (identity) {
      socketServer.handleUpgrade(request, stream, head, (socket) => serveSocket(services, socket, request, identity));
    } else {
      stream.on('error', () => stream.destroy());
      stream.end('HTTP/1.1 401 Unauthorized\r\nConnection: close\r\n\r\n', () => stream.destroy());
    }
  });
  return () => {
    socketServer.close();
    for (const socket of socketServer.clients) socket.terminate();
  };
}
