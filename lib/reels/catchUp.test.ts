import fc from 'fast-check';
import { aReelIssue } from '@/components/reels/testing';
import { aNewsItem } from '@/components/testing/news';
import {
  changeSince,
  inReadingOrder,
  olderReels,
  planCatchUp,
  startOfCatchUp,
  stepsBefore,
  successorsIn,
  unseenIn,
} from './catchUp';
import { dealPages, END, OLDER_END, pageOf, reachedAt } from './deck';
import { endingOf } from './ending';
import { savedStories, storyOf } from './reel';

const NOW = Date.parse('2027-01-06T00:00Z');
const HOUR = 3_600_000;

const item = (id: string, hoursAgo = 0, changes = {}) =>
  aNewsItem({
    id,
    developmentId: id,
    postedAt: new Date(NOW - hoursAgo * HOUR).toISOString(),
    ...changes,
  });
const story = (items, earlier = []) => storyOf(aReelIssue(items, earlier));
const reel = (...told: Parameters<typeof item>) => story([item(...told)]).reels[0];
const idsOf = (reels) => reels.map(({ id }) => id).join(' ');

describe('how far back a catch-up reaches', () => {
  const stories = [0, 20, 40, 60, 80].map((hours) => story([item(`h${hours}`, hours)]));
  const plan = (...ids: string[]) => {
    const seen = new Set(ids);
    return idsOf(planCatchUp(unseenIn(stories, seen, startOfCatchUp(stories, seen))));
  };

  test('a day for a new reader, and for one who came today', () => {
    expect(plan()).toBe('h0 h20');
    expect(plan('h0')).toBe('h20');
  });

  test('to the last visit for one who was away, and three days at most', () => {
    expect(plan('h60')).toBe('h0 h20 h40');
    expect(plan('long ago')).toBe('h0 h20 h40 h60');
  });
});

test('a story is one card, on its heaviest unseen development or the ones asked for', () => {
  const stories = [story([item('signed', 2), item('injured', 1), item('quote', 0)])];
  const unseen = (...seen: string[]) => unseenIn(stories, new Set(seen), 0);
  expect(idsOf(planCatchUp(unseen()))).toBe('signed');
  expect(idsOf(planCatchUp(unseen('signed')))).toBe('injured');
  expect(idsOf(planCatchUp(unseen('signed'), stories[0].reels))).toBe('injured quote');
  expect(planCatchUp(unseen('signed', 'injured', 'quote'))).toEqual([]);
});

test('the order is: asked for, my team, followed, events, more sources, newer', () => {
  const development = { ...aNewsItem().development, step: 'bid' };
  const reels = [
    reel('older', 2),
    reel('newer', 1),
    reel('sources', 3, { sourceCount: 4 }),
    reel('gossip', 2.5, { development, gossip: true }),
    reel('talks', 3.5, { development: { ...development, step: 'talks' } }),
    reel('event', 4, { development }),
    reel('followed', 5, { people: [{ id: 'hong', name: 'Hong', nameKo: null }] }),
    reel('mine', 6, { teamIds: ['arsenal'] }),
    reel('asked', 7),
  ];
  const follows = [{ kind: 'person' as const, id: 'hong', name: 'Hong' }];
  const ordered = inReadingOrder(reels, {
    asked: new Set(['asked']),
    myTeam: 'arsenal',
    follows,
  });
  expect(idsOf(ordered)).toBe('asked mine followed event talks sources newer older gossip');
});

test('an unread card gives way to what overtook it, and a read one loses a hidden step', () => {
  const [bid] = story([item('bid', 2)], [item('hidden', 3), item('talks', 4)]).reels;
  const current = successorsIn([story([item('signed')], [item('bid', 2), item('talks', 4)])]);
  expect(current(bid).id).toBe('signed');
  expect(idsOf(stepsBefore(bid, current(bid)))).toBe('talks');
  expect(current(reel('other')).id).toBe('other');
});

test("a returning story says what changed, and one club's step does not follow another's", () => {
  const step = (id, name, label) => ({ id, label, suitor: { name } });
  const earlier = [step('rival', '토트넘', '협상'), step('own', '첼시', '제안')];
  const change = (label: string, ...seen: string[]) => {
    const development = { ...aNewsItem().development, label };
    return changeSince(
      { ...reel('now', 0, { development }), suitor: '첼시', earlier },
      new Set(seen),
    );
  };
  expect(change('오피셜', 'rival', 'own')).toBe('지난번 이후: 제안 → 오피셜');
  expect(change('오피셜', 'rival')).toBe('지난번 이후: 첼시 오피셜');
  expect(change('제안', 'own')).toBe('지난번 이후: 다시 제안');
  expect(change('오피셜')).toBeNull();
});

test('older news leaves out the stories of the catch-up', () => {
  const stories = [story([item('a'), item('a2')]), story([item('b', 30), item('b2', 31)])];
  expect(idsOf(olderReels([stories[0].reels[1]], stories))).toBe('b');
});

test('the saved feed gives each issue once, on the lead item of its newest development', () => {
  const development = { ...aNewsItem().development, leadItemId: 'lead' };
  const repeated = { clusterId: 'saga', developmentId: 'lead', development };
  const saved = [
    item('repeat', 0, repeated),
    item('other', 1),
    item('lead', 2, repeated),
    item('bid', 3, { clusterId: 'saga' }),
  ];
  expect(idsOf(savedStories(saved).map(({ reels }) => reels[0].item))).toBe('lead other');
});

test('whatever happens ahead, no page that was reached moves and none comes twice', () => {
  const pages = [...'abcdefgh'].map((id) => pageOf(reel(id)));
  const turn = fc.record({
    catchUp: fc.shuffledSubarray(pages),
    older: fc.option(fc.shuffledSubarray(pages)),
    index: fc.nat(9),
  });
  fc.assert(
    fc.property(fc.array(turn), (turns) => {
      let reached = [];
      for (const { index, ...ahead } of turns) {
        const dealt = dealPages(reached, ahead);
        expect(dealt.slice(0, reached.length)).toEqual(reached);
        expect(new Set(dealt).size).toBe(dealt.length);
        expect(dealt).toContain(END);
        reached = reachedAt(index, dealt, reached);
        expect(reached).not.toContain(OLDER_END);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test.each([
  [{}, '새 소식을 모두 봤어요'],
  [{ waiting: 3 }, '번역된 소식은 모두 봤어요'],
  [{ waiting: undefined }, '번역된 소식은 모두 봤어요'],
  [{ unseen: 2 }, '안 본 소식이 2개 더 있어요'],
  [{ offline: true }, '저장된 소식은 여기까지예요'],
])('with %o the end card says %s', (changes, title) => {
  const all = { read: [reel('a')], span: 50 * HOUR, unseen: 0, waiting: 0, offline: false };
  expect(endingOf({ ...all, ...changes })).toMatchObject({
    title,
    note: '최근 2일의 새 소식 1개를 읽었어요.',
  });
});
