import { loadConfig } from './config.ts';
import { startServer } from './server.ts';
import { openServices } from './services.ts';

// Files in the data directory hold personal data and the signing key.
process.umask(0o077);

try {
  const services = openServices({ config: loadConfig(process.env) });
  const server = await startServer(services);
  // Otherwise the first dashboard would wait for the process to load.
  services.reports.start();
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      services.logger.info({ signal }, 'Stopping');
      void server.stop();
    });
  }
  services.logger.info({ host: services.config.host, port: server.port }, 'Listening');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
