import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { signOut } from '@/features/auth/sessionThunks';
import { draftSaved } from '@/features/drafts/draftsSlice';
import { commentKind, grievanceKind } from '@/features/grievances/outboxKinds';
import { createProblem, NO_RESPONSE } from '@/testing/fakeServer';
import { advanceTime, startTestRuntime } from '@/testing/testRuntime';
import { retryRequested, selectOwnItems } from './outboxSlice';
import { discardItem, enqueueItem } from './outboxThunks';

const CREATE = 'POST /grievances';
const UPLOAD = 'POST /uploads';
const OUTBOX_KEY = 'persist:outbox';
const VALUES = {
  category: 'pay',
  subject: 'Allowance',
  description: 'Not credited for November',
  isConfidential: false,
  photoIds: [],
};

async function startOutbox(response = {}) {
  const app = await startTestRuntime();
  app.server.respond(CREATE, response);
  app.server.respond(UPLOAD, {});
  return {
    ...app,
    listItems: () => selectOwnItems(app.getState()),
    countRequests: (line = CREATE) => app.server.listRequests(line).length,
    async enqueue(values = {}, kind = grievanceKind, id = randomUUID()) {
      await app.dispatch(enqueueItem(kind, id, { ...VALUES, ...values }));
      await advanceTime();
      return id;
    },
  };
}

