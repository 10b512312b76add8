import { act, fireEvent, screen } from '@testing-library/react-native';
import { CardCounts } from '@/components/news/CardCounts';
import { aNewsItem } from '@/components/testing/news';
import { answerApi, renderInApp } from '@/components/testing/render';
import { noteCounts, setCommentCount } from '@/hooks/stores/counts';
import { useSession } from '@/hooks/stores/session';
import { useToast } from '@/hooks/stores/toast';
import { ApiError } from '@/lib/api/client';
import { online } from '@/lib/connection';
import { shortCount } from '@/lib/shortCount';
import { ReactionBar } from './ReactionBar';

const counts = (like: number) => ({ like, fire: 0, doubt: 0 });
const signIn = (userId: string) =>
  useSession.setState({
    token: 't',
    profile: { userId, nickname: '팬', teamId: null, status: 'active' },
  });
const like = (count: number, selected: boolean) =>
  screen.getByRole('button', { name: `좋아요 ${count}`, selected });

let items = 0;

/** The bar beside a feed card's counts. Each request waits in `sent` until the test answers it. */
async function showBar(own = []) {
  const item = aNewsItem({ id: `item-${++items}`, reactionCounts: counts(5), commentCount: 2 });
  const sent = [];
  answerApi({
    'GET /reactions': { items: own.map((kind) => ({ newsItemId: item.id, kind })) },
    'POST /reactions': ({ active }) =>
      new Promise((resolve, reject) => {
        const answer = (total) => act(async () => resolve({ reactionCounts: counts(total) }));
        sent.push({
          active,
          answer,
          refuse: (code) => act(async () => reject(new ApiError(code))),
        });
      }),
  });
  renderInApp(
    <>
      <ReactionBar item={item} onComments={() => undefined} />
      <CardCounts item={item} />
    </>,
  );
  await act(async () => undefined);
  return { item, sent };
}

beforeEach(() => {
  jest.useFakeTimers();
  online.set(true);
  signIn('u1');
});
afterEach(() => jest.useRealTimers());

test('a tap shows at once, on the feed card too, and then takes the count from the server', async () => {
  const { sent } = await showBar();
  fireEvent.press(like(5, false));
  expect(like(6, true)).toBeVisible();
  expect(screen.getByLabelText('반응 6개')).toBeVisible();
  await sent[0].answer(9);
  expect(like(9, true)).toBeVisible();
});

test('a refusal takes the reaction back and says why', async () => {
  const { sent } = await showBar();
  fireEvent.press(like(5, false));
  await sent[0].refuse('rate_limited');
  expect(like(5, false)).toBeVisible();
  expect(useToast.getState().message).toMatch(/^반응을 저장하지 못했어요\. ./);
});

test.each([
  [5, [true], 6],
  [6, [true, false], 5],
])('%i rapid taps become the requests %j', async (taps, requests, total) => {
  const { sent } = await showBar();
  for (let tap = 0; tap < taps; tap++) fireEvent.press(screen.getByLabelText(/^좋아요/));
  await sent[0].answer(6);
  await sent[1]?.answer(5);
  expect(sent.map(({ active }) => active)).toEqual(requests);
  expect(like(total, total === 6)).toBeVisible();
});

test('an earlier reaction is shown, and is gone after signing out, late replies and all', async () => {
  const { sent } = await showBar(['like']);
  expect(like(5, true)).toBeVisible();
  fireEvent.press(screen.getByLabelText('대박 0개'));
  act(() => void useSession.setState({ token: null, profile: null }));
  await sent[0].answer(5);
  expect(screen.queryAllByRole('button', { selected: true }).length).toBe(0);
});

test('a list that was on its way does not undo a count, and a later one replaces it', async () => {
  const { item } = await showBar();
  act(() => setCommentCount(item.id, 3));
  act(() => noteCounts([item]));
  expect(screen.getByRole('button', { name: '댓글 3' })).toBeVisible();
  act(() => jest.advanceTimersByTime(4000));
  act(() => noteCounts([{ ...item, commentCount: 8 }]));
  expect(screen.getByRole('button', { name: '댓글 8' })).toBeVisible();
});

test('each button is named in writing, and none works offline', async () => {
  await showBar();
  expect(screen.getByText('좋아요 5')).toBeVisible();
  expect(screen.getByText('글쎄요')).toBeVisible();
  act(() => online.set(false));
  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(4);
});

test('large counts are shortened and never rounded up', () => {
  expect([999, 1000, 9999, 34_560, 567_000].map(shortCount).join(' ')).toBe(
    '999 1천 9.9천 3.4만 56만',
  );
});
