import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { createProblem, EMPTY_PAGE, NO_RESPONSE } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const DRIVER = { roles: ['driver'], permissions: ['vehicle.drive'], vehicleId: 'v1', vehicleRegNo: 'MP 20 HB 4821' };
const EMPLOYEE_DRIVER = {
  ...DRIVER,
  roles: ['employee', 'driver'],
  permissions: ['grievances.raise', 'vehicle.drive'],
};
const VEHICLE = {
  id: 'v1',
  regNo: 'MP 20 HB 4821',
  type: 'Jeep',
  lastOdometer: 61240,
  allowedActions: ['changeStatus', 'report'],
};

async function prepareDriver(status = 'Available', profile = DRIVER) {
  const app = await prepareApp(profile);
  app.server.respond('GET /vehicles/v1', { body: { ...VEHICLE, status } });
  app.server.respond('GET /breakdowns', { body: EMPTY_PAGE });
  // A form that is still waiting for the answer would navigate during the next test.
  app.server.respond('POST /breakdowns', NO_RESPONSE);
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function openFilledForm(app) {
  await app.openScreen('/breakdowns/new');
  if (Platform.OS === 'ios') await pressButton('What is wrong?');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'tyre');
  if (Platform.OS === 'ios') await pressButton('Done');
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'Burst tyre');
  fireEvent.changeText(screen.getByLabelText('Odometer (km)'), '6241');
  await advanceScreenTime();
}

async function queueReport(app) {
  await openFilledForm(app);
  act(() => app.device.network.setOnline(false));
  await pressButton('Send report');
  await pressButton('Back');
}

async function reconnect(app) {
  act(() => app.device.network.setOnline(true));
  await advanceScreenTime();
}

function delayFix(app, result) {
  app.device.location.getFix.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 15_000, result)));
}

it('tells a driver with no vehicle what to do', async () => {
  await (await prepareApp({ ...DRIVER, vehicleId: null })).openScreen();

  expect(screen.getByText('No vehicle assigned')).toBeOnTheScreen();
  expect(screen.queryByText('Report breakdown')).toBeNull();
});

it('reads no position while the vehicle is available', async () => {
  const app = await prepareDriver('Available');

  await app.openScreen();
  await advanceScreenTime(130_000);

  expect(app.device.location.getFix).not.toHaveBeenCalled();
});

it('sends the position every 2 minutes on duty, with no permission prompt', async () => {
  const app = await prepareDriver('OnDuty');

  await app.openScreen();
  await advanceScreenTime(130_000);

  expect(app.server.listRequests('POST /vehicles/v1/position')).toHaveLength(2);
  expect(app.device.location.getFix).not.toHaveBeenCalledWith({ canPrompt: true });
});

it('warns about a low odometer reading and still sends it', async () => {
  const app = await prepareDriver();
  await openFilledForm(app);
  expect(screen.getByText(/below the last reading of 61,240 km/)).toBeOnTheScreen();

  await pressButton('Send report');

  expect(app.server.listRequests('POST /breakdowns')).toMatchObject([{ body: { odometer: 6241, lat: 23.28 } }]);
});

it('waits for a pending fix when no location is typed', async () => {
  const app = await prepareDriver();
  delayFix(app, { status: 'found', fix: { lat: 23.3, lng: 80, accuracyMetres: 5 } });
  await openFilledForm(app);

  await pressButton('Send report');
  await advanceScreenTime(15_000);

  expect(app.server.listRequests('POST /breakdowns')).toMatchObject([{ body: { lat: 23.3, lng: 80 } }]);
});

it('sends a typed location without waiting for the fix', async () => {
  const app = await prepareDriver();
  delayFix(app, { status: 'noFix' });
  await openFilledForm(app);
  fireEvent.changeText(screen.getByLabelText('Road or landmark'), 'Patan bypass');

  await pressButton('Send report');

  expect(app.server.listRequests('POST /breakdowns')).toMatchObject([{ body: { locationText: 'Patan bypass' } }]);
});

it('requires location text after the timeout', async () => {
  const app = await prepareDriver();
  delayFix(app, { status: 'noFix' });
  await openFilledForm(app);

  await pressButton('Send report');
  await advanceScreenTime(15_000);

  expect(screen.getByText('Type where you are, so that help can find you')).toBeOnTheScreen();
  expect(app.server.listRequests('POST /breakdowns')).toEqual([]);
});

