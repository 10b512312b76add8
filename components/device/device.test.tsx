import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { getAdvertisingId, requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { AppState, Linking, Platform } from 'react-native';
import { answerApi, renderInApp } from '@/components/testing/render';
import { router } from '@/components/testing/router';
import { usePushSettings } from '@/hooks/stores/pushSettings';
import { useSession } from '@/hooks/stores/session';
import { useTracking } from '@/hooks/stores/tracking';
import { fireTestMessage } from '@/lib/push/localPush';
import { CrashScreen } from './CrashScreen';
import { DeviceServices } from './DeviceServices';
import { PushChoices } from './PushChoices';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-tracking-transparency', () => ({
  getAdvertisingId: jest.fn(),
  requestTrackingPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
}));

const permission = (state) => getPermissionsAsync.mockResolvedValue(state);
const settle = () => act(async () => undefined);
const moveApp = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, heed]) => heed(state)));

async function openSettings() {
  renderInApp(
    <>
      <DeviceServices />
      <PushChoices />
    </>,
  );
  await settle();
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn(() => ({ remove: () => undefined }));
  permission({ granted: false, canAskAgain: true });
  useTracking.setState({ openedBefore: false, allowed: null });
  usePushSettings.setState({ optIn: { myTeamNews: false, matchStart: false } });
  useSession.setState({
    token: 't',
    profile: { userId: 'me', nickname: '나', teamId: 'arsenal', status: 'active' },
  });
});

test('a switch asks the system, registers the device, and its messages show and open', async () => {
  const register = jest.fn();
  answerApi({ 'PUT /devices': register });
  requestPermissionsAsync.mockImplementation(async () => {
    permission({ granted: true });
    return { granted: true };
  });
  await openSettings();
  fireEvent(screen.getByLabelText('경기 시작'), 'valueChange', true);
  await waitFor(() => expect(screen.getByRole('button', { name: /테스트/ })).toBeEnabled());
  expect(register).toHaveBeenLastCalledWith({
    token: expect.stringMatching(/^local-/),
    platform: Platform.OS,
    optIn: { myTeamNews: false, matchStart: true },
  });

  fireTestMessage('myTeamNews');
  fireEvent.press(screen.getByRole('button', { name: /테스트/ }));
  await settle();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification).toMatchObject({
    title: '테스트 알림',
    android: { channelId: 'matchStart' },
  });
  notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });
  expect(router.navigate).toHaveBeenCalledWith('/settings/notifications');
});

test('a choice that the server did not get is undone, with the reason', async () => {
  answerApi({});
  permission({ granted: true });
  await openSettings();
  fireEvent(screen.getByLabelText('마이팀 소식'), 'valueChange', true);
  await screen.findByText(/서버에 연결할 수 없어요/);
  expect(usePushSettings.getState().optIn.myTeamNews).toBe(false);
  expect(screen.queryByRole('button', { name: /테스트/ })).toBeNull();
});

test('a denied permission points to the system settings, until it is granted there', async () => {
  Linking.openSettings = jest.fn();
  permission({ granted: false, canAskAgain: false });
  await openSettings();
  expect(screen.getAllByText('시스템 설정에서 켜 주세요')).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: '시스템 설정 열기' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  permission({ granted: true });
  await moveApp('active');
  expect(screen.queryByText('시스템 설정에서 켜 주세요')).toBeNull();
});

const timesAsked = () =>
  requestTrackingPermissionsAsync.mock.calls.length + screen.queryAllByText('허용 안 함').length;

test('tracking is asked at the second start, once, and a refusal reads no identifier', async () => {
  const start = async () => {
    requestTrackingPermissionsAsync.mockClear();
    const app = renderInApp(<DeviceServices />);
    await settle();
    return app;
  };
  const first = await start();
  expect(timesAsked()).toBe(0);
  first.unmount();

  const second = await start();
  expect(timesAsked()).toBe(1);
  if (Platform.OS === 'android') fireEvent.press(screen.getByText('허용 안 함'));
  expect(useTracking.getState().allowed).toBe(false);
  second.unmount();

  await start();
  expect(timesAsked()).toBe(0);
  expect(getAdvertisingId).not.toHaveBeenCalled();
});

test('half an hour away ends the first session, and a minute does not', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  renderInApp(<DeviceServices />);
  for (const [minutes, asked] of [
    [1, 0],
    [30, 1],
  ]) {
    await moveApp('background');
    now += minutes * 60_000;
    await moveApp('active');
    expect(timesAsked()).toBe(asked);
  }
});

test('a crashed screen offers another try, with no Firebase in the build', () => {
  const retry = jest.fn();
  renderInApp(<CrashScreen error={new Error('boom')} retry={retry} />);
  fireEvent.press(screen.getByRole('button', { name: '다시 시도' }));
  expect(retry).toHaveBeenCalled();
});
