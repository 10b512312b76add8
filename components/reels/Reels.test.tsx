import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Dimensions } from 'react-native';
import PagerView from 'react-native-pager-view';
import { liveMatch } from '@/components/testing/matches';
import { aNewsItem, ARSENAL } from '@/components/testing/news';
import { answerApi, renderInApp } from '@/components/testing/render';
import { router } from '@/components/testing/router';
import { useSavedContent } from '@/hooks/stores/savedContent';
import { useSeenStories } from '@/hooks/stores/seenStories';
import { useSession } from '@/hooks/stores/session';
import { Reels } from './Reels';
import { aReelIssue } from './testing';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/reel.png' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

/** `소식 1번` is the newest. */
const numbered = (count: number, from = 1, hoursApart = 0) =>
  Array.from({ length: count }, (_, at) => {
    const postedAt = new Date(
      Date.now() - (from + at) * (hoursApart * 3_600_000 + 60_000),
    ).toISOString();
    return aNewsItem({
      id: `n${from + at}`,
      titleKo: `소식 ${from + at}번`,
      postedAt,
      position: postedAt,
    });
  });

const pager = () => screen.UNSAFE_getByType(PagerView);
const flickTo = (position: number) =>
  act(async () => pager().props.onPageSelected({ nativeEvent: { position } }));
const drawn = () => screen.queryAllByTestId('reel', { includeHiddenElements: true });

async function openReels(replies, layout = { width: 390, height: 780 }) {
  answerApi(replies);
  renderInApp(<Reels focused />);
  fireEvent(screen.getByTestId('reels-screen'), 'layout', { nativeEvent: { layout } });
  await screen.findByTestId('reels');
}

const pageOf = (items, nextCursor = null) => ({
  items: items.map((item) => aReelIssue([item])),
  nextCursor,
});
const only = (items) => ({ 'GET /reels': pageOf(items) });

const setTextScale = (fontScale: number) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

beforeEach(() => {
  setTextScale(1);
  useSeenStories.setState({ developments: [] });
  useSavedContent.setState({ items: [] });
  useSession.setState({ token: null, profile: null });
});

test('draws the card and two either side, and lets a screen reader meet only the card', async () => {
  await openReels(only(numbered(12)));
  expect(pager().props.orientation).toBe('vertical');
  await flickTo(7);
  expect(drawn()).toHaveLength(5);
  expect(screen.getAllByRole('heading')).toHaveLength(1);
  expect(screen.getByRole('heading')).toHaveAccessibleName('소식 7번');
  expect(screen.getByText('5개 남음')).toBeVisible();
  expect(screen.getByText('마라 퀼')).toBeVisible();
  expect(screen.getByRole('link', { name: /원문/ })).toBeVisible();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('소식 7번'),
  );
});

test('with 200% text the poster, time and link stay, and a long summary is cut at a line', async () => {
  setTextScale(2);
  const summaryKo = '첼시가 홍길동 영입에 합의했다. '.repeat(7).trim();
  await openReels(only([aNewsItem({ titleKo: '첼시, 홍길동 영입 합의… '.repeat(2), summaryKo })]), {
    width: 320,
    height: 512,
  });
  expect(screen.getByRole('link')).toHaveTextContent(/마라 퀼.*12분 전.*원문/);
  expect(screen.getByText(summaryKo).props.numberOfLines).toBeGreaterThan(0);
  expect(screen.getByRole('button', { name: '자세히' })).toBeVisible();
});

test('only cards that were on the screen count as seen', async () => {
  await openReels(only(numbered(4)));
  await flickTo(1);
  expect(useSeenStories.getState().developments).toEqual(['development-n2', 'development-n1']);
});

test('next and previous turn the native pager', async () => {
  await openReels(only(numbered(3)));
  const setPage = jest.spyOn(pager().instance, 'setPage').mockImplementation();
  expect(screen.getByRole('button', { name: '이전 소식' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: '다음 소식' }));
  await flickTo(1);
  fireEvent.press(screen.getByRole('button', { name: '이전 소식' }));
  expect(setPage.mock.calls).toEqual([[1], [0]]);
});

