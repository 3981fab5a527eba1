import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { startDevServer } from './devServer.ts';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '4000' },
    temporary: { type: 'boolean', default: false },
  },
});

const server = await startDevServer({
  host: options.host,
  port: options.port,
  dataDirectory: options.temporary ? undefined : fileURLToPath(new URL('../data', import.meta.url)),
});
console.log(`Server listening on port ${server.port}`);

for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
