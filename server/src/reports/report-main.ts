// The entry point of the report process.
import type { ReadContext } from '../context.ts';
import { Database } from '../database/database.ts';
import { ProblemError, serializeProblem, type SerializedProblem } from '../http/problems.ts';
import { computeReport, type ReportInput, type ReportName } from './reports.ts';

export interface ReportRequest {
  context: Omit<ReadContext, 'database'>;
  name: ReportName;
  input: ReportInput<ReportName>;
}

export type ReportReply = { result: unknown } | { problem: SerializedProblem } | { error: Error };

let database: Database | undefined;

function createReply({ context, name, input }: ReportRequest): ReportReply {
  try {
    database ??= new Database(context.config.databasePath, { readonly: true });
    return { result: computeReport({ ...context, database }, name, input) };
  } catch (cause) {
    if (cause instanceof ProblemError) return { problem: serializeProblem(cause) };
    // The errors of better-sqlite3 are not native, so the channel would drop their message.
    return { error: new Error(`Report ${name} failed: ${(cause as Error).stack}`) };
  }
}

// The listener keeps the process alive until the server disconnects or exits.
process.on('message', (request: ReportRequest) => process.send?.(createReply(request)));
// A terminal and systemd signal the whole process group, and the server still needs reports while it drains.
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => {});
