import { Command } from 'commander';
import { addAccountCommands } from './account-commands.ts';
import { addBackupCommands } from './backup-commands.ts';
import { addImportCommand } from './import-command.ts';

// Files in the data directory hold personal data and the signing key.
process.umask(0o077);

const program = new Command('npm run cli --').description('Administer the Kshetra data in DATA_DIRECTORY');
addAccountCommands(program);
addImportCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
