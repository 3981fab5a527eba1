import { execSync } from 'node:child_process';

/** Runs an Expo command that needs no network. The address is a placeholder, because these builds are never installed. */
export function runExpo(command: string): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', KSHETRA_API_URL: 'https://kshetra.invalid' };
  execSync(`expo ${command}`, { stdio: 'inherit', env });
}
