import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createProblem } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const LEAVE_TYPES = [{ id: 'casual', name: 'Casual leave', annualQuota: 10, allowHalfDay: true, active: true }];
const HOLIDAYS = [
  { id: 'newYear', date: '2027-01-01', name: 'New Year' },
  { id: 'festival', date: '2027-02-10', name: 'Festival' },
];

function createPage(items: object[]) {
  return { body: { items, nextCursor: null } };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function openForm({ hasHolidays = true } = {}) {
  const app = await prepareApp({ permissions: ['leave.request'], approverId: 'anjali', approverName: 'Anjali Verma' });
  app.server.respond('GET /leave-types', createPage(LEAVE_TYPES));
  app.server.respond('GET /leave-balances', ({ params: { year } }) =>
    createPage([{ leaveTypeId: 'casual', year, quota: 10, used: 0, pendingDays: 0, balance: 10, available: 10 }]),
  );
  app.server.respond('GET /holidays', ({ params: { year } }) =>
    hasHolidays
      ? createPage(HOLIDAYS.filter(({ date }) => date.startsWith(year)))
      : createProblem(500, 'INTERNAL_ERROR'),
  );
  app.server.respond('POST /leave-requests', () => new Promise(() => undefined));
  await app.openScreen('/leave/apply');
  if (Platform.OS === 'ios') await pressButton('Leave type');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'casual');
  if (Platform.OS === 'ios') await pressButton('Done');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Family function');

  async function pickDate(label: string, date: string) {
    await pressButton(new RegExp(`^${label}: `));
    fireEvent(screen.UNSAFE_getByType(app.device.DatePicker), 'select', date);
    await advanceScreenTime();
  }
  return { server: app.server, pickDate };
}

it('splits a request across two years', async () => {
  const { pickDate } = await openForm();

  await pickDate('From', '2026-12-28');
  await pickDate('To', '2027-01-05');

  expect(screen.getByText('Submit request · 7 days')).toBeOnTheScreen();
  expect(screen.getByText('2026: 10')).toBeOnTheScreen();
  expect(screen.getByText('6 days')).toBeOnTheScreen();
});

it('clears the half day when the request grows to two dates', async () => {
  const { server, pickDate } = await openForm();
  await pickDate('From', '2027-02-08');
  fireEvent.press(screen.getByRole('switch'));
  expect(screen.getByText('Submit request · half day')).toBeOnTheScreen();

  await pickDate('To', '2027-02-09');
  await pressButton('Submit request · 2 days');

  expect(server.listRequests('POST /leave-requests')[0].body).toEqual({
    clientId: expect.any(String),
    capturedAt: expect.any(String),
    leaveTypeId: 'casual',
    startDate: '2027-02-08',
    endDate: '2027-02-09',
    halfDay: false,
    reason: 'Family function',
  });
});

it('warns when the days exceed the balance', async () => {
  const { pickDate } = await openForm();

  await pickDate('From', '2027-02-01');
  await pickDate('To', '2027-02-13');

  expect(screen.getByText('Not enough leave left in 2027. Days needed: 11, days left: 10.')).toBeOnTheScreen();
});

it('shows an end before the start at its field and sends nothing', async () => {
  const { server, pickDate } = await openForm();
  await pickDate('From', '2027-02-09');
  await pickDate('To', '2027-02-08');

  await pressButton('Submit request');

  expect(screen.getByText('Leave cannot end before it starts')).toBeOnTheScreen();
  expect(server.listRequests('POST /leave-requests')).toEqual([]);
});

it('shows no count without the holidays, and still submits', async () => {
  const { server, pickDate } = await openForm({ hasHolidays: false });
  await pickDate('From', '2027-02-08');
  expect(screen.getByText(/The days are counted when you submit/)).toBeOnTheScreen();

  await pressButton('Submit request');

  expect(server.listRequests('POST /leave-requests')).toHaveLength(1);
});
