import { setImmediate } from 'node:timers/promises';
import { createOperationContext, type OperationContext, type Services } from '../context.ts';
import { MINUTE_MS } from '../domain/time.ts';
import { removeExpiredSessions } from '../modules/auth/session-service.ts';
import { indexVerifications } from '../modules/etp/list-service.ts';
import { closeExpiredGrievances, notifyOverdueGrievances } from '../modules/grievances/deadline-service.ts';

/** Processes one small batch, and returns whether more work may remain. */
type Job = (context: OperationContext) => boolean;

const JOBS: Job[] = [indexVerifications, closeExpiredGrievances, notifyOverdueGrievances, removeExpiredSessions];

/** Runs every job to completion, and lets requests run between batches. */
export async function runJobs(services: Services, signal?: AbortSignal): Promise<void> {
  for (const job of JOBS) {
    try {
      while (!signal?.aborted && job(createOperationContext(services))) await setImmediate();
    } catch (error) {
      services.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }
}

/** Runs the jobs now, which catches up after downtime, and then every minute. Returns a function that stops them. */
export function startJobs(services: Services): () => Promise<void> {
  const controller = new AbortController();
  let currentRun = runJobs(services, controller.signal);
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => runJobs(services, controller.signal));
  }, MINUTE_MS);
  return () => {
    clearInterval(timer);
    controller.abort();
    return currentRun;
  };
}
