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
