import { fireEvent, screen } from '@testing-library/react-native';
import { createProblem, EMPTY_PAGE } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

it('fetches the status filters again with the vehicles after a failure', async () => {
  const { server, openScreen } = await prepareApp({ permissions: ['fleet.manage'] });
  server.respond('GET /fleet-board', createProblem(500, 'INTERNAL_ERROR'));
  server.respond('GET /vehicles', createProblem(500, 'INTERNAL_ERROR'));
  await openScreen('/fleet');
  server.respond('GET /fleet-board', { body: { counts: { OnDuty: 2 }, landmarks: [] } });
  server.respond('GET /vehicles', { body: EMPTY_PAGE });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceScreenTime();

  expect(screen.getByRole('radio', { name: /On duty/ })).toBeOnTheScreen();
});
