import { existsSync } from 'node:fs';
import { loadConfig } from '../config.ts';
import { createOperationContext, type OperationContext } from '../context.ts';
import { closeServices, openServices } from '../services.ts';

/** Opens the data directory for the duration of `command`. The server may be running at the same time. */
export async function runWithContext(command: (context: OperationContext) => Promise<void>): Promise<void> {
  const config = loadConfig(process.env);
  if (!existsSync(config.databasePath)) console.error(`Creating a database in DATA_DIRECTORY ${config.dataDirectory}.`);
  const services = openServices({ config });
  try {
    await command(createOperationContext(services));
  } finally {
    await closeServices(services);
  }
}