test('older news comes by choice, and a page that loads late takes the place of the spinner', async () => {
  let deliver;
  await openReels({
    'GET /reels': ({ cursor }) =>
      cursor ? new Promise((resolve) => (deliver = resolve)) : pageOf(numbered(2, 1, 30), 'next'),
  });
  const setPage = jest.spyOn(pager().instance, 'setPage').mockImplementation();
  await flickTo(1);
  fireEvent.press(screen.getByRole('button', { name: '지난 소식 계속 보기' }));
  await waitFor(() => expect(setPage).toHaveBeenCalledWith(2));
  await flickTo(3);
  expect(screen.getByLabelText('불러오는 중')).toBeVisible();

  await act(async () => deliver(pageOf(numbered(2, 3, 30))));
  expect(await screen.findByRole('heading')).toHaveAccessibleName('소식 3번');
  await flickTo(5);
  expect(screen.getByText('소식을 끝까지 봤어요')).toBeVisible();
});

test('a double tap likes, and another does not take it back', async () => {
  const profile = { userId: 'u1', nickname: '팬', teamId: null, status: 'active' };
  useSession.setState({ token: 't', profile });
  const sent = jest.fn(() => ({ reactionCounts: { like: 1, fire: 0, doubt: 0 } }));
  await openReels({ ...only(numbered(1)), 'POST /reactions': sent });
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const tap = () => act(async () => fireEvent.press(screen.getByTestId('reel-face')));
  await tap();
  expect(sent).not.toHaveBeenCalled();
  for (let more = 0; more < 3; more++) await tap();
  now.mockRestore();
  expect(sent.mock.calls).toEqual([[{ newsItemId: 'n1', kind: 'like', active: true }]]);
});

test('without the server, the saved feed gives each story once', async () => {
  const [newer, older, other] = numbered(3);
  const story = { clusterId: 'story' };
  useSavedContent.setState({ items: [{ ...newer, ...story }, { ...older, ...story }, other] });
  await openReels({});
  expect(screen.getByText('1 / 2')).toBeVisible();
  await flickTo(1);
  expect(screen.getByRole('heading')).toHaveAccessibleName('소식 3번');
});

test("a member's catch-up opens with the team's match, and ends with what waits", async () => {
  const profile = { userId: 'u1', nickname: '팬', teamId: 'arsenal', status: 'active' };
  useSession.setState({ token: 't', profile });
  await openReels({
    ...only(numbered(1)),
    'GET /teams': { items: [ARSENAL] },
    'GET /matches': { items: [liveMatch({ status: 'finished' })] },
    'GET /news/waiting': { items: [], total: 4 },
  });
  expect(screen.getByRole('heading')).toHaveAccessibleName('새 소식 1개');
  expect(screen.getByRole('button', { name: /지난 경기/ })).toHaveTextContent(/아스날1 : 0첼시/);
  await flickTo(1);
  await flickTo(2);
  expect(screen.getByRole('heading')).toHaveTextContent('번역된 소식은 모두 봤어요');
  fireEvent.press(await screen.findByRole('button', { name: /번역 대기 4건/ }));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/waiting', params: {} });
});

test('a sideways swipe shows the earlier steps, and each opens its item', async () => {
  const [now, before] = numbered(2);
  await openReels({ 'GET /reels': { items: [aReelIssue([now], [before])], nextCursor: null } });
  expect(screen.getByRole('button', { name: /이전 단계/ })).toHaveTextContent(/소식 2번/);
  fireEvent.scroll(screen.getByTestId('sideways'), { nativeEvent: { contentOffset: { x: 390 } } });
  fireEvent.press(within(screen.getByTestId('steps')).getByText('소식 2번'));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/news/[id]', params: { id: 'n2' } });
});

test('the shared picture names the original, and goes to the share sheet as a file', async () => {
  await openReels(only(numbered(1)));
  fireEvent.press(screen.getByRole('button', { name: '공유' }));
  const picture = await screen.findByTestId('share-picture');
  expect(picture).toHaveTextContent(/마라 퀼 · 터치라인 포스트.*touchline\.example\/news\/1/);
  expect(picture).not.toHaveTextContent(/분 전/);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: '이미지로 공유' })));
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/reel.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
