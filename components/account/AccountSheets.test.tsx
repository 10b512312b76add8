import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { aProfile, startAs } from '@/components/testing/members';
import { answerApi, renderInApp } from '@/components/testing/render';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/stores/session';
import { useSignInGate } from '@/hooks/stores/signInGate';
import { useMemberAction } from '@/hooks/useMemberAction';
import { useSessionRestored } from '@/hooks/useSessionUpkeep';
import * as client from '@/lib/api/client';
import { live } from '@/lib/live';
import { AccountSheets } from './AccountSheets';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => undefined),
  deleteItemAsync: jest.fn(async () => undefined),
}));
jest.mock('@/lib/live', () => ({ live: { setToken: jest.fn(), listen: () => () => undefined } }));

const offer = (provider, fields) => ({ provider, onPhones: false, inBrowsers: false, ...fields });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function Voter({ onVote }) {
  const vote = useMemberAction(onVote);
  return (
    <>
      <Button label="투표" onPress={() => vote('첫째')} />
      <AccountSheets />
    </>
  );
}

function serve(first, offers = [offer('kakao', { sample: true })]) {
  let profile = first;
  answerApi({
    'GET /auth/providers': { items: offers },
    'POST /auth/social': { token: 'secret-token', profile },
    'GET /me': () => profile,
    'PUT /me': (change) => (profile = { ...profile, ...change }),
    'GET /nickname/check': { available: true, code: null },
    'GET /blocks': { items: [] },
  });
}

beforeEach(() => startAs(null));

test("a guest's action resumes once, after onboarding, when the sheet has gone", async () => {
  serve(aProfile({ nickname: null, teamId: null }));
  const onVote = jest.fn(() => useSignInGate.getState().open);
  renderInApp(<Voter onVote={onVote} />);
  await press('투표');
  await press('카카오로 계속하기');
  fireEvent.changeText(await screen.findByLabelText('닉네임'), '새벽축구');
  await screen.findByText('사용할 수 있는 닉네임이에요.');
  expect(onVote).not.toHaveBeenCalled();

  await press('시작하기');
  await waitFor(() => expect(onVote.mock.calls).toEqual([['첫째']]));
  expect(onVote).toHaveReturnedWith(false);
  expect(screen.queryByLabelText('닉네임')).toBeNull();
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session-token', 'secret-token');
  expect(live.setToken).toHaveBeenLastCalledWith('secret-token');
  expect(await AsyncStorage.getItem('session')).not.toContain('secret-token');
});

test('a guest who closes the sheet drops the action', async () => {
  serve(aProfile());
  const onVote = jest.fn();
  renderInApp(<Voter onVote={onVote} />);
  await press('투표');
  await screen.findByText(/샘플 모드/);
  await press('닫기');
  expect(useSignInGate.getState()).toEqual({ open: false, waiting: null });
  expect(onVote).not.toHaveBeenCalled();
});

test('a provider whose keys this build lacks is not offered', async () => {
  serve(aProfile(), [offer('kakao', { onPhones: true, sample: false })]);
  renderInApp(<Voter onVote={jest.fn()} />);
  await press('투표');
  await screen.findByText('지금은 로그인할 수 없어요');
  expect(screen.queryByRole('button', { name: /계속하기/ })).toBeNull();
});

test('a saved profile without its token is a guest', async () => {
  startAs(aProfile());
  const { result } = renderHook(useSessionRestored);
  await waitFor(() => expect(result.current).toBe(true));
  expect(useSession.getState().profile).toBeNull();
});

test('a 401 clears the session and opens the sheet, unless it is about an earlier token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce('saved-token');
  const wiring = jest.spyOn(client, 'setCredentials');
  const { result } = renderHook(useSessionRestored);
  await waitFor(() => expect(result.current).toBe(true));
  const [{ token, onUnauthorized }] = wiring.mock.lastCall;

  act(() => onUnauthorized('earlier-token'));
  expect([token(), useSignInGate.getState().open]).toEqual(['saved-token', false]);
  act(() => onUnauthorized('saved-token'));
  expect([token(), useSignInGate.getState().open]).toEqual([null, true]);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session-token');
});
