import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildLeaveRequest } from '@/testing/leave';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

it('lists the requests offline when the screen was never opened online', async () => {
  const app = await prepareApp({ permissions: ['leave.request'] });
  app.server.respond('GET /leave-requests', { body: { items: [buildLeaveRequest()], nextCursor: null } });
  await app.openScreen();
  act(() => app.device.network.setOnline(false));

  act(() => router.push('/leave'));
  await advanceScreenTime();

  expect(screen.getByText('18–20 Jan · 3 days')).toBeOnTheScreen();
});

it('offers no application while there are no leave types', async () => {
  const app = await prepareApp({ permissions: ['leave.request'] });
  app.server.respond('GET /leave-types', { body: { items: [] } });

  await app.openScreen('/leave');

  expect(screen.queryByRole('button', { name: 'Apply for leave' })).toBeNull();
});
