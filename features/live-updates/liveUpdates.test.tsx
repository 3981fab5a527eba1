import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

async function openHome() {
  const { server, device, openScreen } = await prepareApp();
  await openScreen();
  return {
    getSocket: () => device.network.sockets.at(-1),
    countFetches: () => server.listRequests('GET /home').length,
    server,
  };
}

it('opens Home with three requests', async () => {
  const { server } = await openHome();

  expect(server.requests.map(({ line }) => line).sort()).toEqual([
    'GET /home',
    'GET /me',
    'GET /notifications/unread-counts',
  ]);
});

it('polls every 60 s while the socket is down', async () => {
  const { countFetches } = await openHome();

  await advanceScreenTime(125_000);

  expect(countFetches()).toBe(3);
});

it('does not poll while the socket answers its heartbeat', async () => {
  const { getSocket, countFetches } = await openHome();
  getSocket().send.mockImplementation(() => getSocket().onmessage({ data: 'pong' }));
  act(() => getSocket().onopen());

  await advanceScreenTime(125_000);

  expect(countFetches()).toBe(1);
});

it('replaces a socket that stops answering', async () => {
  const { getSocket } = await openHome();
  const deadSocket = getSocket();
  act(() => deadSocket.onopen());

  await advanceScreenTime(55_000);

  expect(getSocket()).not.toBe(deadSocket);
});

it('refetches after the socket reconnects', async () => {
  const { getSocket, countFetches } = await openHome();
  act(() => getSocket().onclose({ code: 1006 }));
  await advanceScreenTime(2000);

  act(() => getSocket().onopen());
  await advanceScreenTime();

  expect(countFetches()).toBe(2);
});

it('refetches on return to the foreground', async () => {
  const { countFetches } = await openHome();

  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1](state));
  }
  await advanceScreenTime();

  expect(countFetches()).toBe(2);
});
