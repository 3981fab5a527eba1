import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/i18n';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();

function createPicker(props = {}) {
  return <NativeDatePicker label="From" date="2027-01-10" onSelect={onSelect} onDismiss={onDismiss} {...props} />;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('opens the dialog once', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("passes the range in the phone's time zone", () => {
    render(createPicker({ minDate: '2027-01-05', maxDate: '2027-01-20' }));

    expect(getDialog()).toMatchObject({ minimumDate: new Date(2027, 0, 5), maximumDate: new Date(2027, 0, 20) });
  });

  it('yields the chosen date', () => {
    render(createPicker());

    getDialog().onChange({ type: 'set' }, new Date(2027, 0, 12));

    expect(onSelect.mock.calls).toEqual([['2027-01-12']]);
  });

  it('ignores the date that accompanies a dismissal', () => {
    render(createPicker());

    getDialog().onChange({ type: 'dismissed' }, new Date(2027, 0, 10));

    expect([onSelect.mock.calls.length, onDismiss.mock.calls.length]).toEqual([0, 1]);
  });

  it('closes when the dialog cannot open', () => {
    render(createPicker());

    getDialog().onError(new Error('No activity.'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  it('yields the chosen date on Done', () => {
    render(createPicker());
    fireEvent(screen.getByLabelText('From'), 'change', { type: 'set' }, new Date(2027, 0, 12));

    fireEvent.press(screen.getByText('Done'));

    expect(onSelect.mock.calls).toEqual([['2027-01-12']]);
  });

  it.each([
    [{ minDate: '2027-01-15' }, '2027-01-15'],
    [{ maxDate: '2027-01-05' }, '2027-01-05'],
  ])('yields the date that the calendar shows when the initial date is outside %j', (range, expectedDate) => {
    render(createPicker(range));

    fireEvent.press(screen.getByText('Done'));

    expect(onSelect.mock.calls).toEqual([[expectedDate]]);
  });
}
