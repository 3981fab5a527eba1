import concurrently from 'concurrently';
import { lanNetworkSync } from 'lan-network';
import { TEST_LOGINS, TEST_PASSWORD } from './server/testLogins';

const SERVER_PORT = 4000;

// Expo finds the address for its QR code with the same library, so a phone that loads the app also reaches the server.
const apiUrl = `http://${lanNetworkSync().address}:${SERVER_PORT}`;

console.log(`Server: ${apiUrl}\nTest logins, all with the password ${TEST_PASSWORD}:`);
for (const { code, description } of Object.values(TEST_LOGINS)) console.log(`  ${code}  ${description}`);

// `raw` hands the terminal to Expo, which prints the QR code only to a terminal.
concurrently(
  [
    { command: `tsx dev/server/main.ts --host 0.0.0.0 --port ${SERVER_PORT}` },
    {
      command: 'expo start',
      env: { KSHETRA_API_URL: apiUrl, EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
).result.catch(() => (process.exitCode = 1));
