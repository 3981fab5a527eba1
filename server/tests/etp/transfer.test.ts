import { expect, it } from 'vitest';
import { recordTruck, startCheckposts } from '../support/etp.ts';

it.each([
  ['11:59', 'Bargi'],
  ['12:01', 'Kymore'],
])('files a check captured at %s under %s when the operator was transferred at 12:00', async (time, checkpostName) => {
  const { server, admin, operator, otherOperator } = await startCheckposts();
  server.setTime('2027-01-10T12:00:00+05:30');
  await admin.patch(`/admin/users/${operator.id}`, { checkpostId: otherOperator.checkpostId }).expect(200);
  server.setTime('2027-01-10T18:00:00+05:30');

  expect(await recordTruck(operator, { capturedAt: `2027-01-10T${time}:00+05:30` })).toMatchObject({ checkpostName });
});