it('sends a location that is typed while the fix is awaited', async () => {
  const app = await prepareDriver();
  delayFix(app, { status: 'noFix' });
  await openFilledForm(app);
  await pressButton('Send report');

  fireEvent.changeText(screen.getByLabelText('Road or landmark'), 'Patan bypass');
  await advanceScreenTime(15_000);

  expect(app.server.listRequests('POST /breakdowns')).toMatchObject([{ body: { locationText: 'Patan bypass' } }]);
});

it('stops saying that nobody has been told once the report is delivered, even if the list cannot be fetched', async () => {
  const app = await prepareDriver();
  await queueReport(app);
  expect(screen.getByText('Nobody has been told yet')).toBeOnTheScreen();
  app.server.respond('POST /breakdowns', { body: { id: 'report-1' } });
  app.server.respond('GET /breakdowns', createProblem(500, 'INTERNAL_ERROR'));

  await reconnect(app);

  expect(screen.queryByText('Nobody has been told yet')).toBeNull();
});

it('keeps Home in the stack when a refused report is added to the open one', async () => {
  const app = await prepareDriver();
  await queueReport(app);
  app.server.respond('POST /breakdowns', createProblem(409, 'BREAKDOWN_ALREADY_OPEN'));
  await reconnect(app);

  await pressButton('Add to the open report');

  expect(router.canGoBack()).toBe(true);
});

it('asks for the permission when an on-duty driver sends an overdue position', async () => {
  const app = await prepareDriver('OnDuty');
  app.device.location.getFix.mockResolvedValue({ status: 'denied' });
  await app.openScreen();

  await pressButton('Send my location');

  expect(app.device.location.getFix).toHaveBeenLastCalledWith({ canPrompt: true });
});

it('tells the driver when the position that they sent was not saved', async () => {
  const app = await prepareDriver('OnDuty');
  app.server.respond('POST /vehicles/v1/position', createProblem(500, 'INTERNAL_ERROR'));
  await app.openScreen();

  await pressButton('Send my location');

  expect(screen.getByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
});

describe('the screen of a report', () => {
  const REPORT = {
    id: 'report-1',
    vehicleId: 'v1',
    driverName: 'Ramesh Yadav',
    issueType: 'tyre',
    odometer: 62410,
    createdAt: '2027-01-10T04:00:00.000Z',
    resolvedAt: null,
    allowedActions: [],
  };

  async function openReport(fields, vehicleStatus = 'Available') {
    const app = await prepareDriver(vehicleStatus);
    app.server.respond('GET /breakdowns/report-1', { body: { ...REPORT, ...fields } });
    await app.openScreen('/breakdowns/report-1');
  }

  it('shows Closed as the last step of an open report', async () => {
    await openReport({ status: 'Reported' });

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  it('calls a report that was closed without being resolved Withdrawn', async () => {
    await openReport({ status: 'Closed' });

    expect(screen.getAllByText('Withdrawn')).toHaveLength(2);
  });

  it('says that the vehicle stays under repair after the report is resolved', async () => {
    await openReport({ status: 'Resolved', resolvedAt: '2027-01-10T04:20:00.000Z' }, 'UnderRepair');

    expect(screen.getByText('Under repair')).toBeOnTheScreen();
  });
});

describe('a driver with more roles', () => {
  it('goes on duty from the My vehicle tile', async () => {
    const app = await prepareDriver('Available', EMPLOYEE_DRIVER);
    await app.openScreen();
    await pressButton(/^My vehicle/);

    fireEvent.press(screen.getByRole('radio', { name: 'On duty' }));
    await advanceScreenTime();

    expect(app.server.listRequests('POST /vehicles/v1/status')).toMatchObject([{ body: { status: 'OnDuty' } }]);
  });

  it('opens the report form straight from Home', async () => {
    await (await prepareDriver('Available', EMPLOYEE_DRIVER)).openScreen();

    await pressButton(/^Report breakdown/);

    expect(screen.getByLabelText('What happened?')).toBeOnTheScreen();
  });

  it('is told in the form about a report that is still queued', async () => {
    const app = await prepareDriver('Available', EMPLOYEE_DRIVER);
    await queueReport(app);

    await pressButton(/^Report breakdown/);

    expect(screen.getByText(/A report is already open for this vehicle/)).toBeOnTheScreen();
  });
});
