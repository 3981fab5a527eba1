import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardFrame } from './KeyboardFrame';

function renderFrame() {
  render(<KeyboardFrame testID="frame" bottomInset={20} />);
  fireEvent(screen.getByTestId('frame'), 'layout', { nativeEvent: { layout: { height: 800 } } });
}

function emitKeyboardEvent(name, screenY) {
  act(() => DeviceEventEmitter.emit(name, { duration: 0, endCoordinates: { screenY } }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide', 800));

it('lifts its content above the keyboard, less the bottom inset', () => {
  renderFrame();

  emitKeyboardEvent('keyboardDidShow', 500);

  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 280 });
});

it('leaves no gap when Android reports the closed keyboard at the height between the system bars', () => {
  renderFrame();
  emitKeyboardEvent('keyboardDidShow', 500);

  emitKeyboardEvent('keyboardDidHide', 750);

  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 0 });
});

it('avoids a keyboard that was open before it mounted', () => {
  renderFrame();
  emitKeyboardEvent('keyboardDidShow', 500);
  screen.unmount();

  renderFrame();

  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 280 });
});
