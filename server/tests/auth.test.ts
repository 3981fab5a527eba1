import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/domain/time.ts';
import { createAccount, resetPassword } from '../src/modules/auth/account-service.ts';
import { createClient, startTestServer } from './support/test-server.ts';

const NEW_PASSWORD = 'river sand quarry';

async function startWithAccount() {
  const server = await startTestServer();
  server.addUser(['employee'], { employeeCode: 'DGM-42' });
  const temporaryPassword = await resetPassword(server.getContext(), 'DGM-42');
  return {
    server,
    temporaryPassword,
    signIn: (password: string, login = 'DGM-42') => server.anonymous.post('/auth/login', { login, password }),
    refresh: ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken }),
    withTokens: ({ accessToken }) => createClient(server.url, () => accessToken),
  };
}

async function startSignedIn() {
  const setup = await startWithAccount();
  const temporaryTokens = (await setup.signIn(setup.temporaryPassword)).body;
  const change = { currentPassword: setup.temporaryPassword, newPassword: NEW_PASSWORD };
  const tokens = (await setup.withTokens(temporaryTokens).post('/auth/password', change).expect(200)).body;
  return { ...setup, temporaryTokens, tokens };
}

describe('sign-in', () => {
  it('accepts a login in lower case with Devanagari digits', async () => {
    const { signIn, temporaryPassword } = await startWithAccount();

    expect((await signIn(temporaryPassword, ' dgm-४२ ')).status).toBe(200);
  });

  it('gives the same 401 for an unknown login and a wrong password', async () => {
    const { signIn } = await startWithAccount();

    const [unknownLogin, wrongPassword] = await Promise.all([signIn('wrong', 'NOBODY'), signIn('wrong')]);

    expect(unknownLogin.status).toBe(401);
    expect(unknownLogin.body).toEqual(wrongPassword.body);
  });

  it('refuses a temporary password after 7 days', async () => {
    const { server, signIn, temporaryPassword } = await startWithAccount();
    server.advanceTime(7 * DAY_MS);

    expect((await signIn(temporaryPassword)).body).toMatchObject({ status: 401, code: 'TEMPORARY_PASSWORD_EXPIRED' });
  });

  it('throttles a login after 10 wrong passwords, even for the right one', async () => {
    const { signIn, temporaryPassword } = await startWithAccount();
    await Promise.all(
      Array.from({ length: 10 }, (_, index) => signIn('wrong', index % 2 ? 'DGM-42' : 'dgm-42').expect(401)),
    );

    const response = await signIn(temporaryPassword);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
  });

  it('does not count successful sign-ins', async () => {
    const { signIn, temporaryPassword } = await startWithAccount();
    for (let count = 0; count < 10; count += 1) await signIn(temporaryPassword);

    expect((await signIn(temporaryPassword)).status).toBe(200);
  });

  it('throttles an address after 300 wrong passwords', async () => {
    const { passwordThrottle } = (await startTestServer()).services;
    for (let index = 0; index < 300; index += 1)
      await passwordThrottle.runAttempt(`DGM-${index}`, '127.0.0.2', async () => false);

    await expect(passwordThrottle.runAttempt('DGM-NEW', '127.0.0.2', async () => true)).rejects.toMatchObject({
      code: 'TOO_MANY_REQUESTS',
    });
  });
});

