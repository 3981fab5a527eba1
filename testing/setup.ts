import 'react-native-gesture-handler/jestSetup';
import { runCleanups } from './cleanup';

// Jest has no layout engine, and FlashList renders no row without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `kshetra://${path}` }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T04:30:00Z') });
});

afterEach(async () => {
  await runCleanups();
  jest.clearAllTimers();
});
