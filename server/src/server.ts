import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Services } from './context.ts';
import { SECOND_MS } from './domain/time.ts';
import { createHttpApp } from './http/app.ts';
import { createMessageClasses } from './http/message-classes.ts';
import { startJobs } from './jobs/scheduler.ts';
import { attachLiveEndpoint } from './live/endpoint.ts';
import { removeStagedFiles } from './modules/photos/storage.ts';
import { routes } from './routes.ts';
import { closeServices } from './services.ts';

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then closes the sockets and the services. */
  stop(): Promise<void>;
}

export async function startServer(
  services: Services,
  wrapListener = (listener: RequestListener): RequestListener => listener,
): Promise<RunningServer> {
  await removeStagedFiles(services.config.photoDirectory);
  const app = createHttpApp(services, routes);
  const httpServer = createServer(
    { ...createMessageClasses(app), keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    wrapListener(app),
  );
  httpServer.listen(services.config.port, services.config.host);
  await once(httpServer, 'listening');
  const closeLiveEndpoint = attachLiveEndpoint(httpServer, services);
  const stopJobs = startJobs(services);

  async function stop(): Promise<void> {
    const jobsStopped = stopJobs();
    closeLiveEndpoint();
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
    await jobsStopped;
    await closeServices(services);
  }

  return { port: (httpServer.address() as AddressInfo).port, stop };
}
