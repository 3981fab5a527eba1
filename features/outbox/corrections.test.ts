import { HOUR_MS } from '@domain/time';
import { verificationKind } from '@/features/etp/outboxKinds';
import { findingsKind } from '@/features/inspections/outboxKinds';
import { leaveRequestKind } from '@/features/leave/outboxKinds';
import { createProblem } from '@/testing/fakeServer';
import { advanceTime, startTestRuntime } from '@/testing/testRuntime';
import { enqueueItem } from './outboxThunks';

/** Returns how far `capturedAt` moves when a refused item is submitted again an hour later. */
async function measureCaptureShiftMs(kind, requestLine: string, values: object) {
  const app = await startTestRuntime();
  app.server.respond(requestLine, createProblem(403, 'FORBIDDEN'));
  await app.dispatch(enqueueItem(kind, 'item-1', values));
  await advanceTime(HOUR_MS);

  await app.dispatch(enqueueItem(kind, 'item-1', values));
  await advanceTime();

  const [firstTime, secondTime] = app.server.listRequests(requestLine).map(({ body }) => Date.parse(body.capturedAt));
  return secondTime - firstTime;
}

it('keeps the capture time of a corrected eTP check', async () => {
  const values = { passNo: 'ETP-1', observedQuantityTonnes: '' };

  expect(await measureCaptureShiftMs(verificationKind, 'POST /verifications', values)).toBe(0);
});

it('keeps the capture time of corrected findings', async () => {
  const values = { inspectionId: '1', checklist: [], photoIds: [] };

  expect(await measureCaptureShiftMs(findingsKind, 'POST /inspections/1/findings', values)).toBe(0);
});

it('gives a corrected leave request the time of its correction', async () => {
  expect(await measureCaptureShiftMs(leaveRequestKind, 'POST /leave-requests', {})).toBe(3_600_000);
});
