import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it("probes the app's own server, and rejects an answer from anything else", async () => {
  createNetworkMonitor('https://kshetra.test');
  const [{ reachabilityUrl, useNativeReachability, reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect([reachabilityUrl, useNativeReachability]).toEqual(['https://kshetra.test/health', false]);
  expect(await reachabilityTest({ status: 200, headers: new Headers() })).toBe(false);
});

it.each([
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('maps connected %s and reachable %s to online %s', (isConnected, isInternetReachable, expected) => {
  const listener = jest.fn();
  createNetworkMonitor('https://kshetra.test').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenCalledWith(expected);
});