describe('retries', () => {
  it.each([
    ['no response', NO_RESPONSE],
    ['429', createProblem(429, 'TOO_MANY_REQUESTS')],
    ['500', createProblem(500, 'INTERNAL_ERROR')],
    ['a Wi-Fi login page', { body: '<html>', headers: {} }],
  ])('follow %s after 30 s, 2 min and 10 min, and then stop', async (_title, response) => {
    const app = await startOutbox();
    const offsetsSeconds = [];
    const startTime = Date.now();
    app.server.respond(CREATE, () => {
      offsetsSeconds.push((Date.now() - startTime) / SECOND_MS);
      return response;
    });

    await app.enqueue();
    await advanceTime(HOUR_MS);

    expect(offsetsSeconds).toEqual([0, 30, 150, 750]);
    expect(app.listItems()).toMatchObject([{ status: 'failed' }]);
  });

  it.each([
    ['Retry', (app) => app.dispatch(retryRequested())],
    ['a new connection', (app) => [false, true].forEach(app.device.network.setOnline)],
    ['an app start', (app) => app.restart()],
  ])('resume on %s', async (_title, triggerRetry) => {
    const app = await startOutbox(NO_RESPONSE);
    await app.enqueue();
    await advanceTime(20 * MINUTE_MS);
    app.server.respond(CREATE, {});

    await triggerRetry(app);
    await advanceTime();

    expect(app.listItems()).toEqual([]);
  });

  it('repeat the identical request after a dropped response', async () => {
    const app = await startOutbox(NO_RESPONSE);
    await app.enqueue();

    await app.restart();

    const [firstRequest, secondRequest] = app.server.listRequests(CREATE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('are not used up while offline', async () => {
    const app = await startOutbox();
    app.device.network.setOnline(false);
    await app.enqueue();

    await advanceTime(6 * HOUR_MS);

    expect([app.countRequests(), app.listItems()[0].attempts]).toEqual([0, 0]);
  });

  it('are paused by PASSWORD_CHANGE_REQUIRED', async () => {
    const app = await startOutbox(createProblem(403, 'PASSWORD_CHANGE_REQUIRED'));
    await app.enqueue();

    await advanceTime(HOUR_MS);

    expect([app.countRequests(), app.listItems()[0].status]).toEqual([1, 'queued']);
  });
});

describe('a refused item', () => {
  it('stays with its reason and blocks no other item', async () => {
    const app = await startOutbox(({ body }) =>
      body.isConfidential ? createProblem(422, 'NO_CONFIDENTIAL_HANDLER') : {},
    );
    const id = await app.enqueue({ isConfidential: true });

    await app.enqueue();
    await app.restart();

    expect(app.listItems()).toMatchObject([
      { id, status: 'refused', attempts: 1, lastError: { code: 'NO_CONFIDENTIAL_HANDLER' } },
    ]);
  });

  it('is discarded together with its photos and comments', async () => {
    const app = await startOutbox(createProblem(403, 'FORBIDDEN'));
    const grievanceId = await app.enqueue({ photoIds: [app.device.photos.addPhoto()] });
    await app.enqueue({ grievanceId, text: 'More' }, commentKind);

    app.dispatch(discardItem(grievanceId));

    expect(app.listItems()).toEqual([]);
  });

  it('is the only kind of item that can be replaced', async () => {
    const app = await startOutbox(NO_RESPONSE);
    const id = await app.enqueue();

    await app.enqueue({ subject: 'Edited' }, grievanceKind, id);

    expect(app.listItems()).toMatchObject([{ payload: { subject: 'Allowance' } }]);
  });
});

describe('order', () => {
  it('holds a comment until its queued grievance has arrived', async () => {
    const app = await startOutbox(NO_RESPONSE);
    const grievanceId = await app.enqueue();
    const commentLine = `POST /grievances/${grievanceId}/comments`;
    await app.enqueue({ grievanceId, text: 'More' }, commentKind);
    expect(app.countRequests(commentLine)).toBe(0);

    app.server.respond(CREATE, {});
    await advanceTime(30 * SECOND_MS);

    expect(app.countRequests(commentLine)).toBe(1);
  });

  it('sends queued photos after their record following a restart, with a 120 s timeout', async () => {
    const app = await startOutbox();
    app.device.network.setOnline(false);
    const photoId = app.device.photos.addPhoto();
    const recordId = await app.enqueue({ photoIds: [photoId] });
    await app.restart();

    app.device.network.setOnline(true);
    await advanceTime();

    expect(app.server.requests.filter(({ line }) => [CREATE, UPLOAD].includes(line))).toMatchObject([
      { line: CREATE, timeoutMs: 15_000 },
      { line: UPLOAD, timeoutMs: 120_000, body: { clientId: photoId, recordId, file: `content of ${photoId}` } },
    ]);
    expect(app.device.photos.listPhotoIds()).toEqual([]);
  });

  it('does not delay a record behind a slow upload', async () => {
    const app = await startOutbox();
    app.server.respond(UPLOAD, () => new Promise(() => undefined));
    await app.enqueue({ photoIds: [app.device.photos.addPhoto()] });

    await app.enqueue();

    expect(app.countRequests()).toBe(2);
  });
});

describe('storage', () => {
  it('neither shows nor sends an item that could not be written', async () => {
    const app = await startOutbox();
    jest
      .spyOn(console, 'error')
      .mockImplementationOnce(() => undefined)
      .mockImplementationOnce(() => undefined);
    app.device.storage.failingKeys.write.add(OUTBOX_KEY);

    const error = await app.dispatch(enqueueItem(grievanceKind, randomUUID(), VALUES));
    await advanceTime(MINUTE_MS);

    expect([error, app.listItems(), app.countRequests()]).toEqual([{ code: 'DEVICE_STORAGE_FAILED' }, [], 0]);
  });

  it('keeps the stored items through a start whose read fails', async () => {
    const app = await startOutbox(NO_RESPONSE);
    const id = await app.enqueue();
    app.device.storage.failingKeys.read.add(OUTBOX_KEY);
    await expect(app.restart()).rejects.toThrow('Cannot read');

    app.device.storage.failingKeys.read.clear();
    await app.restart();

    expect(app.listItems()).toMatchObject([{ id }]);
  });

  it('keeps the outbox when the cache cannot be read', async () => {
    const app = await startOutbox(NO_RESPONSE);
    await app.enqueue();
    app.device.storage.failingKeys.read.add('persist:cache');

    await app.restart();

    expect(app.listItems()).toHaveLength(1);
  });

  it("deletes an unreferenced photo at start, and keeps a draft's photo", async () => {
    const app = await startOutbox();
    const [, draftPhotoId] = [app.device.photos.addPhoto(), app.device.photos.addPhoto()];
    app.dispatch(draftSaved({ key: 'rohit:grievance:', clientId: randomUUID(), values: { photoIds: [draftPhotoId] } }));

    await app.restart();

    expect(app.device.photos.listPhotoIds()).toEqual([draftPhotoId]);
  });
});

describe('ownership', () => {
  it("sends 40 items with their owner's token only, after another user has used the phone", async () => {
    const app = await startOutbox();
    app.device.network.setOnline(false);
    for (let count = 0; count < 40; count += 1) await app.enqueue();
    await app.dispatch(signOut());
    app.device.network.setOnline(true);
    await app.signIn('meena');
    expect([app.listItems(), app.countRequests()]).toEqual([[], 0]);

    await app.dispatch(signOut());
    await app.signIn('rohit');
    await advanceTime(SECOND_MS);

    expect(app.server.listRequests(CREATE).map(({ userId }) => userId)).toEqual(Array(40).fill('rohit'));
  });

  it('keeps an item and its photo when the session expires', async () => {
    const app = await startOutbox();
    app.server.expireAccessTokens();
    app.server.respond('POST /auth/refresh', createProblem(401, 'UNAUTHENTICATED'));

    await app.enqueue({ photoIds: [app.device.photos.addPhoto()] });
    await app.restart();

    expect(app.getState().outbox.items).toMatchObject([{ status: 'queued', attempts: 0 }, { kind: 'photo' }]);
    expect(app.device.photos.listPhotoIds()).toHaveLength(1);
  });
});

describe('capturedAt', () => {
  it("corrects a phone that runs 2 hours fast by the server's clock", async () => {
    const app = await startOutbox();
    app.server.setClockOffset(-2 * HOUR_MS);
    await app.enqueue();

    await app.enqueue();

    expect(app.server.listRequests(CREATE)[1].body.capturedAt).toBe('2027-01-10T02:30:00.000Z');
  });

  it('is never earlier than the last response', async () => {
    const app = await startOutbox();
    jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));

    await app.enqueue();

    expect(app.server.listRequests(CREATE)[0].body.capturedAt).toBe('2027-01-10T04:30:00.000Z');
  });
});
