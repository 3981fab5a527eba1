import type { TestLoginName } from '../../dev/server/testLogins';
import type { DevServer } from './devServer';
import { expect } from './fixtures';

/** Applies `changes` to the account of `loginName` as the administrator. */
export async function updateAccount(server: DevServer, loginName: TestLoginName, changes: object) {
  const { id } = (await (await server.signIn(loginName))('GET', '/me')).body;
  const { status } = await (await server.signIn('admin'))('PATCH', `/admin/users/${id}`, changes);
  expect(status).toBe(200);
}
