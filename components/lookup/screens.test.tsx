import { fireEvent, screen } from '@testing-library/react-native';
import ClubPage from '@/app/club/[id]';
import FollowsPage from '@/app/follows';
import PersonPage from '@/app/person/[id]';
import PosterPage from '@/app/poster/[id]';
import SavedPage from '@/app/saved';
import SearchPage from '@/app/search';
import { aNewsItem, CHELSEA } from '@/components/testing/news';
import { answerApi, renderInApp } from '@/components/testing/render';
import { router } from '@/components/testing/router';
import { addBookmark } from '@/hooks/stores/bookmarks';

const item = aNewsItem();
const page = (...items) => ({ items, nextCursor: null, mark: '0' });
const person = { id: 'gildong-hong', name: 'Gildong Hong', nameKo: '홍길동' };
const agreed = {
  ...{
    id: 'd1',
    threadId: 't1',
    matter: 'move',
    step: 'agreed',
    label: '구단 합의',
    sourceCount: 1,
  },
  ...{ suitor: { name: '첼시', club: CHELSEA }, fact: '6,000만 파운드', at: item.postedAt },
  ...{ lead: item, reports: [item] },
};

test("a person's page opens with the standing, and following lists them in MY", async () => {
  const thread = {
    id: 't1',
    matter: 'move',
    standing: { deciding: agreed, suitors: [agreed] },
    developments: [agreed],
  };
  answerApi({
    'GET /people/gildong-hong': { ...person, threads: [thread], waiting: [] },
    'GET /news': page(),
  });
  renderInApp(<PersonPage />, { id: person.id });
  expect(await screen.findByText('구단 합의')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: '홍길동 팔로우' }));

  renderInApp(<FollowsPage />);
  expect(screen.getByRole('button', { name: '홍길동 팔로잉' })).toBeOnTheScreen();
});

test("a club's row opens its report", async () => {
  const row = { ...person, threadId: 't1', direction: 'in', otherClub: null, development: agreed };
  const lists = { in: [], out: [], ongoing: [row], absent: [], lastMatch: null, nextMatch: null };
  answerApi({
    'GET /clubs/chelsea': { ...CHELSEA, name: 'Chelsea', since: item.postedAt, ...lists },
  });
  renderInApp(<ClubPage />, { id: 'chelsea' });
  fireEvent.press(await screen.findByText('홍길동'));
  expect(router.navigate).toHaveBeenLastCalledWith({
    pathname: '/news/[id]',
    params: { id: item.id },
  });
});

test("a poster's count lists the items behind it", async () => {
  const record = {
    since: item.postedAt,
    reports: 3,
    firsts: 1,
    confirmed: 0,
    contradicted: 0,
    open: 0,
  };
  answerApi({
    'GET /posters/mara-quill': {
      ...item.byline.authors[0],
      outlet: null,
      note: '런던 담당',
      record,
    },
    'GET /news': (query) => (query.record === 'firsts' ? page(item) : page()),
  });
  renderInApp(<PosterPage />, { id: 'mara-quill' });
  fireEvent.press(await screen.findByRole('radio', { name: '첫 보도 1' }));
  expect(await screen.findByText(item.titleKo)).toBeOnTheScreen();
  expect(screen.getByText('런던 담당')).toBeOnTheScreen();
});

test('a search leads to a person', async () => {
  answerApi({
    'GET /search': { people: [{ ...person, club: CHELSEA }], clubs: [], posters: [], items: [] },
  });
  renderInApp(<SearchPage />);
  fireEvent.changeText(screen.getByLabelText('검색어'), 'ㅎㄱㄷ');
  fireEvent.press(await screen.findByText('홍길동'));
  expect(router.navigate).toHaveBeenLastCalledWith({
    pathname: '/person/[id]',
    params: { id: person.id },
  });
});

test('a saved item shows at once, and is then corrected', async () => {
  answerApi({ 'GET /news/copies': page({ ...item, titleKo: '고친 제목' }) });
  addBookmark(item);
  renderInApp(<SavedPage />);
  expect(await screen.findByText(item.titleKo)).toBeOnTheScreen();
  expect(await screen.findByText('고친 제목', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
