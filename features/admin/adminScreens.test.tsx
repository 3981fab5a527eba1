import { fireEvent, screen } from '@testing-library/react-native';
import { createProblem, NO_RESPONSE } from '@/testing/fakeServer';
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

async function saveForm(fields: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceScreenTime();
}

async function openOfficeForm(id: 'new' | 'katni') {
  const { server, openScreen } = await prepareApp({ permissions: ['admin.manage'] });
  server.respond('GET /admin/offices/katni', { status: 200, body: OFFICE });
  await openScreen(`/admin/offices/${id}`);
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

it('shows a refusal at its field', async () => {
  const server = await openOfficeForm('new');
  const errors = [{ field: 'name', code: 'ALREADY_EXISTS' }];
  server.respond('POST /admin/offices', createProblem(422, 'VALIDATION_FAILED', { errors }));

  await saveForm({ Name: 'Katni office', District: 'Katni' });

  expect(screen.getByText('This is already in use')).toBeOnTheScreen();
});
