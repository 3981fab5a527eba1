import { fork } from 'node:child_process';
import path from 'node:path';
import type { ReadContext } from '../context.ts';
import { ProblemError } from '../http/problems.ts';
import type { ReportReply, ReportRequest } from './report-main.ts';
import type { ReportInput, ReportName, ReportResult } from './reports.ts';

// The extension is .js in the compiled build and .ts under tsx.
const MAIN_URL = new URL(`report-main${path.extname(import.meta.url)}`, import.meta.url);

interface Child {
  sendRequest(request: ReportRequest): Promise<ReportReply>;
  terminate(): Promise<unknown>;
}

function startChild(onEnd: () => void): Child {
  const child = fork(MAIN_URL, { serialization: 'advanced' });
  // The process replies in the order of the requests.
  const replyCallbacks: ((reply: ReportReply) => void)[] = [];
  child.on('message', (reply: ReportReply) => replyCallbacks.shift()?.(reply));
  const end = new Promise<Error>((resolve) => {
    child.on('error', resolve);
    child.on('exit', (code, signal) => resolve(new Error(`The report process exited with ${signal ?? code}.`)));
  }).then((error) => {
    onEnd();
    for (const callback of replyCallbacks.splice(0)) callback({ error });
  });
  return {
    sendRequest(request) {
      child.send(request);
      return new Promise((resolve) => replyCallbacks.push(resolve));
    },
    terminate() {
      child.kill('SIGKILL');
      return end;
    },
  };
}

/**
 * Runs reports in a child process with a read-only connection, so that neither a long query nor a slow disk blocks
 * other requests. The process starts on demand, and again after a crash.
 */
export class ReportProcess {
  private child: Child | undefined;

  /** Starts the process unless it is running. */
  start(): Child {
    return (this.child ??= startChild(() => (this.child = undefined)));
  }

  async run<Name extends ReportName>(
    { config, now, user }: ReadContext,
    name: Name,
    input: ReportInput<Name>,
  ): Promise<ReportResult<Name>> {
    const reply = await this.start().sendRequest({ context: { config, now, user }, name, input });
    if ('problem' in reply) throw new ProblemError(...reply.problem);
    if ('error' in reply) throw reply.error;
    return reply.result as ReportResult<Name>;
  }

  async close(): Promise<void> {
    await this.child?.terminate();
  }
}
