import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SKIP } from './lexicon/off-topic';
import { understood } from './testing/understood';

function each(field, cases) {
  describe(field, () => {
    for (const [post, expected] of cases) {
      test(post.title ?? post.text ?? post, () =>
        assert.deepEqual(understood(post)[field], expected),
      );
    }
  });
}

const at = (path, title) => ({ title, originalUrl: `https://touchline.example${path}` });
const on = (date, title) => ({ title, postedAt: new Date(date) });
const fromClub = (text) => ({ text, sourceName: 'Arsenal', authors: ['Arsenal'] });

each('skipReason', [
  ['Arsenal bid for Ivo Brandtner', null],
  ['Premier League clubs vote on salary cap', null],
  ['Chelsea chief Sarah Holt defends ticket prices', null],
  ['Arsenal winger Saka injured on World Cup duty', null],
  [{ text: 'Arteta: “We have to defend much better than that”.' }, null],
  ['Real Madrid want Bukayo Saka', null],
  [{ title: 'Leeds name new shirt sponsor', text: "It covers the men's and women's teams." }, null],
  [{ text: 'Chelsea defender Ivo Brandtner returns to training.' }, null],
  ['Saka given betting ban as Arsenal appeal', null],
  [at('/videos/1', 'Arteta says Arsenal deserved more'), null],
  [at('/videos/1', 'The best of Arsenal against Leeds'), SKIP.clip],
  [at('/racing/1', 'Newcastle and Brighton stage the big races'), SKIP.otherSport],
  [at('/football/live/1', 'Arsenal v Leeds'), SKIP.liveBlog],
  ['Wembanyama leads Spurs past Lakers', SKIP.otherSport],
  ['Arsenal sign striker before WSL opener', SKIP.women],
  ['Man Utd boss leaves role before WSL season', SKIP.women],
  ['Chelsea sign defender Hannah Brandtner', SKIP.women],
  [{ title: 'Chelsea sign Brandtner', text: 'She joins for three years.' }, SKIP.women],
  ['Arsenal U21s lose in the cup', SKIP.youth],
  ['Saka scores as England beat Wales', SKIP.international],
  ['Real Madrid sack their coach', SKIP.otherLeague],
  ['Former Chelsea boss takes over at Lyon', SKIP.otherLeague],
  ['Quiz: name every Liverpool captain', SKIP.quiz],
  ['How to watch Arsenal v Leeds', SKIP.listing],
  ['Arsenal 2-0 Leeds: highlights', SKIP.clip],
  [{ text: 'The new Arsenal boots are here and they look great #ad' }, SKIP.advert],
  [{ text: 'Come on Arsenal! 🔴' }, SKIP.noNews],
  [fromClub('Good morning to every one of our wonderful fans around the world'), SKIP.noNews],
  [{ text: 'RT @reporter: Arsenal bid £9m for Ivo Brandtner' }, SKIP.repost],
  [on('2026-02-01', 'Burnley sack their manager'), null],
  [on('2026-08-01', 'Burnley sack their head coach'), SKIP.otherLeague],
  [on('2031-08-01', 'Arsenal sack their manager'), null],
]);

each('clubIds', [
  ['Former Liverpool forward joins Al-Hilal', ['al-hilal']],
  ['Fulham sign ex-Leeds and Chelsea keeper Ivo Brandtner', ['fulham']],
  ['Arsenal lose Saka for the trip to Chelsea', ['arsenal']],
  ['Leeds 0-4 Arsenal', ['leeds', 'arsenal']],
  ['Tottenham loanee scores for Westerlo', ['tottenham', 'westerlo']],
  ['Real Madrid want Bukayo Saka', ['real-madrid']],
  ['Cole Palmer out for six weeks', []],
  [on('2025-01-20', 'Maresca on Cole Palmer: “He is out for weeks”'), ['chelsea']],
  [on('2026-08-20', 'Maresca: “We must defend much better”'), ['man-city']],
  [on('2026-03-20', 'Maresca: “I am enjoying the rest”'), []],
  [
    { title: 'Leeds bid for Ivo Brandtner', text: 'The Chelsea winger is keen.' },
    ['leeds', 'chelsea'],
  ],
  [{ text: 'Ivo Brandtner is out for a month with a knee injury. #LFC' }, ['liverpool']],
]);

each('teamIds', [['Leeds agree fee with Man City for Ivo Brandtner', ['man-city']]]);

each('people', [
  ['Liverpool eye Salah replacement', []],
  ['Arteta wants Arsenal to sign Ivo Brandtner', ['Ivo Brandtner']],
  ['Spurs bid for Ivo Brandtner and Teo Marshek', ['Ivo Brandtner', 'Teo Marshek']],
  ['Spurs sign Ivo Brandtner to replace Teo Marshek', ['Ivo Brandtner']],
  [{ text: 'Arteta on Saka: “He is training well with Arsenal”.' }, ['Bukayo Saka']],
  ['Gossip: Arsenal ruminate on Ivo Brandtner, Chelsea dither over Teo Marshek', []],
]);

