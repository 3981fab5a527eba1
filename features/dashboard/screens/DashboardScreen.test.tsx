import { fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const DASHBOARD = {
  range: { from: '2027-01-01', to: '2027-01-10' },
  verificationRange: { from: '2027-01-10', to: '2027-01-10' },
  openGrievanceCount: 3,
  overdueGrievanceCount: 1,
  openGrievancesByStatus: { Submitted: 2, Assigned: 1, InProgress: 0, Reopened: 0 },
  resolvedGrievanceCount: 0,
  averageResolutionDays: null,
  completedInspectionCount: 3,
  complianceRate: 88,
  pendingLeaveCount: 0,
  activeBreakdownCount: 0,
  validVerificationCount: 112,
  invalidVerificationCount: 9,
  grievancesByDay: [
    { date: '2027-01-09', count: 3 },
    { date: '2027-01-10', count: 0 },
  ],
};

async function openDashboard() {
  const app = await prepareApp({ permissions: ['grievances.raise', 'dashboard.view'] });
  app.server.respond('GET /dashboard', { body: DASHBOARD });
  await app.openScreen('/dashboard');
  return app;
}

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceScreenTime();
}

it('draws the chart with a text alternative once its width is known', async () => {
  await openDashboard();

  fireEvent(screen.getByTestId('daily-chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(screen.getByLabelText(/3 in all, and the most was 3 on 9 Jan/)).toBeOnTheScreen();
});

it('requests the chosen range', async () => {
  const { server } = await openDashboard();

  await pressText('7 days');

  expect(server.listRequests('GET /dashboard').at(-1).params).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

it('drops the range on a second tap of its chip', async () => {
  await openDashboard();
  await pressText('7 days');

  await pressText('7 days');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('asks for a shorter range when an export is too large', async () => {
  const { server } = await openDashboard();
  const parameters = { rowCount: 250000, limit: 200000 };
  server.respond('GET /exports/verifications', createProblem(422, 'EXPORT_TOO_LARGE', { parameters }));

  await pressText('eTP check register');

  expect(screen.getByText(/2,50,000 rows.*Choose a shorter date range/)).toBeOnTheScreen();
});
