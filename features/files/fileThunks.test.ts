import { advanceTime, startTestRuntime } from '@/testing/testRuntime';
import { signOut } from '../auth/sessionThunks';
import { shareApiFile } from './fileThunks';

const LINE = 'GET /exports/grievances';
const DOWNLOAD = { url: '/exports/grievances', fileName: 'grievances.xlsx', mimeType: 'application/test' };
const FILE_RESPONSE = { body: Uint8Array.of(80, 75).buffer };

async function startApp(response = FILE_RESPONSE) {
  const app = await startTestRuntime();
  app.server.respond(LINE, response);
  return { ...app, shareBytes: app.device.files.shareBytes };
}

it('refreshes an expired token and shares the bytes', async () => {
  const app = await startApp();
  app.server.expireAccessTokens();

  await app.dispatch(shareApiFile(DOWNLOAD));

  expect(app.shareBytes.mock.calls).toEqual([
    [Uint8Array.of(80, 75), { fileName: 'grievances.xlsx', mimeType: 'application/test' }],
  ]);
});

it('allows a download ten minutes', async () => {
  const app = await startApp();

  await app.dispatch(shareApiFile(DOWNLOAD));

  expect(app.server.listRequests(LINE)[0].timeoutMs).toBe(600_000);
});

it('returns the code of a problem document', async () => {
  const app = await startApp({ status: 403, body: { code: 'FORBIDDEN' } });

  expect(await app.dispatch(shareApiFile(DOWNLOAD))).toEqual({ code: 'FORBIDDEN', status: 403 });
});

it('does not share a Wi-Fi login page', async () => {
  const app = await startApp({ ...FILE_RESPONSE, headers: {} });

  expect(await app.dispatch(shareApiFile(DOWNLOAD))).toEqual({ code: 'NETWORK_ERROR' });
});

it('discards a file that arrives after sign-out', async () => {
  const app = await startApp(() => app.dispatch(signOut()).then(() => FILE_RESPONSE));

  await app.dispatch(shareApiFile(DOWNLOAD));

  expect(app.shareBytes).not.toHaveBeenCalled();
});

it('fails at once while offline', async () => {
  const app = await startApp();
  app.device.network.setOnline(false);

  expect(await app.dispatch(shareApiFile(DOWNLOAD))).toEqual({ code: 'CONNECTION_REQUIRED' });
});

it('reports a file that cannot be written', async () => {
  const app = await startApp();
  app.shareBytes.mockRejectedValue(new Error('No space left on device'));

  expect(await app.dispatch(shareApiFile(DOWNLOAD))).toEqual({ code: 'FILE_SHARING_FAILED' });
});

it('removes path separators from the file name', async () => {
  const app = await startApp();

  await app.dispatch(shareApiFile({ ...DOWNLOAD, fileName: 'खदान 12/4.xlsx' }));

  expect(app.shareBytes.mock.lastCall[1].fileName).toBe('खदान-12-4.xlsx');
});

it('reports that the share sheet opened, even if iOS never reports that it closed', async () => {
  const app = await startApp();
  app.shareBytes.mockReturnValue(new Promise(() => undefined));
  const onSheetOpen = jest.fn();

  void app.dispatch(shareApiFile(DOWNLOAD, onSheetOpen));
  await advanceTime();

  expect(onSheetOpen).toHaveBeenCalledTimes(1);
});
