import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createApp } from '@/bootstrap/createApp';
import { advanceTime, startTestRuntime, TEST_CONFIG } from './testRuntime';

export function advanceScreenTime(durationMs = 500) {
  return act(() => advanceTime(durationMs));
}

/** Signs in on a fake phone. Set the server's answers, then call `openScreen`. */
export async function prepareApp(profileFields = {}) {
  const app = await startTestRuntime(profileFields);
  await app.stop();
  app.server.requests.length = 0;
  return {
    server: app.server,
    device: app.device,
    /** Starts the whole app from the phone's storage, and navigates to `href`. */
    async openScreen(href = '/') {
      const App = createApp({ config: TEST_CONFIG, device: app.device, routes: getMockContext('./app') });
      render(<App />);
      await advanceScreenTime();
      if (href === '/') return;
      act(() => router.push(href));
      await advanceScreenTime();
    },
  };
}