describe('password change', () => {
  it('blocks other routes until the temporary password is changed', async () => {
    const { signIn, withTokens, temporaryPassword } = await startWithAccount();
    const client = withTokens((await signIn(temporaryPassword)).body);

    expect((await client.get('/me')).body.mustChangePassword).toBe(true);
    expect((await client.get('/grievances')).body).toMatchObject({ status: 403, code: 'PASSWORD_CHANGE_REQUIRED' });
  });

  it('revokes the earlier tokens and returns working ones', async () => {
    const { withTokens, temporaryTokens, tokens } = await startSignedIn();

    expect((await withTokens(temporaryTokens).get('/me')).status).toBe(401);
    expect((await withTokens(tokens).get('/grievances')).status).toBe(200);
  });

  it.each([
    [
      { currentPassword: NEW_PASSWORD, newPassword: 'nine char' },
      { field: 'newPassword', code: 'TOO_SHORT', limit: 10 },
    ],
    [
      { currentPassword: NEW_PASSWORD, newPassword: NEW_PASSWORD },
      { field: 'newPassword', code: 'UNCHANGED' },
    ],
    [
      { currentPassword: 'wrong', newPassword: 'another password' },
      { field: 'currentPassword', code: 'INCORRECT' },
    ],
  ])('refuses %j', async (change, expectedError) => {
    const { withTokens, tokens } = await startSignedIn();

    expect((await withTokens(tokens).post('/auth/password', change)).body.errors).toEqual([expectedError]);
  });

  it('shares its throttle with sign-in', async () => {
    const { signIn, withTokens, tokens } = await startSignedIn();
    const change = { currentPassword: 'wrong', newPassword: 'another password' };
    await Promise.all(Array.from({ length: 10 }, () => withTokens(tokens).post('/auth/password', change)));

    expect((await signIn(NEW_PASSWORD)).status).toBe(429);
  });
});

describe('tokens', () => {
  it('expires an access token after 15 minutes', async () => {
    const { server, withTokens, tokens } = await startSignedIn();
    server.advanceTime(15 * MINUTE_MS);

    expect((await withTokens(tokens).get('/me')).status).toBe(401);
  });

  it('expires a refresh token after 30 days', async () => {
    const { server, refresh, tokens } = await startSignedIn();
    server.advanceTime(30 * DAY_MS);

    expect((await refresh(tokens)).status).toBe(401);
  });

  it('accepts a refresh token again when its response was lost', async () => {
    const { refresh, tokens } = await startSignedIn();
    await refresh(tokens);

    expect((await refresh(tokens)).status).toBe(200);
  });

  it('revokes the unused successor when a token is reissued', async () => {
    const { refresh, tokens } = await startSignedIn();
    const lostTokens = (await refresh(tokens)).body;
    await refresh(tokens);

    expect((await refresh(lostTokens)).status).toBe(401);
  });

  it('revokes the family when a token is presented after its successor was used', async () => {
    const { refresh, withTokens, tokens } = await startSignedIn();
    const latestTokens = (await refresh((await refresh(tokens)).body)).body;

    await refresh(tokens).expect(401);

    expect((await refresh(latestTokens)).status).toBe(401);
    expect((await withTokens(latestTokens).get('/me')).status).toBe(401);
  });

  it('invalidates both tokens and closes the socket at sign-out', async () => {
    const { refresh, withTokens, tokens } = await startSignedIn();
    const socket = await withTokens(tokens).openSocket();

    await withTokens(tokens).post('/auth/logout').expect(200);

    expect([
      (await withTokens(tokens).get('/me')).status,
      (await refresh(tokens)).status,
      await socket.closeCode,
    ]).toEqual([401, 401, 4401]);
  });

  it('closes the socket when its token expires', async () => {
    const { server, withTokens, tokens } = await startSignedIn();
    server.advanceTime(15 * MINUTE_MS - 50);

    expect(await (await withTokens(tokens).openSocket()).closeCode).toBe(4401);
  });

  it('refuses a socket without a valid token', async () => {
    const { withTokens } = await startWithAccount();

    await expect(withTokens({ accessToken: 'forged' }).openSocket()).rejects.toThrow('401');
  });
});

describe('an account without a profile', () => {
  async function startWithoutProfile() {
    const { server, signIn, withTokens } = await startWithAccount();
    const password = await createAccount(server.getContext(), 'DGM-77');
    return { server, client: withTokens((await signIn(password, 'DGM-77')).body) };
  }

  it('gets PROFILE_NOT_FOUND from /me', async () => {
    const { client } = await startWithoutProfile();

    expect((await client.get('/me')).body).toMatchObject({ status: 404, code: 'PROFILE_NOT_FOUND' });
  });

  it('is linked by creating the user with its employee code', async () => {
    const { server, client } = await startWithoutProfile();
    const user = {
      clientId: randomUUID(),
      employeeCode: 'dgm-77',
      fullName: 'Asha',
      roles: ['employee'],
      officeId: server.officeId,
    };

    await server.addUser(['admin']).post('/admin/users', user).expect(201);

    expect((await client.get('/me')).body.fullName).toBe('Asha');
  });
});
