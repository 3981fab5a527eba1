import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadConfig } from '../../server/src/config.ts';
import { startServer, type RunningServer } from '../../server/src/server.ts';
import { openServices } from '../../server/src/services.ts';
import { withCors } from './cors.ts';
import { seedDemoData } from './demo/index.ts';
import { withFaults } from './faults.ts';

interface DevServerOptions {
  host: string;
  port: string;
  /** Gets demo data unless it holds a database. Defaults to a temporary directory, which `stop` deletes. */
  dataDirectory?: string;
}

/** Starts the real server, with CORS for the preview and with fault injection. */
export async function startDevServer({ host, port, dataDirectory }: DevServerOptions): Promise<RunningServer> {
  // The environment is not read, so that the test logins can never be written into a real DATA_DIRECTORY.
  const config = loadConfig({
    HOST: host,
    PORT: port,
    DATA_DIRECTORY: dataDirectory ?? mkdtempSync(path.join(tmpdir(), 'kshetra-')),
    LOG_LEVEL: 'warn',
  });
  const isFirstRun = !existsSync(config.databasePath);
  const services = openServices({ config });
  // Temporary data need not survive a power cut, and the demo data takes hundreds of commits.
  if (!dataDirectory) services.database.connection.pragma('synchronous = OFF');
  if (isFirstRun) await seedDemoData(services);
  const server = await startServer(services, (listener) => withCors(withFaults(listener)));

  return {
    port: server.port,
    async stop() {
      await server.stop();
      if (!dataDirectory) rmSync(config.dataDirectory, { recursive: true });
    },
  };
}
