import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { loadConfig } from '../../server/src/config.ts';
import { createHttpApp } from '../../server/src/http/app.ts';
import { routes } from '../../server/src/routes.ts';
import { startServer } from '../../server/src/server.ts';
import { openServices } from '../../server/src/services.ts';
import { withCors } from './cors.ts';
import { seedDemoData } from './demo/index.ts';
import { withFaults } from './faults.ts';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '4000' },
    memory: { type: 'boolean', default: false },
    // For a directory that the command line has prepared. It gets no demo data once it holds a database.
    'data-directory': { type: 'string', default: fileURLToPath(new URL('../data', import.meta.url)) },
  },
});

// The environment is not read, so that the test logins can never be written into a real DATA_DIRECTORY.
const dataDirectory = options.memory ? mkdtempSync(path.join(tmpdir(), 'kshetra-')) : options['data-directory'];
const config = loadConfig({ HOST: options.host, PORT: options.port, DATA_DIRECTORY: dataDirectory, LOG_LEVEL: 'warn' });
if (options.memory) config.databasePath = ':memory:';

const isFirstRun = !existsSync(config.databasePath);
const services = openServices({ config });
if (isFirstRun) await seedDemoData(services);
const server = await startServer(services, withCors(withFaults(createHttpApp(services, routes))));
console.log(`Server listening on port ${server.port}`);

process.on('exit', () => options.memory && rmSync(dataDirectory, { recursive: true }));
for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
