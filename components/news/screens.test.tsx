import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { RefreshControl, Share } from 'react-native';
import FeedTab from '@/app/(tabs)/feed';
import HomeTab from '@/app/(tabs)/index';
import IssuePage from '@/app/clusters/[id]';
import AllIssuesPage from '@/app/issues';
import NewsPage from '@/app/news/[id]';
import WaitingPage from '@/app/waiting';
import { anIssue, aNewsItem, ARSENAL, CHELSEA } from '@/components/testing/news';
import { answerApi, renderInApp } from '@/components/testing/render';
import { router } from '@/components/testing/router';
import { useSavedContent } from '@/hooks/stores/savedContent';
import { ApiError } from '@/lib/api/client';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
  WebBrowserResultType: { LOCKED: 'locked' },
}));

const item = aNewsItem();
const list = (...items) => ({ items, nextCursor: null, mark: '1' });
const issueAt = (rank) => anIssue(item, { id: `issue-${rank}`, titleKo: `${rank}번째 이슈` });
const waiting = { ...item, id: 'item-9', originalTitle: 'Why Chelsea want Gildong Hong' };

function serve(replies) {
  answerApi({
    'GET /health': { status: 'ok', mode: 'sample' },
    'GET /teams': list(ARSENAL, CHELSEA),
    'GET /news/newer': { count: 0, items: [] },
    'GET /comments': list(),
    ...replies,
  });
}

beforeEach(() => useSavedContent.setState(useSavedContent.getInitialState()));

describe('the feed', () => {
  test('a card has its poster and time, opens the original in the app, and opens the item', async () => {
    serve({ 'GET /news': list(item) });
    renderInApp(<FeedTab />);
    expect(await screen.findByRole('button', { name: /마라 퀼/ })).toHaveTextContent(
      /포스트 · 12분 전/,
    );
    expect(await screen.findByText(/샘플 데이터/)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('link', { name: '원문 touchline.example' }));
    expect(openBrowserAsync).toHaveBeenCalledWith(item.originalUrl, expect.anything());
    fireEvent.press(screen.getByText(item.titleKo));
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/news/[id]',
      params: { id: item.id },
    });
  });

  test('pulling down shows what is new', async () => {
    serve({ 'GET /news': list(item) });
    renderInApp(<FeedTab />);
    await screen.findByText(item.titleKo);
    serve({ 'GET /news': list(aNewsItem({ id: 'item-2', titleKo: '방금 들어온 소식' }), item) });
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('방금 들어온 소식')).toBeOnTheScreen();
  });

  test('repeats of a development are folded until asked for', async () => {
    const repeat = { ...item, id: 'item-2', titleKo: '같은 소식의 첫 보도' };
    serve({ 'GET /news': list(item, repeat) });
    renderInApp(<FeedTab />);
    const fold = await screen.findByText('같은 소식 1건 더');
    expect(screen.queryByText(repeat.titleKo)).toBeNull();
    fireEvent.press(fold);
    expect(screen.getByText(repeat.titleKo)).toBeOnTheScreen();
  });

  test('a team with no news says so', async () => {
    serve({ 'GET /news': ({ team }) => (team ? list() : list(item)) });
    renderInApp(<FeedTab />);
    fireEvent.press(await screen.findByRole('radio', { name: '아스날' }));
    expect(await screen.findByText('아직 이 팀의 소식이 없어요')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('전체 소식 보기'));
    expect(await screen.findByText(item.titleKo)).toBeOnTheScreen();
  });

  test('with no server it shows the saved copy and says so', async () => {
    useSavedContent.setState({ items: [item] });
    answerApi({});
    renderInApp(<FeedTab />);
    expect(await screen.findByText(/저장된 내용/)).toBeOnTheScreen();
    expect(screen.getByText(item.titleKo)).toBeOnTheScreen();
  });
});

describe('an item', () => {
  test('shows both spellings, each sentence once, and the original on request', async () => {
    const originalSentences = ['Chelsea have agreed a deal.'];
    serve({ 'GET /news/item-1': { ...item, originalSentences, developments: [], waiting: [] } });
    renderInApp(<NewsPage />, { id: item.id });
    expect(await screen.findByText('Mara Quill · 터치라인 포스트')).toBeOnTheScreen();
    expect(screen.getAllByText(/영입에 합의했다/)).toHaveLength(1);
    expect(screen.getByText('메디컬은 목요일로 잡혔다.')).toBeOnTheScreen();
    expect(screen.getByLabelText('이적 단계: 메디컬')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('원문 문장 보기'));
    expect(screen.getByText(originalSentences[0])).toBeOnTheScreen();
  });

  test('is shared from one button, with its poster named', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    serve({ 'GET /news/item-1': item });
    renderInApp(<NewsPage />, { id: item.id });
    fireEvent.press(await screen.findByRole('button', { name: '공유' }));
    fireEvent.press(await screen.findByRole('button', { name: '링크 공유' }));
    await waitFor(() => expect(share).toHaveBeenCalled());
    const [line, link] = share.mock.calls[0][0].message.split('\n');
    expect(line).toBe('[마라 퀼] 첼시, 홍길동 영입 합의');
    expect(new URL(link).pathname).toBe(`/app/news/${item.id}`);
  });

  test('that was withdrawn says so, and leaves the saved copy', async () => {
    useSavedContent.setState({ items: [item] });
    serve({ 'GET /news/item-1': () => Promise.reject(new ApiError('not_found')) });
    renderInApp(<NewsPage />, { id: item.id });
    expect(await screen.findByText('내려간 소식이에요')).toBeOnTheScreen();
    expect(useSavedContent.getState().items).toEqual([]);
  });
});

test.each([
  ['Home', HomeTab, 5],
  ['All issues', AllIssuesPage, 7],
])('%s ranks its share of the issues', async (_, Page, shown) => {
  serve({ 'GET /clusters': list(...[1, 2, 3, 4, 5, 6, 7].map(issueAt)) });
  renderInApp(<Page />);
  await waitFor(() => expect(screen.getAllByText(/번째 이슈/)).toHaveLength(shown));
});

test("an issue shows its summary and each report's poster", async () => {
  const story = {
    summaryKo: '합친 요약이다.',
    items: [item],
    developments: [],
    waiting: [waiting],
  };
  serve({ 'GET /clusters/issue-1': { ...issueAt(1), ...story } });
  renderInApp(<IssuePage />, { id: 'issue-1' });
  expect(await screen.findByText('합친 요약이다.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^마라 퀼/)).toHaveLength(2);
  expect(screen.getByText(waiting.originalTitle)).toBeOnTheScreen();
});

test("a waiting report's headline opens the original", async () => {
  serve({ 'GET /news/waiting': { ...list(waiting), total: 1 } });
  renderInApp(<WaitingPage />);
  fireEvent.press(await screen.findByText(waiting.originalTitle));
  expect(openBrowserAsync).toHaveBeenLastCalledWith(waiting.originalUrl, expect.anything());
  expect(screen.getByText('번역 대기 1건')).toBeOnTheScreen();
});
