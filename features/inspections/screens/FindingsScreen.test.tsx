import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createProblem } from '@/testing/fakeServer';
import { buildInspection } from '@/testing/inspections';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';
import { PERSISTENCE_DELAY_MS } from '@/testing/testRuntime';

const FINDINGS_LINE = 'POST /inspections/inspection-1/findings';
const SITE_FIX = { lat: 23.13, lng: 79.8, accuracyMetres: 5 };
const TEMPLATE = { id: 'quarry', siteType: 'quarry', items: [{ item: 'Fenced', hindiItem: 'बाड़ लगी है' }] };

async function pressControl(role: 'button' | 'radio', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceScreenTime();
}

async function completeInspection() {
  await pressControl('button', 'Complete inspection');
  await pressControl('button', 'Yes, complete it');
}

async function prepareInspector(fields = {}) {
  const app = await prepareApp({ permissions: ['inspections.manage'] });
  app.server.respond('GET /checklist-templates', { body: { items: [TEMPLATE], nextCursor: null } });
  app.server.respond('GET /inspections/inspection-1', { body: buildInspection(fields) });
  app.server.respond(FINDINGS_LINE, () => new Promise(() => undefined));
  return { ...app, openForm: () => app.openScreen('/inspections/inspection-1/findings') };
}

it('sends nothing while an item has no answer', async () => {
  const app = await prepareInspector();
  await app.openForm();

  await pressControl('button', 'Complete inspection');

  expect(screen.getByText('1 checklist item has no answer')).toBeOnTheScreen();
  expect(app.server.listRequests(FINDINGS_LINE)).toEqual([]);
});

it('sends nothing until the completion is confirmed', async () => {
  const app = await prepareInspector();
  await app.openForm();
  await pressControl('radio', 'Pass');

  await pressControl('button', 'Complete inspection');

  expect(screen.getByText('Complete this inspection?')).toBeOnTheScreen();
  expect(app.server.listRequests(FINDINGS_LINE)).toEqual([]);
});

it('keeps the text of a new item when its sheet is closed', async () => {
  const app = await prepareInspector();
  await app.openForm();
  await pressControl('button', 'Add an item');
  fireEvent.changeText(screen.getByLabelText('What did you check?'), 'Pit is fenced');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressControl('button', 'Add an item');

  expect(screen.getByLabelText('What did you check?')).toHaveDisplayValue('Pit is fenced');
});

it.each([
  ['elsewhere', { status: 'found', fix: { lat: 23.28, lng: 79.69, accuracyMetres: 8 } }],
  ['without a fix', { status: 'noFix' }],
])('sends the position of the first answer when the form was opened %s', async (_, firstResult) => {
  const app = await prepareInspector();
  app.device.location.getFix.mockResolvedValue(firstResult);
  await app.openForm();
  app.device.location.getFix.mockResolvedValue({ status: 'found', fix: SITE_FIX });
  await pressControl('radio', 'Pass');

  await completeInspection();

  expect(app.server.listRequests(FINDINGS_LINE)[0].body).toMatchObject({ lat: 23.13, lng: 79.8 });
});

it("sends the site's position when the draft is finished elsewhere", async () => {
  const app = await prepareInspector();
  await app.openForm();
  app.device.location.getFix.mockResolvedValue({ status: 'found', fix: SITE_FIX });
  await pressControl('radio', 'Pass');
  await advanceScreenTime(PERSISTENCE_DELAY_MS);
  screen.unmount();
  app.device.location.getFix.mockResolvedValue({ status: 'found', fix: { lat: 23.17, lng: 79.95, accuracyMetres: 8 } });
  await app.openForm();

  await completeInspection();

  expect(app.server.listRequests(FINDINGS_LINE)[0].body).toMatchObject({ lat: 23.13, lng: 79.8 });
});

it('sends both texts of each item and the position', async () => {
  const app = await prepareInspector();
  await app.openForm();
  await pressControl('radio', 'Fail');

  await completeInspection();

  expect(app.server.listRequests(FINDINGS_LINE)[0].body).toMatchObject({
    checklist: [{ item: 'Fenced', hindiItem: 'बाड़ लगी है', result: 'fail' }],
    lat: 23.28,
    lng: 79.69,
    accuracyMetres: 8,
  });
});

it('completes without a position when location is denied', async () => {
  const app = await prepareInspector();
  app.device.location.getFix.mockResolvedValue({ status: 'denied' });
  await app.openForm();
  await pressControl('radio', 'Pass');

  await completeInspection();

  expect(app.server.listRequests(FINDINGS_LINE)[0].body).not.toHaveProperty('lat');
});

it('keeps the answers when the server refuses', async () => {
  const app = await prepareInspector();
  app.server.respond(FINDINGS_LINE, createProblem(403, 'FORBIDDEN'));
  await app.openForm();
  await pressControl('radio', 'Pass');

  await completeInspection();

  expect(screen.getByText('You do not have access')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Pass' })).toBeChecked();
});

it.each([
  [{ inspectorId: 'anjali' }, 'You do not have access'],
  [{ status: 'Completed' }, 'This inspection is complete'],
])('shows no form for %j', async (fields, expectedText) => {
  const app = await prepareInspector(fields);

  await app.openForm();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
