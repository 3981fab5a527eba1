import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const PASS = {
  passNo: 'ETP-1',
  issuedAt: '2027-01-10T02:30:00.000Z',
  validUntil: '2027-01-10T17:30:00.000Z',
  mineral: 'Dolomite',
  quantityTonnes: 20.4,
  vehicleRegNo: 'AB 12 CD 3456',
  origin: 'Bhedaghat',
  destination: 'Seoni',
  status: 'Active',
};
const VERIFIED = {
  passNo: 'ETP-1',
  pass: PASS,
  at: '2027-01-10T04:30:00.000Z',
  observedQuantityTonnes: null,
  verdict: 'Verified',
  reasons: [],
};

const neverRespond = () => new Promise(() => undefined);

async function prepareOperator() {
  const app = await prepareApp({ permissions: ['etp.verify'], checkpostName: 'Bargi' });
  app.server.respond('GET /etp/passes/ETP-1', { body: PASS });
  app.server.respond('POST /etp/verdicts', { body: VERIFIED });
  app.server.respond('POST /verifications', { body: VERIFIED });
  return app;
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceScreenTime();
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function openWithTruck(app, registration = 'ab12cd3456') {
  await app.openScreen('/etp');
  await enterText('Pass number', 'etp-1');
  await enterText('Vehicle number seen', registration);
}

it('vibrates once for a verdict, however often it is fetched again', async () => {
  const app = await prepareOperator();
  await openWithTruck(app);

  await enterText('Quantity seen', '20');

  expect(app.device.haptics.playFeedback.mock.calls).toEqual([['success']]);
});

it('asks for no verdict while the registration is unfinished', async () => {
  const app = await prepareOperator();

  await openWithTruck(app, 'ab12');

  expect(app.server.listRequests('POST /etp/verdicts')).toEqual([]);
});

it('withdraws the verdict when the signal is lost', async () => {
  const app = await prepareOperator();
  await openWithTruck(app);
  expect(screen.getByText('Verified')).toBeOnTheScreen();

  act(() => app.device.network.setOnline(false));

  expect(screen.queryByText('Verified')).toBeNull();
});

it("records on a dead connection without waiting for the preview's timeout", async () => {
  const app = await prepareOperator();
  for (const line of ['GET /etp/passes/ETP-1', 'POST /etp/verdicts', 'POST /verifications']) {
    app.server.respond(line, neverRespond);
  }
  await openWithTruck(app);

  await pressButton('Record check');
  await advanceScreenTime(2000);

  expect(screen.getByText('Saved as Pending check')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pass number')).toHaveDisplayValue('');
});

it("shows the server's final verdict when it differs from the preview", async () => {
  const app = await prepareOperator();
  app.server.respond('POST /verifications', { body: { ...VERIFIED, verdict: 'Flagged', reasons: ['ALREADY_USED'] } });
  await openWithTruck(app);

  await pressButton('Mark verified');

  expect(screen.getByText('Recorded as Flagged')).toBeOnTheScreen();
});

it('needs a remark to flag a clean truck', async () => {
  const app = await prepareOperator();
  await openWithTruck(app);
  await pressButton('Flag');
  expect(screen.getByText('Say why you are flagging this truck')).toBeOnTheScreen();

  await enterText('Remark', 'Wrong mineral');
  await pressButton('Flag');

  expect(app.server.listRequests('POST /verifications')).toMatchObject([
    { body: { isFlaggedByOperator: true, remark: 'Wrong mineral' } },
  ]);
});

it('clears the error of the remark once it is typed', async () => {
  await openWithTruck(await prepareOperator());
  await pressButton('Flag');

  await enterText('Remark', 'Wrong mineral');

  expect(screen.queryByText('Say why you are flagging this truck')).toBeNull();
});

it('records a truck once after a double tap', async () => {
  const app = await prepareOperator();
  await openWithTruck(app);
  const button = screen.getByRole('button', { name: 'Mark verified' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceScreenTime();

  expect(app.server.listRequests('POST /verifications')).toHaveLength(1);
});

it('offers to scan the next pass once a truck is recorded', async () => {
  await openWithTruck(await prepareOperator());
  await pressButton('Mark verified');

  await pressButton('Scan next pass');

  expect(screen.getByText('Point the camera at the QR code or barcode.')).toBeOnTheScreen();
});

describe('a pending check that comes back flagged', () => {
  const ALERT = 'Pending check of AB12CD9999: Flagged';

  async function saveOfflineCheck() {
    const app = await prepareOperator();
    app.server.respond('POST /verifications', ({ body }) => ({
      body: { ...VERIFIED, id: body.clientId, seenVehicleRegNo: 'AB12CD9999', verdict: 'Flagged' },
    }));
    await openWithTruck(app, 'AB12CD9999');
    act(() => app.device.network.setOnline(false));
    await pressButton('Save check');
    return app;
  }

  it('alerts the operator, who has moved on to the next truck', async () => {
    const app = await saveOfflineCheck();
    await enterText('Pass number', 'ETP-2');

    act(() => app.device.network.setOnline(true));
    await advanceScreenTime();

    expect(screen.getByText(ALERT)).toBeOnTheScreen();
  });

  it('raises no alert while the screen shows its result', async () => {
    const app = await saveOfflineCheck();

    act(() => app.device.network.setOnline(true));
    await advanceScreenTime();

    expect(screen.getByText('Recorded as Flagged')).toBeOnTheScreen();
    expect(screen.queryByText(ALERT)).toBeNull();
  });
});

it("stamps an offline check with the server's time on a phone that is 2 hours fast", async () => {
  const app = await prepareOperator();
  app.server.setClockOffset(-2 * 60 * 60 * 1000);
  await openWithTruck(app);
  act(() => app.device.network.setOnline(false));
  await pressButton('Save check');

  act(() => app.device.network.setOnline(true));
  await advanceScreenTime();

  expect(app.server.listRequests('POST /verifications')[0].body.capturedAt).toMatch(/^2027-01-10T02:30/);
});

it('tells the operator to type when the camera is denied', async () => {
  const app = await prepareOperator();
  app.device.camera.requestPermission.mockResolvedValue(false);
  await app.openScreen('/etp');

  await pressButton('Scan');

  expect(screen.getByText(/not allowed to use the camera. Type the pass number/)).toBeOnTheScreen();
});

it('starts the camera on a retry after the permission is granted in the settings', async () => {
  const app = await prepareOperator();
  app.device.camera.requestPermission.mockResolvedValueOnce(false);
  await app.openScreen('/etp');
  await pressButton('Scan');

  await pressButton('Try again');

  expect(screen.getByText('Point the camera at the QR code or barcode.')).toBeOnTheScreen();
});

it('tells the operator to scan or type when a photo cannot be read offline', async () => {
  const app = await prepareOperator();
  await app.openScreen('/etp');
  await pressButton('Scan');
  act(() => app.device.network.setOnline(false));

  await pressButton('Read number from a photo');

  expect(screen.getByText(/Reading a photo needs a connection/)).toBeOnTheScreen();
});
