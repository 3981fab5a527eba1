import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.ts';
import { buildGrievance } from './support/grievances.ts';
import { START_TIME, startTestServer } from './support/test-server.ts';

it("answers /health without a token, with the server's time", async () => {
  const { anonymous } = await startTestServer();

  const response = await anonymous.get('/health');

  expect([response.status, response.headers['x-server-time']]).toEqual([200, `${Date.parse(START_TIME)}`]);
});

it('answers an unknown route with a problem document', async () => {
  const response = await (await startTestServer()).anonymous.get('/nothing');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, title: 'Not Found', code: 'NOT_FOUND' });
});

it.each([
  ['malformed JSON', '{"login":', 400, 'MALFORMED_REQUEST'],
  ['a body over 1 MB', JSON.stringify({ login: 'x'.repeat(1_100_000) }), 413, 'PAYLOAD_TOO_LARGE'],
  ['an array', '[]', 422, 'VALIDATION_FAILED'],
])('refuses %s', async (_title, body, status, code) => {
  const response = await (await startTestServer()).anonymous.post('/auth/login').type('json').send(body);

  expect(response.body).toMatchObject({ status, code });
});

it.each([
  ['/grievances/%E0%A4', 400],
  ['/grievances/not-an-id', 422],
  ['/grievances?cursor=garbage', 422],
  ['/grievances?limit=101', 422],
])('refuses %s with %i', async (route, status) => {
  const employee = (await startTestServer()).addUser(['employee']);

  expect((await employee.get(route)).status).toBe(status);
});

it('logs a request without its token, query or body', async () => {
  const server = await startTestServer();

  await server.addUser(['employee']).post('/grievances?search=private', buildGrievance());

  expect(Object.keys(JSON.parse(server.logLines[0]))).toEqual([
    'level',
    'time',
    'pid',
    'hostname',
    'method',
    'path',
    'status',
    'durationMs',
    'msg',
  ]);
  expect(JSON.parse(server.logLines[0]).path).toBe('/grievances');
});

it.each([
  ['TIME_ZONE', 'Mars/Olympus'],
  ['PORT', ''],
  ['TRUST_PROXY', '1'],
])('names %s in the configuration error for %j', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(name);
});

it('accepts a list of proxies', () => {
  expect(loadConfig({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).trustProxy).toBe('loopback, 10.0.0.0/8');
});
