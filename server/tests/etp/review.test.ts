import { describe, expect, it } from 'vitest';
import { recordTruck, startCheckposts } from '../support/etp.ts';
import { listIds, listNotificationTypes } from '../support/grievances.ts';

const MISMATCH = { seenVehicleRegNo: 'AB12CD9999' };
const CAPTURE_TIME = '2027-01-10T04:30:00.000Z';

describe('the review list', () => {
  it('holds Flagged and NotFound results but not a clean one', async () => {
    const { operator, official } = await startCheckposts();
    await recordTruck(operator);
    const flagged = await recordTruck(operator);
    const notFound = await recordTruck(operator, { passNo: 'ETP-9' });

    expect(await listIds(official, '/verifications?reviewStatus=Open')).toEqual([notFound.id, flagged.id]);
  });

  it('holds a Verified result that followed a flag on the same pass', async () => {
    const { operator } = await startCheckposts();
    await recordTruck(operator, MISMATCH);

    expect(await recordTruck(operator)).toMatchObject({ verdict: 'Verified', reviewReasons: ['FOLLOWED_FLAG'] });
  });

  it.each([
    ['2027-01-11T00:00:00Z', '2027-01-11T00:01:00Z', ['RECEIVED_AFTER_EXPIRY']],
    ['2027-01-20T00:00:00Z', '2027-01-13T04:30:00Z', []],
    ['2027-01-20T00:00:00Z', '2027-01-13T04:31:00Z', ['RECEIVED_LATE']],
  ])('gives a pass valid until %s and received at %s the reasons %o', async (validUntil, receivedAt, reviewReasons) => {
    const { server, operator, putPasses } = await startCheckposts();
    await putPasses({ validUntil });
    server.setTime(receivedAt);

    expect(await recordTruck(operator, { capturedAt: CAPTURE_TIME })).toMatchObject({
      verdict: 'Verified',
      reviewReasons,
    });
  });
});

describe('closing a review', () => {
  async function startWithFlag() {
    const setup = await startCheckposts();
    return { ...setup, route: `/verifications/${(await recordTruck(setup.operator, MISMATCH)).id}/review` };
  }

  it('stores the note and keeps the verdict', async () => {
    const { official, route } = await startWithFlag();

    expect((await official.post(route, { note: 'Fined' })).body).toMatchObject({
      verdict: 'Flagged',
      reviewStatus: 'Closed',
      reviewNote: 'Fined',
      allowedActions: [],
    });
  });

  it("lowers the count on the official's Home", async () => {
    const { official, operator, route } = await startWithFlag();
    await recordTruck(operator, MISMATCH);

    await official.post(route, { note: 'Fined' });

    expect((await official.get('/home')).body.etp.openReviewCount).toBe(1);
  });

  it('notifies the operator', async () => {
    const { official, operator, route } = await startWithFlag();

    await official.post(route, { note: 'Fined' });

    expect(await listNotificationTypes(operator)).toEqual(['verificationReviewed']);
  });

  it('needs a note', async () => {
    const { official, route } = await startWithFlag();

    expect((await official.post(route, { note: ' ' })).status).toBe(422);
  });

  it('works once', async () => {
    const { official, route } = await startWithFlag();
    await official.post(route, { note: 'Fined' });

    expect((await official.post(route, { note: 'Released' })).status).toBe(409);
  });

  it.each(['operator', 'otherOfficial'] as const)('is forbidden to the %s', async (name) => {
    const setup = await startWithFlag();

    expect((await setup[name].post(setup.route, { note: 'Fined' })).status).toBe(403);
  });

  it('is forbidden to the official who recorded the verification', async () => {
    const { server, operator } = await startCheckposts();
    const postedOfficial = server.addUser(['official', 'checkpost'], { checkpostId: operator.checkpostId });
    const { id } = await recordTruck(postedOfficial, MISMATCH);

    expect((await postedOfficial.post(`/verifications/${id}/review`, { note: 'Fine' })).status).toBe(403);
  });
});

describe('notifications', () => {
  it.each([
    [{ ...MISMATCH, isPendingCheck: true }, ['pendingCheckFlagged']],
    [{ passNo: 'ETP-9', capturedAt: '2027-01-10T04:00:00Z' }, ['pendingCheckNotFound']],
    [{ isPendingCheck: true }, []],
    [MISMATCH, []],
  ])('for %o tell the operator %o', async (fields, types) => {
    const { operator } = await startCheckposts();

    await recordTruck(operator, fields);

    expect(await listNotificationTypes(operator)).toEqual(types);
  });

  it("tell the office's officials about a flag", async () => {
    const { operator, official, otherOfficial } = await startCheckposts();

    await recordTruck(operator, MISMATCH);

    expect(await listNotificationTypes(official)).toEqual(['verificationFlagged']);
    expect(await listNotificationTypes(otherOfficial)).toEqual([]);
  });

  it("tell the statewide officials about a flag when the operator is the office's only official", async () => {
    const { admin, operator, official, statewideOfficial } = await startCheckposts();
    await admin.patch(`/admin/users/${official.id}`, { active: false }).expect(200);
    await admin.patch(`/admin/users/${operator.id}`, { roles: ['official', 'checkpost'] }).expect(200);

    await recordTruck(operator, MISMATCH);

    expect(await listNotificationTypes(statewideOfficial)).toEqual(['verificationFlagged']);
  });

  it('reach the sockets in scope only', async () => {
    const { operator, statewideOfficial, otherOfficial } = await startCheckposts();
    const [socket, otherSocket] = await Promise.all([statewideOfficial.openSocket(), otherOfficial.openSocket()]);

    const { id } = await recordTruck(operator, MISMATCH);

    expect(await socket.readEvents()).toEqual([{ type: 'verification.updated', id, status: 'Flagged' }]);
    expect(await otherSocket.readEvents()).toEqual([]);
  });
});
