import { fireEvent, screen } from '@testing-library/react-native';
import * as homeHeaderModule from '@/features/home/HomeHeader';
import { advanceScreenTime, prepareApp } from '@/testing/renderApp';

async function openFailingHome() {
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const failingHeader = jest.spyOn(homeHeaderModule, 'HomeHeader').mockImplementation(() => {
    throw new Error('HomeHeader failed to render');
  });
  await (await prepareApp()).openScreen();
  return failingHeader;
}

afterEach(() => jest.restoreAllMocks());

it('replaces a screen that throws with the recovery screen', async () => {
  await openFailingHome();

  expect(screen.getByText('Your drafts and unsent items are safe on this phone.')).toBeOnTheScreen();
});

it('returns to Home, still signed in, on retry', async () => {
  const failingHeader = await openFailingHome();
  failingHeader.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceScreenTime();

  expect(screen.getByRole('heading', { name: /, Rohit$/ })).toBeOnTheScreen();
});
