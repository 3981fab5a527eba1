import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BottomSheet } from '../layout/BottomSheet';
import { showToast, ToastHost } from './toast';

function Root({ isSheetOpen }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
      {isSheetOpen && <BottomSheet title="Assign" onClose={() => undefined} />}
    </SafeAreaInsetsContext>
  );
}

function showToastInSheet() {
  render(<Root isSheetOpen={false} />);
  screen.rerender(<Root isSheetOpen />);
  act(() => showToast({ message: 'Saved' }));
}

it('shows a toast in front of an open sheet', () => {
  showToastInSheet();

  const modal = within(screen.UNSAFE_getByType(Modal));

  expect(modal.getByText('Saved', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('keeps a toast when the sheet closes', () => {
  showToastInSheet();

  screen.rerender(<Root isSheetOpen={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('does not repeat an expired toast when the sheet closes', () => {
  showToastInSheet();
  act(() => jest.advanceTimersByTime(5000));

  screen.rerender(<Root isSheetOpen={false} />);

  expect(screen.queryByText('Saved')).toBeNull();
});
