import { fireEvent, screen } from '@testing-library/react-native';
import { buildLeaveRequest } from '@/testing/leave';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

it.each([
  [200, 0],
  [1000, 1],
])('a second tap after %i ms sends %i approvals of the next request', async (delayMs, expectedCount) => {
  const app = await prepareApp({ permissions: ['leave.approve'] });
  const items = ['first', 'second'].map((id) => buildLeaveRequest({ id, allowedActions: ['approve', 'reject'] }));
  app.server.respond('GET /leave-approvals', { body: { items, nextCursor: null } });
  app.server.respond('POST /leave-requests/first/approve', {
    body: buildLeaveRequest({ id: 'first', status: 'Approved' }),
  });
  await app.openScreen('/leave/approvals');
  app.server.respond('GET /leave-approvals', { body: { items: items.slice(1), nextCursor: null } });
  fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);
  await advanceScreenTime(delayMs);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  await advanceScreenTime();

  expect(app.server.listRequests('POST /leave-requests/second/approve')).toHaveLength(expectedCount);
});
