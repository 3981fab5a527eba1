import { expect, it } from 'vitest';
import { getDashboard } from '../support/dashboard.ts';
import { buildGrievance } from '../support/grievances.ts';
import { startTestServer } from '../support/test-server.ts';

async function startOffice() {
  const server = await startTestServer();
  const employee = server.addUser(['employee']);
  return {
    server,
    official: server.addUser(['official']),
    lodgeGrievance: () => employee.post('/grievances', buildGrievance()).expect(201),
  };
}

it('counts a record that was written after the previous report', async () => {
  const { official, lodgeGrievance } = await startOffice();
  await getDashboard(official);

  await lodgeGrievance();

  expect((await getDashboard(official)).openGrievanceCount).toBe(1);
});

it('gives each of several concurrent callers the figures of their own scope', async () => {
  const { server, official, lodgeGrievance } = await startOffice();
  const otherOfficial = server.addUser(['official'], { officeId: server.addOffice('Katni') });
  await lodgeGrievance();

  const dashboards = await Promise.all([official, otherOfficial, official].map((user) => getDashboard(user)));

  expect(dashboards.map(({ openGrievanceCount }) => openGrievanceCount)).toEqual([1, 0, 1]);
});

it('logs the cause of a failed report', async () => {
  const { server, official } = await startOffice();
  server.services.database.run('DROP TABLE office_daily_verification_counts');

  await official.get('/dashboard').expect(500);

  expect(server.logLines.join()).toContain('no such table: office_daily_verification_counts');
});

it('rejects a pending report when the process ends', async () => {
  const { reports, config } = (await startOffice()).server.services;

  const [report] = await Promise.allSettled([reports.run({ config }, 'compareOffices', {}), reports.close()]);

  expect(report.reason.message).toBe('The report process exited with SIGKILL.');
});

it('starts a new process after the previous one ended', async () => {
  const { server, official } = await startOffice();
  await getDashboard(official);

  await server.services.reports.close();

  await official.get('/dashboard').expect(200);
});
