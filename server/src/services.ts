import { mkdirSync } from 'node:fs';
import { destination, pino, type Logger } from 'pino';
import { assertNoPartialRestore } from './backup/service.ts';
import type { Config } from './config.ts';
import type { Clock, Services } from './context.ts';
import { Database } from './database/database.ts';
import { applyMigrations } from './database/migrations.ts';
import { LiveHub } from './live/hub.ts';
import { createAccessTokens, loadSigningKey } from './modules/auth/access-tokens.ts';
import { createPasswordThrottle } from './modules/auth/throttle.ts';
import { tesseractEngine, type OcrEngine } from './modules/ocr/engine.ts';
import { OcrQueue } from './modules/ocr/queue.ts';
import { ReportProcess } from './reports/report-process.ts';

export interface ServiceOptions {
  config: Config;
  clock?: Clock;
  logger?: Logger;
  ocrEngine?: OcrEngine;
}

/** Creates the data directory if needed, opens the database and applies pending migrations. */
export function openServices({
  config,
  clock = Date.now,
  logger = pino({ level: config.logLevel }, destination({ sync: false })),
  ocrEngine = tesseractEngine,
}: ServiceOptions): Services {
  assertNoPartialRestore(config);
  mkdirSync(config.photoDirectory, { recursive: true, mode: 0o700 });
  const database = new Database(config.databasePath);
  applyMigrations(database);
  return {
    config,
    database,
    clock,
    logger,
    accessTokens: createAccessTokens(loadSigningKey(config.dataDirectory)),
    passwordThrottle: createPasswordThrottle(),
    live: new LiveHub(),
    ocrQueue: new OcrQueue(ocrEngine),
    reports: new ReportProcess(),
  };
}

export async function closeServices(services: Services): Promise<void> {
  services.passwordThrottle.stop();
  services.ocrQueue.close();
  // First, because only the last connection to close removes the write-ahead log.
  await services.reports.close();
  services.database.close();
}
