import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

/** Runs the command line. Rejects with `code` and `stderr` if it fails. */
export async function runCli(dataDirectory: string, ...cliArguments: string[]) {
  const env = { ...process.env, DATA_DIRECTORY: dataDirectory };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', ...cliArguments],
    { env },
  );
  return { stdout, lastLine: stdout.trim().split('\n').at(-1) ?? '' };
}

/** Starts the production entry point on a free port. */
export async function spawnServer(dataDirectory: string) {
  const env = { ...process.env, DATA_DIRECTORY: dataDirectory, PORT: '0' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  const [line] = await once(createInterface(child.stdout), 'line');
  return { url: `http://127.0.0.1:${JSON.parse(line).port}`, child, exitCode };
}
