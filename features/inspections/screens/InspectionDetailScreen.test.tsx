import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildInspection } from '@/testing/inspections';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const PREVIOUS_VISIT = {
  id: 'previous',
  completedAt: '2026-12-08T06:00:00.000Z',
  complianceScore: 0,
  inspectorName: 'Vikram Thakur',
};
const COMPLETED_FIELDS = { ...PREVIOUS_VISIT, status: 'Completed', allowedActions: [] };

it('opens the previous findings of a scheduled site offline', async () => {
  const app = await prepareApp({ permissions: ['inspections.manage'] });
  const inspection = buildInspection({ earlierScores: [PREVIOUS_VISIT] });
  app.server.respond('GET /inspections/schedule', { body: { items: [inspection] } });
  app.server.respond('GET /inspections/inspection-1', { body: inspection });
  app.server.respond('GET /inspections/previous', {
    body: buildInspection({ ...COMPLETED_FIELDS, remarks: 'The fence is down.' }),
  });
  await app.openScreen('/inspections/inspection-1');
  act(() => app.device.network.setOnline(false));

  fireEvent.press(screen.getByText('Vikram Thakur'));
  await advanceScreenTime();

  expect(screen.getByText('The fence is down.')).toBeOnTheScreen();
});

it('offers a map of the GPS position when the site has no location', async () => {
  const app = await prepareApp({ permissions: ['inspections.manage'] });
  const findingsPosition = { lat: 23.13, lng: 79.8, accuracyMetres: 5 };
  app.server.respond('GET /inspections/previous', { body: buildInspection({ ...COMPLETED_FIELDS, findingsPosition }) });

  await app.openScreen('/inspections/previous');

  expect(screen.getByText('Open in maps')).toBeOnTheScreen();
});

it('can share again when the share sheet never reports that it closed', async () => {
  const app = await prepareApp({ permissions: ['inspections.manage'] });
  app.server.respond('GET /inspections/previous', { body: buildInspection(COMPLETED_FIELDS) });
  app.device.files.shareLocalFile.mockReturnValue(new Promise(() => undefined));
  await app.openScreen('/inspections/previous');

  fireEvent.press(screen.getByRole('button', { name: 'Share as PDF' }));
  await advanceScreenTime();

  expect(screen.getByRole('button', { name: 'Share as PDF' })).not.toBeBusy();
});
