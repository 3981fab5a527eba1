import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EMPTY_PAGE } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const DRIVER = { roles: ['driver'], permissions: ['vehicle.drive'], vehicleId: 'v1', vehicleRegNo: 'MP 20 HB 4821' };
const VEHICLE = {
  id: 'v1',
  regNo: 'MP 20 HB 4821',
  type: 'Jeep',
  lastOdometer: 61240,
  allowedActions: ['changeStatus', 'report'],
};

async function prepareDriver(status = 'Available') {
  const app = await prepareApp(DRIVER);
  app.server.respond('GET /vehicles/v1', { body: { ...VEHICLE, status } });
  app.server.respond('GET /breakdowns', { body: EMPTY_PAGE });
  app.server.respond('POST /breakdowns', () => new Promise(() => undefined));
  return app;
}

async function pressButton(name: string) {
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
