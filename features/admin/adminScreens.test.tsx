import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createProblem, EMPTY_PAGE, NO_RESPONSE } from '@/testing/fakeServer';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

const OFFICE = {
  id: 'katni',
  name: 'Katni office',
  district: 'Katni',
  phone: null,
  lat: null,
  lng: null,
  active: true,
};

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function navigateTo(href: string) {
  act(() => router.push(href));
  await advanceScreenTime();
}

function delayResponse(response: object) {
  return () => new Promise<object>((resolve) => setTimeout(resolve, 5000, response));
}

async function saveForm(fields: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

async function openAdminScreen(href: string, responses: Record<string, object> = {}) {
  const { server, openScreen } = await prepareApp({ permissions: ['admin.manage'] });
  for (const [line, body] of Object.entries(responses)) server.respond(line, { body });
  await openScreen(href);
  return server;
}

async function openOfficeForm(id: 'new' | 'katni') {
  const server = await openAdminScreen('/admin/offices', {
    'GET /admin/offices': { ...EMPTY_PAGE, items: [OFFICE] },
    'GET /admin/offices/katni': OFFICE,
  });
  await navigateTo(`/admin/offices/${id}`);
  return server;
}

it('is closed to a user without the admin role', async () => {
  await (await prepareApp()).openScreen('/admin/users');

  expect(screen.getByText('You do not have access')).toBeOnTheScreen();
});

it('sends only the changed fields of an edit', async () => {
  const server = await openOfficeForm('katni');
  server.respond('PATCH /admin/offices/katni', { status: 200, body: OFFICE });

  await saveForm({ Latitude: '२३.८३', Longitude: '80,39' });

  expect(server.listRequests('PATCH /admin/offices/katni').map(({ body }) => body)).toEqual([
    { lat: 23.83, lng: 80.39 },
  ]);
});

it('needs a longitude with a latitude', async () => {
  await openOfficeForm('katni');

  await saveForm({ Latitude: '23.83' });

  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
});

it('repeats the clientId after a lost response', async () => {
  const server = await openOfficeForm('new');
  server.respond('POST /admin/offices', NO_RESPONSE);

  await saveForm({ Name: 'Katni office', District: 'Katni' });
  await saveForm();

  const [firstRequest, secondRequest] = server.listRequests('POST /admin/offices');
  expect(firstRequest?.body).toMatchObject({ name: 'Katni office', clientId: expect.any(String) });
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('uses a new clientId after the server reports an earlier version', async () => {
  const server = await openOfficeForm('new');
  server.respond('POST /admin/offices', createProblem(409, 'CLIENT_ID_CONFLICT'));

  await saveForm({ Name: 'Satna office', District: 'Satna' });
  await saveForm();

  const [firstRequest, secondRequest] = server.listRequests('POST /admin/offices');
  expect(secondRequest?.body.name).toBe('Satna office');
  expect(secondRequest?.body.clientId).not.toBe(firstRequest?.body.clientId);
});

it('shows a refusal at its field', async () => {
  const server = await openOfficeForm('new');
  const errors = [{ field: 'name', code: 'ALREADY_EXISTS' }];
  server.respond('POST /admin/offices', createProblem(422, 'VALIDATION_FAILED', { errors }));

  await saveForm({ Name: 'Katni office', District: 'Katni' });

  expect(screen.getByText('This is already in use')).toBeOnTheScreen();
});

it('sends the reversal of an edit whose response was lost', async () => {
  const server = await openOfficeForm('katni');
  server.respond('PATCH /admin/offices/katni', NO_RESPONSE);
  server.respond('GET /admin/offices/katni', { body: { ...OFFICE, district: 'Murwara' } });
  await saveForm({ District: 'Murwara' });

  await saveForm({ District: 'Katni' });

  expect(server.listRequests('PATCH /admin/offices/katni').map(({ body }) => body)).toEqual([
    { district: 'Murwara' },
    { district: 'Katni' },
  ]);
});

it('closes the confirmation when a deactivation whose response was lost has succeeded', async () => {
  const server = await openOfficeForm('katni');
  server.respond('PATCH /admin/offices/katni', NO_RESPONSE);
  server.respond('GET /admin/offices/katni', { body: { ...OFFICE, active: false } });
  await pressButton(/^Deactivate/);

  fireEvent.press(screen.getByLabelText('Deactivate'));
  await advanceScreenTime();

  expect(screen.getByText('Inactive at present')).toBeOnTheScreen();
  expect(screen.queryByText('Reactivate Katni office?')).not.toBeOnTheScreen();
});

describe('a form that is closed before its response arrives', () => {
  it('leaves the list open', async () => {
    const server = await openOfficeForm('katni');
    server.respond('PATCH /admin/offices/katni', delayResponse({ body: OFFICE }));
    await saveForm({ District: 'Murwara' });

    await pressButton('Close');
    await advanceScreenTime(5000);

    expect(screen.getByRole('button', { name: 'Add office' })).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const server = await openOfficeForm('katni');
    server.respond('PATCH /admin/offices/katni', delayResponse(createProblem(500, 'INTERNAL_ERROR')));
    await saveForm({ District: 'Murwara' });

    await pressButton('Close');
    await advanceScreenTime(5000);

    expect(screen.getByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
  });

  it('reports that the new API key cannot be shown', async () => {
    const server = await openAdminScreen('/admin/api-keys/new');
    server.respond('POST /admin/api-keys', delayResponse({ body: { id: 'portal', name: 'Portal', key: 'secret' } }));
    await saveForm({ Name: 'Portal' });

    await pressButton('Close');
    await advanceScreenTime(5000);

    expect(screen.getByText(/^The key was created, but it can no longer be shown/)).toBeOnTheScreen();
  });
});

it('returns to the year of a saved holiday', async () => {
  const holiday = { id: 'holi', name: 'Holi', date: '2040-03-01', officeId: null, officeName: null, active: true };
  await openAdminScreen('/admin/holidays', {
    'GET /admin/holidays': { items: [] },
    'GET /admin/holidays/holi': holiday,
    'PATCH /admin/holidays/holi': holiday,
  });
  await navigateTo('/admin/holidays/holi');

  await saveForm({ Name: 'Holika Dahan' });

  expect(screen.getByText('2040')).toBeOnTheScreen();
});

describe('a new user', () => {
  it('starts in the office by which the list is filtered', async () => {
    await openAdminScreen('/admin/users', {
      'GET /admin/users': EMPTY_PAGE,
      'GET /admin/offices': { ...EMPTY_PAGE, items: [OFFICE] },
    });
    await pressButton('All offices');
    await pressButton(/^Katni office/);

    await pressButton('Add user');

    expect(screen.getByRole('button', { name: 'Office: Katni office' })).toBeOnTheScreen();
  });

  it("is told how to get another driver's vehicle", async () => {
    const server = await openAdminScreen('/admin/users/new?officeId=katni&officeName=Katni');
    const errors = [{ field: 'vehicleId', code: 'ALREADY_EXISTS' }];
    server.respond('POST /admin/users', createProblem(422, 'VALIDATION_FAILED', { errors }));
    fireEvent.press(screen.getByRole('checkbox', { name: /^Driver/ }));

    await saveForm({ 'Full name': 'Asha Uikey', 'Employee code': 'DGM-3' });

    expect(screen.getByText('Another driver has this vehicle. Remove it from that driver first.')).toBeOnTheScreen();
  });
});

it('says that a lookup lists only its first page', async () => {
  await openAdminScreen('/admin/vehicles/new', { 'GET /admin/offices': { items: [OFFICE], nextCursor: 'next' } });

  await pressButton('Office: Choose');

  expect(screen.getByText('Only the first ones are listed. Search to find any other.')).toBeOnTheScreen();
});
