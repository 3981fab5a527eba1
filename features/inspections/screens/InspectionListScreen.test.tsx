import { screen } from '@testing-library/react-native';
import { buildInspection } from '@/testing/inspections';
import { prepareApp } from '@/testing/renderApp';

async function openList(hasStatewideScope, officeName) {
  const app = await prepareApp({ permissions: ['inspections.manage'], hasStatewideScope });
  app.server.respond('GET /inspections', { body: { items: [buildInspection({ officeName })], nextCursor: null } });
  await app.openScreen('/inspections?view=all');
}

it("shows a statewide official each row's office", async () => {
  await openList(true, 'Katni');

  expect(screen.getByText('Katni')).toBeOnTheScreen();
});

it('shows no office to the official of one office', async () => {
  await openList(false, 'Katni');

  expect(screen.queryByText('Katni')).toBeNull();
});

it('renders a row of version 1.0.0, which has no officeName', async () => {
  await openList(true, undefined);

  expect(screen.getByText('Bhedaghat Quarry')).toBeOnTheScreen();
});
