// The child process of e2e/support/devServer.ts. It runs one server after another, so the TypeScript loads only once.
import type { RunningServer } from '../../server/src/server.ts';
import { startDevServer } from './devServer.ts';
import type { ServerCommand } from './serverCommand.ts';

let server: RunningServer | undefined;

process.on('message', async (command: ServerCommand) => {
  if (command.type === 'start') {
    server = await startDevServer({ host: '127.0.0.1', port: '0', dataDirectory: command.dataDirectory });
  } else {
    await server?.stop();
    server = undefined;
  }
  process.send?.({ port: server?.port });
});

process.on('disconnect', () => void server?.stop());
