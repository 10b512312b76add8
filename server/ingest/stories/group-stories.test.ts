import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupStories, STORY_WINDOW_MS } from './group-stories';

const HOUR = 3_600_000;
const post = (id, hours, people, clubIds, roundUp = false) => ({
  id,
  at: new Date(hours * HOUR),
  people,
  clubIds,
  roundUp,
});

test('a story needs a shared person, a shared club and at most 72 hours', () => {
  const groups = groupStories([
    post('bid', 0, ['Ivo Brandt'], ['arsenal', 'lille']),
    post('other club', 1, ['Ivo Brandt'], ['chelsea']),
    post('other player', 2, ['Teo Marsh'], ['arsenal']),
    post('medical', 72, ['Ivo Brandt'], ['arsenal']),
    post('too late', 144.1, ['Ivo Brandt'], ['arsenal']),
  ]);
  assert.deepEqual(groups, [['bid', 'medical'], ['other club'], ['other player'], ['too late']]);
});

test('a name is the same with or without its accents', () => {
  const posts = [
    post('a', 0, ['Søren Müller'], ['leeds']),
    post('b', 1, ['Soren Muller'], ['leeds']),
  ];
  assert.deepEqual(groupStories(posts), [['a', 'b']]);
});

test('a round-up joins no story and bridges none', () => {
  const groups = groupStories([
    post('a', 0, ['Ivo Brandt'], ['arsenal']),
    post('gossip', 1, ['Ivo Brandt', 'Teo Marsh'], ['arsenal', 'chelsea'], true),
    post('b', 2, ['Teo Marsh'], ['chelsea']),
  ]);
  assert.deepEqual(groups, [['a'], ['gossip'], ['b']]);
});

test('a post on two players joins one story and fuses none', () => {
  const groups = groupStories([
    post('a', 0, ['Ivo Brandt'], ['arsenal']),
    post('b', 1, ['Teo Marsh'], ['arsenal']),
    post('both', 2, ['Teo Marsh', 'Ivo Brandt'], ['arsenal']),
  ]);
  assert.deepEqual(groups, [['a'], ['b', 'both']]);
});

const somePosts = fc
  .array(
    fc.tuple(
      fc.integer({ min: 0, max: 400 }),
      fc.subarray(['A', 'B', 'C', 'D'], { maxLength: 2 }),
      fc.subarray(['x', 'y', 'z'], { maxLength: 2 }),
      fc.constantFrom(false, false, false, true),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((rows) => rows.map((row, index) => post(String(index), ...row)));

const share = (a, b) => a.some((item) => b.includes(item));
const isNear = (a, b) => Math.abs(a.at - b.at) <= STORY_WINDOW_MS;
const asSets = (groups) => groups.map((group) => group.toSorted().join()).sort();

test('the order of arrival changes nothing', () => {
  const withShuffle = somePosts.chain((posts) =>
    fc.tuple(fc.constant(posts), fc.shuffledSubarray(posts, { minLength: posts.length })),
  );
  fc.assert(
    fc.property(withShuffle, ([posts, shuffled]) => {
      assert.deepEqual(groupStories(shuffled), groupStories(posts));
    }),
    { seed: 5 },
  );
});

test('the groups are those that comparing every pair gives', () => {
  const linked = (a, b) =>
    !a.roundUp &&
    !b.roundUp &&
    isNear(a, b) &&
    share(a.people.slice(0, 1), b.people.slice(0, 1)) &&
    share(a.clubIds, b.clubIds);
  fc.assert(
    fc.property(somePosts, (posts) => {
      let groups = [];
      for (const next of posts) {
        const joined = groups.filter((group) => group.some((member) => linked(member, next)));
        groups = [...groups.filter((group) => !joined.includes(group)), [...joined.flat(), next]];
      }
      const expected = groups.map((group) => group.map(({ id }) => id));
      assert.deepEqual(asSets(groupStories(posts)), asSets(expected));
    }),
    { seed: 6 },
  );
});

test('regrouping only the stories near each new post equals grouping everything', () => {
  fc.assert(
    fc.property(somePosts, (posts) => {
      let groups = [];
      for (const next of posts) {
        const isCandidate = (id) =>
          isNear(posts[id], next) && share(posts[id].clubIds, next.clubIds);
        const near = groups.filter((group) => group.some(isCandidate));
        const regrouped = groupStories([next, ...near.flat().map((id) => posts[id])]);
        groups = [...groups.filter((group) => !near.includes(group)), ...regrouped];
      }
      assert.deepEqual(asSets(groups), asSets(groupStories(posts)));
    }),
    { seed: 7 },
  );
});
