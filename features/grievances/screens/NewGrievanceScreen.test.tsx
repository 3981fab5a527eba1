import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform, ScrollView, View } from 'react-native';
import { createProblem, NO_RESPONSE } from '@/testing/fakeServer';
import { GRIEVANCE } from '@/testing/grievances';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function openFilledForm(profileFields = {}) {
  const app = await prepareApp(profileFields);
  await app.openScreen('/grievances/new');
  if (Platform.OS === 'ios') await pressButton('Category');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'pay');
  if (Platform.OS === 'ios') await pressButton('Done');
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Allowance');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Not credited for November');
  await advanceScreenTime();
  return app;
}

it('shows a length error at its field and sends nothing', async () => {
  const { server } = await openFilledForm();
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Leak');

  await pressButton('Submit grievance');

  expect(screen.getByText('Enter at least 5 characters')).toBeOnTheScreen();
  expect(server.listRequests('POST /grievances')).toEqual([]);
});

it('scrolls to a category that was not chosen', async () => {
  await (await prepareApp()).openScreen('/grievances/new');
  jest.mocked(View.prototype.measureLayout).mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 100));

  await pressButton('Submit grievance');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 84 });
});

it('queues one item for a double tap', async () => {
  const { server } = await openFilledForm();
  server.respond('POST /grievances', () => new Promise(() => undefined));

  fireEvent.press(screen.getByRole('button', { name: 'Submit grievance' }));
  await pressButton('Submit grievance');

  expect(server.listRequests('POST /grievances')).toHaveLength(1);
});

it('empties a second open copy of a draft once that draft is submitted', async () => {
  const { server } = await openFilledForm();
  server.respond('POST /grievances', createProblem(500, 'INTERNAL_ERROR'));
  act(() => router.push('/grievances/new'));
  await advanceScreenTime();
  await pressButton('Submit grievance');

  act(() => router.back());
  await advanceScreenTime();

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('');
});

it('keeps the text and shows the reason when the server refuses', async () => {
  const { server } = await openFilledForm();
  server.respond('POST /grievances', createProblem(403, 'FORBIDDEN'));

  await pressButton('Submit grievance');

  expect(screen.getByText('You do not have access')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Allowance');
});

it('clears a refusal when the user edits the form', async () => {
  const { server } = await openFilledForm();
  server.respond('POST /grievances', createProblem(403, 'FORBIDDEN'));
  await pressButton('Submit grievance');

  fireEvent.changeText(screen.getByLabelText('Subject'), 'Field allowance');
  await advanceScreenTime();

  expect(screen.queryByText('You do not have access')).toBeNull();
});

describe('a delivered grievance in a list that cannot be fetched', () => {
  beforeEach(async () => {
    const { server } = await openFilledForm();
    server.respond('POST /grievances', { body: GRIEVANCE });
    server.respond('GET /grievances', NO_RESPONSE);
    await pressButton('Submit grievance');
    act(() => router.push('/grievances'));
    await advanceScreenTime();
    await advanceScreenTime();
  });

  it('shows as sent', () => {
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('does not pass for the whole list', () => {
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

it('lets the user continue when the camera is denied', async () => {
  const { server, device } = await openFilledForm();
  server.respond('POST /grievances', () => new Promise(() => undefined));
  device.photos.pickPhotos.mockResolvedValue('denied');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  expect(screen.getByText(/You can continue without photos/)).toBeOnTheScreen();

  await pressButton('Submit grievance');

  expect(server.listRequests('POST /grievances')).toHaveLength(1);
});

it.each([true, false])('offers the confidential option: %s', async (isOffered) => {
  await openFilledForm({ canRaiseConfidentialGrievance: isOffered });

  expect(screen.queryByRole('switch') !== null).toBe(isOffered);
});
