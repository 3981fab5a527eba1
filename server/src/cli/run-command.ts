import { loadConfig } from '../config.ts';
import { createOperationContext, type OperationContext } from '../context.ts';
import { closeServices, openServices } from '../services.ts';

/** Opens the data directory for the duration of `command`. The server may be running at the same time. */
export async function runWithContext(command: (context: OperationContext) => Promise<void>): Promise<void> {
  const services = openServices({ config: loadConfig(process.env) });
  try {
    await command(createOperationContext(services));
  } finally {
    await closeServices(services);
  }
}
