import { fireEvent, screen } from '@testing-library/react-native';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const GRIEVANCE_ATTENTION = { count: 2, oldest: { id: 'grievance-1', refNo: 'GRV-2027-00001', subject: 'Leak' } };
const SUMMARY = {
  etp: { openReviewCount: 4 },
  grievances: { overdue: GRIEVANCE_ATTENTION, unassigned: GRIEVANCE_ATTENTION },
  approvals: { pendingCount: 3, earliest: { startDate: '2027-01-18' } },
  fleet: {
    openBreakdownCount: 1,
    latestBreakdown: { id: 'breakdown-1', vehicleRegNo: 'MP20CA7315', status: 'Reported' },
  },
};

async function openHome(response = { body: SUMMARY }) {
  const app = await prepareApp();
  app.server.respond('GET /home', response);
  await app.openScreen();
  await advanceScreenTime();
}

function listAttentionTitles() {
  return screen.getAllByText(/^\d (vehicle|eTP|grievance|leave)/).map(({ children }) => children[0]);
}

it('shows the three most urgent items, with a breakdown first', async () => {
  await openHome();

  expect(listAttentionTitles()).toEqual(['1 vehicle broken down', '4 eTP checks to review', '2 grievances overdue']);
});

it('shows the remaining items on request', async () => {
  await openHome();

  fireEvent.press(screen.getByText('Show 2 more'));

  expect(listAttentionTitles().slice(3)).toEqual(['3 leave requests to decide', '2 grievances to assign']);
});

it('opens a form from its quick action', async () => {
  await openHome();

  fireEvent.press(screen.getByText('New grievance'));
  await advanceScreenTime();

  expect(screen.getByText('Submit grievance')).toBeOnTheScreen();
});

it('omits the quick action of a module that the user may not open', async () => {
  await openHome();

  expect(screen.queryByText('Apply for leave')).toBeNull();
});

it('says so when the summary cannot be loaded', async () => {
  await openHome({ status: 500 });

  expect(screen.getByText('Could not check what needs your attention.')).toBeOnTheScreen();
});
