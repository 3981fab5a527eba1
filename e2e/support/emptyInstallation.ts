import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base } from './fixtures';

const ADMIN_OPTIONS = [
  '--employee-code',
  'ADM-1',
  '--full-name',
  'Neha Saxena',
  '--office-name',
  'Headquarters',
  '--district',
  'Bhopal',
];

/** Its server holds only what `create-admin` makes. */
export const test = base.extend<{ installation: { dataDirectory: string; adminPassword: string } }>({
  async installation({}, provide) {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'kshetra-e2e-'));
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', 'server/src/cli/main.ts', 'create-admin', ...ADMIN_OPTIONS],
      {
        env: { ...process.env, DATA_DIRECTORY: dataDirectory },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
    await provide({ dataDirectory, adminPassword: output.trim().split('\n').at(-1)! });
    rmSync(dataDirectory, { recursive: true });
  },
  async server({ installation, serverProcess }, provide) {
    await provide(await serverProcess.startServer(installation.dataDirectory));
    await serverProcess.stopServer();
  },
});
