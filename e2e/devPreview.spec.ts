import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, test } from '@playwright/test';

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

// One Metro serves the phone and the preview only while Expo leaves dev/public/index.html as it is.
test('the development server gives a browser the preview entry and not the phone entry', async () => {
  const port = await findFreePort();
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FOLDER: 'dev/public' };
  const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', '--port', `${port}`], {
    env,
    stdio: 'ignore',
  });
  const exit = once(expo, 'exit');
  const listScripts = async () => (await (await fetch(`http://localhost:${port}/`)).text()).match(/(?<=src=")[^?"]+/g);

  try {
    await expect.poll(() => listScripts().catch(() => null), { timeout: 90_000 }).toEqual(['/dev/preview.bundle']);
  } finally {
    expo.kill();
    await exit;
  }
});
