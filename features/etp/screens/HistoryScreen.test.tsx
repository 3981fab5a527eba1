import { fireEvent, screen } from '@testing-library/react-native';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

async function prepareOperator(checkpostName) {
  const app = await prepareApp({ permissions: ['etp.verify'], checkpostName });
  app.server.respond('GET /verifications', { body: { items: [], nextCursor: null } });
  return app;
}

it('shows the totals of all dates', async () => {
  const app = await prepareOperator('Bargi');
  await app.openScreen('/verifications');
  fireEvent.changeText(screen.getByLabelText('Search pass or vehicle number'), '7400');
  await advanceScreenTime();
  app.server.respond('GET /verifications/counts', { body: { Verified: 123456, Flagged: 7, NotFound: 2 } });

  fireEvent.press(await screen.findByRole('button', { name: 'Search all dates' }));
  await advanceScreenTime();

  expect(screen.getByText('1,23,456')).toBeOnTheScreen();
});

it('explains the empty history of an operator with no checkpost', async () => {
  const app = await prepareOperator(null);

  await app.openScreen('/verifications');

  expect(screen.getByText('No checkpost assigned')).toBeOnTheScreen();
});
