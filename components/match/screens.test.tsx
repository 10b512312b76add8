import { act, fireEvent, screen } from '@testing-library/react-native';
import LiveTab from '@/app/(tabs)/live';
import MatchPage from '@/app/match/[id]';
import { liveMatch } from '@/components/testing/matches';
import { answerApi, renderInApp } from '@/components/testing/render';
import { router } from '@/components/testing/router';
import { useSession } from '@/hooks/stores/session';
import { live } from '@/lib/live';

const list = (...items) => ({ items, nextCursor: null });
const said = (id, body, authorId = 'other') => ({
  ...{ id, matchId: 'm1', authorId, nickname: '이웃', teamId: null, body },
  sentAt: `2027-01-09T15:0${id}:00.000Z`,
});

const listeners = new Set();
const hear = (message) => act(async () => [...listeners].forEach((listener) => listener(message)));

beforeEach(() => {
  jest.spyOn(live, 'listen').mockImplementation((listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
  jest.spyOn(live, 'send').mockReturnValue(true);
  jest.spyOn(live, 'subscribe').mockReturnValue(() => undefined);
  live.status.set('open');
  useSession.setState({
    token: 't',
    profile: { userId: 'me', nickname: '나', teamId: 'arsenal', status: 'active' },
  });
});

async function openMatch(segment, match = liveMatch(), chat = () => list()) {
  answerApi({
    'GET /matches/m1': match,
    'GET /matches/m1/chat': chat,
    'GET /matches/m1/news': list(),
    'GET /comments': list(),
  });
  renderInApp(<MatchPage />, { id: 'm1' });
  fireEvent.press(await screen.findByRole('tab', { name: segment }));
  await screen.findByText(/두 팀 소식이 아직 없어요/);
}

test('the list follows the socket, and reads offline without it', async () => {
  answerApi({ 'GET /matches': list(liveMatch()) });
  renderInApp(<LiveTab />);
  await screen.findByText("LIVE 30'");
  await hear({ type: 'score', matchId: 'm1', minute: 31, updatedAt: '2027-01-09T15:31:00.000Z' });
  await screen.findByText("LIVE 31'");
  act(() => live.status.set('down'));
  fireEvent.press(screen.getByText('오프라인'));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/match/[id]', params: { id: 'm1' } });
});

test('the timeline, the pitch and the bars draw what the match holds', async () => {
  const keeper = { name: '올리 하트웰', shortName: '하트웰', number: 1, position: 'G' };
  const players = [{ ...keeper, grid: { row: 1, column: 1 } }];
  const change = { type: 'substitution', player: '핀 마로우', secondPlayer: '카이 토르발' };
  await openMatch(
    '스코어',
    liveMatch({
      events: [{ minute: 45, addedMinute: 2, side: 'home', ...change }],
      lineups: [{ side: 'away', formation: '4-4-2', players, substitutes: [] }],
      stats: [{ key: 'shots', home: 0, away: 0 }],
    }),
  );
  for (const text of ["45+2'", '카이 토르발', '교체 · 핀 마로우 아웃']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('tab', { name: '라인업' }));
  expect(screen.getByLabelText('첼시 포메이션 4-4-2')).toHaveTextContent(/하트웰/);
  fireEvent.press(screen.getByRole('tab', { name: '기록' }));
  expect(screen.getByLabelText('슈팅: 아스날 0, 첼시 0')).toBeOnTheScreen();
});

test('a reconnect reads the missed chat, with no message twice', async () => {
  let stored = [said('1', '하나', null)];
  await openMatch('채팅', liveMatch(), () => list(...stored));
  await screen.findByText('탈퇴한 사용자');
  await hear({ type: 'chat.message', ...said('2', '둘') });
  await screen.findByText('둘');

  stored = [said('3', '셋'), said('2', '둘'), ...stored];
  await hear({ type: 'subscribed', matchId: 'm1' });
  await hear({ type: 'chat.message', ...said('3', '셋') });
  await screen.findByText('셋');
  for (const body of ['하나', '둘', '셋']) expect(screen.getAllByText(body)).toHaveLength(1);
});

test('a refused message is explained, and the box closes with the socket', async () => {
  await openMatch('채팅');
  fireEvent.changeText(screen.getByLabelText('채팅 입력'), '골!');
  fireEvent.press(screen.getByRole('button', { name: '채팅 보내기' }));
  const [sent] = live.send.mock.lastCall;
  expect(sent).toMatchObject({ type: 'chat.send', matchId: 'm1', body: '골!' });
  await hear({ type: 'error', ref: sent.ref, code: 'chat_rate' });
  await screen.findByText('채팅은 3초에 한 번만 보낼 수 있어요.');
  act(() => live.status.set('down'));
  expect(screen.getByLabelText('채팅 입력')).toHaveProp('editable', false);
});
