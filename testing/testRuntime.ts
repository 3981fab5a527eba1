import { startRuntime } from '@/bootstrap/runtime';
import { signIn } from '@/features/auth/sessionThunks';
import { addCleanup } from './cleanup';
import { createFakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';

export const TEST_CONFIG = {
  apiUrl: 'https://kshetra.test',
  version: '1.0.0',
  organisationName: { en: 'Directorate', hi: 'संचालनालय' },
};

// Long enough for every throttled write to reach the fake disk.
export const PERSISTENCE_DELAY_MS = 3000;

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app without its screens, signed in as `rohit`. */
export async function startTestRuntime(profileFields = {}) {
  const server = createFakeServer(profileFields);
  const device = createFakeDevice();
  let runtime = await startRuntime(TEST_CONFIG, device);
  addCleanup(() => runtime.stop());

  const app = {
    server,
    device,
    dispatch: (action) => runtime.store.dispatch(action),
    getState: () => runtime.store.getState(),
    async signIn(login: string) {
      await app.dispatch(signIn({ login, password: 'any' }));
      await advanceTime();
    },
    async stop() {
      await advanceTime(PERSISTENCE_DELAY_MS);
      runtime.stop();
    },
    async restart() {
      await app.stop();
      runtime = await startRuntime(TEST_CONFIG, device);
      await advanceTime();
    },
  };
  await app.signIn('rohit');
  return app;
}