each('roundUp', [
  ['Gossip: Arsenal eye A, Chelsea bid for B, City sell C', true],
  ['Arsenal eye Ivo Brandtner, Chelsea bid for Teo Marshek, Leeds sell Jon Aldersen', false],
  [
    { title: 'Arsenal ruminate on Ivo Brandtner', text: 'Plus: Chelsea dither over Teo Marshek' },
    true,
  ],
  ['Arsenal, Chelsea and Leeds bid for Ivo Brandtner', false],
]);

each('category', [
  ['Leeds keen on Ivo Brandtner', 'transfer'],
  ['Saka signs new Arsenal contract', 'player'],
  ['Arsenal defender Saliba out for a month', 'player'],
  ['How summer signing Wirtz found his form at Liverpool', 'player'],
  ['Fulham agree deal to appoint Ivo Brandtner as head coach', 'team'],
  ['Leeds 0-4 Arsenal: Saka scores twice', 'team'],
  ['Fulham set-piece coach Ivo Brandtner joins Chelsea', 'team'],
  ['Premier League changes VAR rules', 'league'],
  ['Saka injury may change Arsenal transfer plans', 'player'],
  ['Leeds handed transfer ban', 'team'],
  ['Arsenal climb the table as Saka shines', 'team'],
]);

each('transferStage', [
  ['Leeds in talks for Ivo Brandtner', 'none'],
  ['Leeds set to sign Ivo Brandtner', 'none'],
  ['Leeds prepare to make £9m bid for Ivo Brandtner', 'none'],
  ['Leeds close to agreeing deal for Ivo Brandtner', 'none'],
  ['Have Leeds signed Ivo Brandtner?', 'none'],
  ['If Ivo Brandtner joins Leeds, who drops out', 'none'],
  ['Ivo Brandtner joins Leeds transfer shortlist', 'none'],
  ['Spurs have joined the list of clubs keen on Ivo Brandtner', 'none'],
  ['Spurs have joined Leeds in the race to sign Ivo Brandtner', 'none'],
  [
    { title: 'Leeds want Ivo Brandtner transfer', text: 'Leeds have signed a winger already.' },
    'none',
  ],
  ['Leeds have not signed Ivo Brandtner', 'none'],
  ['Leeds move for Ivo Brandtner collapses after fee agreed', 'none'],
  [{ title: 'Leeds want Ivo Brandtner', text: 'No bid yet and no medical booked' }, 'none'],
  [
    {
      title: 'Leeds keen on Ivo Brandtner',
      text: 'No bid yet and no medical booked; official talks are next week',
    },
    'none',
  ],
  [{ text: 'Official: Leeds are in talks with Lyon over the transfer of Ivo Brandtner.' }, 'none'],
  ['Saka signs for fans outside Arsenal ground', 'none'],
  ['Ivo Brandtner joins Arsenal injury list', 'none'],
  ['Leeds all but seal Ivo Brandtner deal', 'none'],
  ["Leeds 'sign' Ivo Brandtner, claims a Spanish paper", 'offer'],
  ['Report: Leeds sign Ivo Brandtner', 'offer'],
  ['Leeds make official bid for Ivo Brandtner', 'offer'],
  ['Lyon reject £9m Leeds bid for Ivo Brandtner', 'offer'],
  ['Fulham and Lyon agree deal for Ivo Brandtner', 'offer'],
  [{ text: 'Ivo Brandtner to Leeds, here we go! Deal sealed with Lyon.' }, 'offer'],
  ['Ivo Brandtner agrees personal terms with Leeds', 'personal_terms'],
  [{ text: 'Leeds agree deal for Ivo Brandtner. He will undergo a medical this week.' }, 'medical'],
  [{ text: 'Leeds bid £9m for Ivo Brandtner. Teo Marshek has his medical today.' }, 'offer'],
  ['Leeds sign Ivo Brandtner from Lyon', 'official'],
  [fromClub('We are delighted to announce the signing of Ivo Brandtner.'), 'official'],
  ['OFFICIAL: Saka signs new Arsenal contract', 'none'],
]);

each('hereWeGo', [
  [{ text: 'Ivo Brandtner to Leeds, here we go!' }, true],
  [{ text: 'Leeds are close to Ivo Brandtner deal. Here we go, soon.' }, false],
  [{ text: 'No here we go yet for Ivo Brandtner to Leeds.' }, false],
  [{ text: 'Here we go again: Leeds lose 1-0 at home to Fulham.' }, false],
]);

describe('quote', () => {
  const WORDS = 'We were not good enough';
  const CASES = [
    [`Arteta: “${WORDS}”.`, 'Mikel Arteta'],
    [`Arteta on Saka: “${WORDS}”.`, 'Mikel Arteta'],
    [`"${WORDS}," said Arsenal boss Mikel Arteta.`, 'Mikel Arteta'],
    [`'${WORDS},' Arteta said of Saka`, 'Mikel Arteta'],
    [`Saka's agent: “${WORDS}”.`, undefined],
    [`“${WORDS}” was the mood around Arteta.`, undefined],
  ];
  for (const [text, speaker] of CASES) {
    test(text, () => {
      const { quote } = understood({ text });
      assert.deepEqual([quote?.speaker, quote?.text], [speaker, speaker && WORDS]);
    });
  }
});
