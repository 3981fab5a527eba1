import type { Command } from 'commander';
import { z } from 'zod';
import { codeSchema, nameSchema } from '../http/fields.ts';
import { parseInput } from '../http/validation.ts';
import { createAccount, resetPassword } from '../modules/auth/account-service.ts';
import { createAdmin } from '../modules/users/service.ts';
import { runWithContext } from './run-command.ts';

const accountOptionsSchema = z.object({ employeeCode: codeSchema });
const adminOptionsSchema = accountOptionsSchema.extend({
  fullName: nameSchema,
  officeName: nameSchema,
  district: nameSchema,
});

/** Scripts read the password from the last line of stdout. */
function printTemporaryPassword(employeeCode: string, password: string): void {
  console.log(`Temporary password for ${employeeCode}, valid for 7 days:\n${password}`);
}

export function addAccountCommands(program: Command): void {
  program
    .command('create-admin')
    .description('Create an administrator, and their office if it does not exist')
    .requiredOption('--employee-code <code>', 'the login')
    .requiredOption('--full-name <name>', "the administrator's name")
    .requiredOption('--office-name <name>', "the administrator's office")
    .requiredOption('--district <name>', "the office's district")
    .action((options: unknown) => {
      const { officeName, district, ...admin } = parseInput(adminOptionsSchema, options);
      return runWithContext(async (context) => {
        printTemporaryPassword(admin.employeeCode, await createAdmin(context, admin, { name: officeName, district }));
      });
    });

  const passwordCommands = [
    { name: 'create-account', description: 'Issue a login that has no profile yet', issuePassword: createAccount },
    {
      name: 'reset-password',
      description: "Issue a temporary password and revoke the account's tokens",
      issuePassword: resetPassword,
    },
  ];
  for (const { name, description, issuePassword } of passwordCommands) {
    program
      .command(name)
      .description(description)
      .requiredOption('--employee-code <code>', 'the login')
      .action((options: unknown) => {
        const { employeeCode } = parseInput(accountOptionsSchema, options);
        return runWithContext(async (context) =>
          printTemporaryPassword(employeeCode, await issuePassword(context, employeeCode)),
        );
      });
  }
}
