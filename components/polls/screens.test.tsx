import { fireEvent, screen } from '@testing-library/react-native';
import PollsTab from '@/app/(tabs)/polls';
import PollPage from '@/app/poll/[id]';
import { answerApi, renderInApp } from '@/components/testing/render';
import { useSavedContent } from '@/hooks/stores/savedContent';
import { useSession } from '@/hooks/stores/session';

const hoursOn = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const list = (...items) => ({ items, nextCursor: null });

const poll = {
  id: 'poll-1',
  question: '올 시즌 우승 팀은?',
  options: [
    { id: 'a', label: '아스날', votes: 3 },
    { id: 'b', label: '리버풀', votes: 1 },
  ],
  opensAt: hoursOn(-1),
  closesAt: hoursOn(1),
  status: 'open',
  myOptionId: null,
};

function signIn() {
  const profile = { userId: 'u', nickname: '축구팬', teamId: 'arsenal', status: 'active' };
  useSession.setState({ token: 'token', profile });
}

beforeEach(() => {
  useSession.setState(useSession.getInitialState());
  useSavedContent.setState(useSavedContent.getInitialState());
});

test('a guest sees the results and a way to vote', async () => {
  answerApi({ 'GET /polls': list(poll) });
  renderInApp(<PollsTab />);
  expect(await screen.findByLabelText('아스날 75%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '로그인하고 투표하기' })).toBeEnabled();
});

test('a member chooses, votes, and sees their choice among the results', async () => {
  signIn();
  let current = poll;
  answerApi({
    'GET /polls': () => list(current),
    'POST /polls/poll-1/vote': ({ optionId }) => (current = { ...poll, myOptionId: optionId }),
  });
  renderInApp(<PollsTab />);
  fireEvent.press(await screen.findByRole('radio', { name: '리버풀' }));
  fireEvent.press(screen.getByRole('button', { name: '투표하기' }));
  expect(await screen.findByLabelText('리버풀 25% · 내 선택')).toBeOnTheScreen();
});

test('a saved poll whose time has run out is closed', async () => {
  signIn();
  useSavedContent.setState({ poll: { ...poll, closesAt: hoursOn(-0.5) } });
  answerApi({});
  renderInApp(<PollPage />, { id: poll.id });
  expect(await screen.findByText(/저장된 내용/)).toBeOnTheScreen();
  expect(screen.getByText('마감된 투표예요.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
