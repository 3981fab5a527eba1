import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { createProblem } from '@/testing/fakeServer';
import { GRIEVANCE } from '@/testing/grievances';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

async function openGrievance(fields = {}) {
  const app = await prepareApp();
  app.server.respond('GET /grievances/g1', { body: { ...GRIEVANCE, ...fields } });
  await app.openScreen('/grievances/g1');
  return app;
}

async function navigate(changeRoute: () => void) {
  act(changeRoute);
  await advanceScreenTime();
}

async function typeComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
  await advanceScreenTime();
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceScreenTime();
}

async function sendRefusedComment(server, problem = createProblem(403, 'FORBIDDEN')) {
  server.respond('POST /grievances/g1/comments', async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return problem;
  });
  await typeComment('Refused comment');
  await pressButton('Send');
}

it('shows why a comment was refused', async () => {
  const { server } = await openGrievance();

  await sendRefusedComment(server);

  expect(screen.getByText('You do not have access')).toBeOnTheScreen();
});

it('offers no edit for a comment on a grievance that was closed meanwhile', async () => {
  const { server } = await openGrievance();
  await sendRefusedComment(server, createProblem(409, 'INVALID_STATE'));

  await pressButton('See unsent items');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('scrolls to a comment that was just sent', async () => {
  const { server } = await openGrievance();
  server.respond('POST /grievances/g1/comments', () => new Promise(() => undefined));
  jest.mocked(View.prototype.measureLayout).mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 500));
  await typeComment('Any news?');

  await pressButton('Send');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 484 });
});

it('sends one assignment for two taps on a slow connection', async () => {
  const { server } = await openGrievance({ allowedActions: ['comment', 'assign'] });
  server.respond('GET /grievances/g1/assignees', { body: { items: [{ id: 'anjali', fullName: 'Anjali Verma' }] } });
  server.respond('POST /grievances/g1/assign', () => new Promise(() => undefined));
  await pressButton('Assign');

  await pressButton(/Anjali Verma/);
  await pressButton(/Anjali Verma/);

  expect(server.listRequests('POST /grievances/g1/assign')).toHaveLength(1);
});

it('returns to the unsent draft after a refused comment is corrected', async () => {
  const { server } = await openGrievance();
  await sendRefusedComment(server);
  await typeComment('Unsent draft');
  await pressButton('See unsent items');
  await pressButton('Edit');
  server.respond('POST /grievances/g1/comments', () => new Promise(() => undefined));

  await pressButton('Send');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Unsent draft');
});

it('shows what was typed on a second copy of the screen', async () => {
  await openGrievance();
  await typeComment('First part');
  await navigate(() => router.push('/grievances/g1'));
  await typeComment('First part and second part');

  await navigate(() => router.back());

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('First part and second part');
});
