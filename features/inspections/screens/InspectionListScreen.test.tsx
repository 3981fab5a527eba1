import { screen } from '@testing-library/react-native';
import { buildInspection } from '@/testing/inspections';
import { prepareApp } from '@/testing/renderApp';

it.each([
  [true, 'Katni', 'Quarry · You · Katni'],
  [true, undefined, 'Quarry · You'],
  [false, 'Katni', 'Quarry · You'],
])(
  'describes a row with hasStatewideScope %s and officeName %s',
  async (hasStatewideScope, officeName, expectedText) => {
    const app = await prepareApp({ permissions: ['inspections.manage'], hasStatewideScope });
    app.server.respond('GET /inspections', { body: { items: [buildInspection({ officeName })], nextCursor: null } });

    await app.openScreen('/inspections?view=all');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
