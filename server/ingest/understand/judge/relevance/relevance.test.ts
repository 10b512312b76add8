import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { CollectedPost } from '@/server/ingest/post';
import { SKIP } from '@/server/ingest/understand/lexicon/off-topic';
import { understood } from '@/server/ingest/understand/testing/understood';

type Post = string | Partial<CollectedPost>;
const [NEWS, HELD] = ['news', 'held'];

function verdictOn(post: Post): string {
  const { skipReason, holdReason } = understood(post);
  return skipReason ?? (holdReason ? HELD : NEWS);
}

function all(expected: string, posts: Post[]): void {
  for (const post of posts) assert.equal(verdictOn(post), expected, JSON.stringify(post));
}

const said = (text: string): Post => ({ text });
const fromClub = (text: string): Post => ({ text, sourceName: 'Arsenal', authors: ['Arsenal'] });

test("a woman's news is left out, though it never says whose team she is in", () => {
  all(SKIP.women, [
    'Aston Villa sign goalkeeper Akemi Brandtner',
    'Everton agree £200,000 deal for Liverpool forward Roisin Brandtner',
    'Ximena Brandtner: What next for the Arsenal forward?',
    'Chelsea striker Brandtner joins Portland Thorns',
    { title: 'Chelsea sign Ashley Brandtner', text: 'She joins for three years.' },
    { title: 'Man Utd boss Marc Skinner stays', text: 'He signed a new contract.' },
  ]);
});

test('a name that a man or a woman may bear is held for a moderator, and says why', () => {
  all(HELD, [
    'Fulham sign defender Ashley Brandtner',
    'Fulham sign defender Vrelka Brandtner',
    { title: 'Fulham sign Hannah Brandtner', text: 'He joins for three years.' },
  ]);
  const { holdReason } = understood('Fulham sign defender Ashley Brandtner');
  assert.equal(holdReason, "Ashley Brandtner may play women's football");
});

test('a pronoun, a fee or a known man settles a doubtful name', () => {
  all(NEWS, [
    { title: 'Fulham sign defender Ashley Brandtner', text: 'He joins for three years.' },
    'Fulham sign defender Vrelka Brandtner for £18m',
    'Arsenal sign Vrelka Brandtner as cover for Bukayo Saka',
    'Arsenal sign Noni Madueke from Chelsea',
    'Fulham sign Brandtner',
  ]);
});

test("a woman who owns, governs or supports is in the men's news", () => {
  all(NEWS, [
    'Roisin Brandtner consortium buys 25% stake in Everton',
    { title: 'Minister backs Aston Villa fans', text: 'Roisin Brandtner said she would act.' },
    { title: 'Leeds mascot loses ticket', text: 'The mum says she did nothing wrong.' },
  ]);
});

test("no wording of a woman's move is published", () => {
  const names = fc.constantFrom('Roisin', 'Akemi', 'Ximena', 'Ingrid', 'Ashley', 'Vrelka', 'Zoë');
  const wordings = fc.constantFrom(
    'Arsenal sign NAME from Hoffenheim',
    'NAME joins Everton on loan from Chelsea',
    'Tottenham agree £300,000 deal for winger NAME',
    'Liverpool in talks to sign defender NAME',
    'Manchester City midfielder NAME signs new contract',
  );
  fc.assert(
    fc.property(names, wordings, fc.boolean(), (name, wording, isHeadline) => {
      const text = wording.replace('NAME', `${name} Brandtner`);
      assert.notEqual(verdictOn(isHeadline ? text : said(`${text}.`)), NEWS);
    }),
    { seed: 1, numRuns: 70 },
  );
});

test("a format's word in a sentence of news does not label the page", () => {
  all(NEWS, [
    'Arteta quizzed over Saka future',
    'Police quiz Everton owner over stadium deal',
    'Premier League clubs vote for new spending rules',
    'Arteta highlights Arsenal problem at corners',
    'Arsenal should drop Saka, says Rooney on his podcast',
    'Sunderland are a throwback to a better age',
    'Chelsea want discount on Adam Wharton',
    'Arteta apologises for what he said on TV',
    'Arsenal sign up for European rules trial',
  ]);
  all(SKIP.quiz, ['Arsenal quiz: name the scorers', 'Vote for the Arsenal goal of the year']);
  all(SKIP.podcast, ['Chelsea podcast: a new era', said('The Arsenal Walk On podcast is out.')]);
});

test('a post that sells goods is an advert, and news of a kit is not', () => {
  all(SKIP.advert, [
    'Arsenal fans race to get 40% off the away kit',
    'Where to buy the new Liverpool home shirt',
    { title: 'Chelsea launch 2026-27 third kit', text: 'It is available now in the club store.' },
    { title: 'New Man Utd training range is here', text: 'Get yours before it sells out.' },
    fromClub('Our new home kit has landed, and Saka says he loves it. Shop the collection online.'),
    said('The new Tottenham away shirt is out now, in store and online, for every supporter.'),
  ]);
  all(NEWS, [
    'Arsenal agree record kit deal',
    'Why are Premier League shirts so expensive?',
    fromClub('Ivo Brandtner has joined us from Ajax. His shirt is available now.'),
  ]);
});

test('a short post is news when it states something, and not when it cheers', () => {
  all(NEWS, [
    said('Chelsea unveil plans to replace Stamford Bridge'),
    said('Everton cancel their tour of Japan.'),
    said('Bukayo Saka has apologised to supporters.'),
    said('Leeds and Fulham swapped their training grounds.'),
    fromClub('We have submitted our plans for a larger east stand.'),
  ]);
  all(SKIP.noNews, [
    said('Bukayo Saka on Instagram.'),
    said('Saka wins it for Arsenal'),
    said('Chelsea back to winning ways'),
    said('Arsenal march into the next round!'),
    said('Saka and Arsenal.'),
  ]);
});

test('a move elsewhere is league news by the league club that the post names beside it', () => {
  const title = 'Levante sign Ivo Brandtner on loan';
  all(NEWS, [
    { title, text: 'Brandtner has impressed for Liverpool in pre-season.' },
    { title: 'Real Madrid sign Bukayo Saka', postedAt: new Date('2027-06-20') },
  ]);
  all(SKIP.otherLeague, [title]);
});
