import NetInfo from '@react-native-community/netinfo';
import { keepConnected } from './connection';
import { live } from './live';

jest.mock('./live', () => ({
  live: {
    ...{ start: jest.fn(), stop: jest.fn(), listen: () => jest.fn() },
    status: { get: () => 'open', subscribe: () => jest.fn() },
  },
}));

const wifi = (ipAddress, strength) => ({ type: 'wifi', details: { ipAddress, strength } });
const cell = (cellularGeneration) => ({ type: 'cellular', details: { cellularGeneration } });

test.each([
  [wifi('10.0.0.2', 90), cell('5g'), 1],
  [wifi('10.0.0.2', 90), wifi('192.168.0.7', 90), 1],
  [wifi('10.0.0.2', 90), wifi('10.0.0.2', 40), 0],
  [cell('5g'), cell('4g'), 0],
])('from %j to %j the socket is replaced %d times', (before, after, times) => {
  jest.clearAllMocks();
  const stop = keepConnected();
  const [[report]] = NetInfo.addEventListener.mock.calls;
  report({ isConnected: true, ...before });
  report({ isConnected: true, ...after });
  expect(live.stop).toHaveBeenCalledTimes(times);
  expect(live.start).toHaveBeenCalledTimes(2);
  stop();
});
