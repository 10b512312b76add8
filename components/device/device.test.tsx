import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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
import { phone, resetPhone } from './testing/phone';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
// The libraries' own code runs, over stand-ins for their native halves.
jest.mock('expo-notifications', () =>
  jest.requireActual('expo-notifications/build/NotificationPermissions'),
);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => jest.requireActual('./testing/phone').notificationsModule,
);
jest.mock(
  'expo-tracking-transparency/build/ExpoTrackingTransparency',
  () => jest.requireActual('./testing/phone').trackingModule,
);

const flip = (name) => act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', true));
const pointsToSettings = () => screen.queryAllByText('시스템 설정에서 켜 주세요').length === 2;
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
  resetPhone();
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
  phone.answers.push('allow');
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
  phone.answers.push('allow');
  await openSettings();
  fireEvent(screen.getByLabelText('마이팀 소식'), 'valueChange', true);
  await screen.findByText(/서버에 연결할 수 없어요/);
  expect(usePushSettings.getState().optIn.myTeamNews).toBe(false);
  expect(screen.queryByRole('button', { name: /테스트/ })).toBeNull();
});

test('once the system will not ask again, the switches point to its settings, until it is granted there', async () => {
  Linking.openSettings = jest.fn();
  const register = jest.fn();
  answerApi({ 'PUT /devices': register });
  await openSettings();
  // iOS asks once. Android 13 asks until the second refusal, and a prompt swiped away is none.
  for (const answer of Platform.OS === 'ios' ? ['refuse'] : ['dismiss', 'refuse', 'refuse']) {
    expect(pointsToSettings()).toBe(false);
    phone.answers.push(answer);
    await flip('경기 시작');
  }
  expect([pointsToSettings(), register.mock.calls]).toEqual([true, []]);
  fireEvent.press(screen.getByRole('button', { name: '시스템 설정 열기' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.notifications = 'granted';
  await moveApp('active');
  expect(pointsToSettings()).toBe(false);
});

test('notifications switched off in the system settings show nothing, and the switches say so', async () => {
  answerApi({ 'PUT /devices': jest.fn() });
  phone.answers.push('allow');
  await openSettings();
  await flip('경기 시작');
  phone.notifications = 'switched off';
  await moveApp('active');
  await act(async () => fireTestMessage('matchStart'));
  expect([pointsToSettings(), notifee.displayNotification.mock.calls]).toEqual([true, []]);
});

test('a prompt that fails or is never answered changes nothing, and a failed display becomes a toast', async () => {
  const register = jest.fn();
  answerApi({ 'PUT /devices': register });
  await openSettings();
  phone.answers.push('fail', 'never');
  await flip('경기 시작');
  await flip('경기 시작');
  expect([usePushSettings.getState().optIn.matchStart, register.mock.calls]).toEqual([false, []]);

  phone.answers.push('allow');
  await flip('경기 시작');
  notifee.displayNotification.mockRejectedValueOnce(new Error('No channel'));
  await act(async () => fireTestMessage('matchStart'));
  expect(screen.getByText('테스트 알림')).toBeVisible();
});

const timesAsked = () => phone.trackingRequests + screen.queryAllByText('허용 안 함').length;

/** Starts the app, answers whichever prompt comes, and gives how often it asked. */
async function startAndAnswer(answer) {
  phone.trackingRequests = 0;
  phone.answers = [answer];
  const app = renderInApp(<DeviceServices />);
  await settle();
  const asked = timesAsked();
  const ownButton = screen.queryByText({ allow: '허용', refuse: '허용 안 함' }[answer] ?? 'none');
  if (ownButton) fireEvent.press(ownButton);
  app.unmount();
  return asked;
}

test.each(['allow', 'refuse'])(
  'tracking is asked once, at the second start, and reads no identifier: %s',
  async (answer) => {
    const asked = [];
    for (let starts = 0; starts < 3; starts += 1) asked.push(await startAndAnswer(answer));
    expect([asked, useTracking.getState().allowed]).toEqual([[0, 1, 0], answer === 'allow']);
    expect(phone.identifierReads).toBe(0);
  },
);

test('a tracking prompt that was not shown, failed or got no answer is put again', async () => {
  useTracking.setState({ openedBefore: true });
  for (const answer of ['dismiss', 'fail', 'never']) {
    expect([await startAndAnswer(answer), useTracking.getState().allowed]).toEqual([1, null]);
  }
  // "Allow Apps to Request to Track" is off, so iOS refuses without a prompt. Android has no such switch.
  phone.tracking = 'denied';
  await startAndAnswer('allow');
  expect(useTracking.getState().allowed).toBe(Platform.OS === 'android');
});

test('half an hour away ends the first session, and a minute does not', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  phone.answers.push('refuse');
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
