import { act, screen } from '@testing-library/react-native';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const mockRenderedStatuses: string[] = [];

// Each row renders one chip, so the chips count the renders of rows.
jest.mock('../components/GrievanceLabels', () => ({
  ...jest.requireActual('../components/GrievanceLabels'),
  GrievanceStatusChip: ({ status }) => void mockRenderedStatuses.push(status),
}));

function buildPage(changedStatus = 'Submitted') {
  const items = Array.from({ length: 1000 }, (_, index) => ({
    id: `${index}`,
    refNo: `GRV-${index}`,
    subject: `Subject ${index}`,
    category: 'pay',
    status: index === 2 ? changedStatus : 'Submitted',
    createdAt: '2027-01-09T04:30:00.000Z',
  }));
  return { body: { items, nextCursor: null } };
}

async function openList() {
  const app = await prepareApp();
  app.server.respond('GET /grievances', buildPage());
  app.server.respond('GET /grievances/counts', { body: { hasAny: true } });
  await app.openScreen('/grievances');
  return app;
}

it('mounts only the rows near the screen, out of 1,000', async () => {
  await openList();

  expect(screen.getAllByText(/^Subject \d+$/).length).toBeLessThan(30);
});

it('renders only the changed row after a live event', async () => {
  const { server, device } = await openList();
  server.respond('GET /grievances', buildPage('Assigned'));
  mockRenderedStatuses.length = 0;

  act(() =>
    device.network.sockets.at(-1).onmessage({ data: '{"type":"grievance.updated","id":"2","status":"Assigned"}' }),
  );
  await advanceScreenTime();

  expect(mockRenderedStatuses).toEqual(['Assigned']);
});

it('opens with two requests', async () => {
  const { server } = await openList();

  // The first three belong to Home.
  expect(server.requests.slice(3).map(({ line }) => line)).toEqual(['GET /grievances/counts', 'GET /grievances']);
});

it('shows the cached rows after a restart, before any response', async () => {
  const { server, openScreen } = await openList();
  await advanceScreenTime(3000);
  screen.unmount();
  server.respond('GET /grievances', () => new Promise(() => undefined));

  await openScreen('/grievances');

  expect(screen.getByText('Subject 0')).toBeOnTheScreen();
});
