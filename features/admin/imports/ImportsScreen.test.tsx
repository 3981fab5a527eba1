import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const ROUTE = 'POST /admin/imports/offices';
const RESULT = { createdCount: 2, updatedCount: 1, unchangedCount: 4, ignoredColumns: [] };

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function openOfficeImport() {
  const app = await prepareApp({ roles: ['admin'], permissions: ['admin.manage'] });
  app.server.respond(ROUTE, { body: RESULT });
  await app.openScreen('/admin/imports?kind=offices');
  return app;
}

it('sends a dry run, and imports once for a double tap', async () => {
  const { server } = await openOfficeImport();
  await pressButton('Choose file');

  fireEvent.press(screen.getByRole('button', { name: 'Import 3 rows' }));
  await pressButton('Import 3 rows');

  expect(server.listRequests(ROUTE).map(({ params }) => params)).toEqual([{ dryRun: true }, { dryRun: false }]);
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

it('translates the rule that refused a row', async () => {
  const { server } = await openOfficeImport();
  const rowErrors = [{ row: 4, cause: 'REFUSED', problemCode: 'LAST_ADMIN' }];
  server.respond(ROUTE, createProblem(422, 'IMPORT_INVALID', { rowErrors, parameters: { errorCount: 1 } }));

  await pressButton('Choose file');

  expect(screen.getByText('This is the only active administrator. Add another one first.')).toBeOnTheScreen();
});

it('offers to choose a corrected file when a row names an unknown record', async () => {
  const { server, device } = await openOfficeImport();
  const rowErrors = [{ row: 2, column: 'Office', cause: 'NOT_FOUND' }];
  server.respond(ROUTE, createProblem(422, 'IMPORT_INVALID', { rowErrors, parameters: { errorCount: 1 } }));
  await pressButton('Choose file');

  await pressButton('Choose the corrected file');

  expect(device.pickDocument).toHaveBeenCalledTimes(2);
});

it('refuses a file over the size limit without uploading it', async () => {
  const { server, device } = await openOfficeImport();
  device.pickDocument.mockResolvedValue({ name: 'large.csv', byteCount: 21_000_000, uploadPart: 'content' });

  await pressButton('Choose file');

  expect(screen.getByText('The file is larger than 20 MB. Split it into smaller files.')).toBeOnTheScreen();
  expect(server.listRequests(ROUTE)).toEqual([]);
});

it('keeps the chosen file while offline', async () => {
  const { device } = await openOfficeImport();
  act(() => device.network.setOnline(false));
  await pressButton('Choose file');
  expect(screen.getByText('Connection required')).toBeOnTheScreen();

  act(() => device.network.setOnline(true));
  await pressButton('Check again');

  expect(screen.getByText('Ready to import')).toBeOnTheScreen();
});
