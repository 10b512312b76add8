import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { understood, written } from './testing/written';
import { writeCopy } from './write-copy';

const SEEDED = { seed: 20270106, numRuns: 300 };

const DEALS = [
  'Chelsea agree £60m deal to sign Adam Wharton',
  'Chelsea have agreed a fee with Crystal Palace for Palace midfielder Adam Wharton',
  'Chelsea sign Adam Wharton from Crystal Palace',
  'Chelsea complete signing of Adam Wharton',
  'Adam Wharton joins Chelsea',
  'Adam Wharton is set to join Chelsea',
  'Chelsea close in on Adam Wharton',
  'Chelsea are in advanced talks to sign Adam Wharton',
  'Chelsea have made a £50m bid for Adam Wharton',
  'Adam Wharton has agreed personal terms with Chelsea',
  'Adam Wharton to Chelsea, here we go',
  'Adam Wharton has passed his medical at Chelsea',
];

/** Sentences built from parts, so that most are wordings which no rule was written for. */
const oneOf = (list: string) => fc.constantFrom(...list.split('|'));
const joined = (...parts: fc.Arbitrary<string>[]) =>
  fc.tuple(...parts).map((words) => words.join(' '));
const HE = oneOf('he|the midfielder|Wharton|the 22-year-old|the England international');
const IT = oneOf('the deal|the move|the transfer|that agreement|the switch|it');

const LOANS = fc.oneof(
  joined(
    HE,
    oneOf('arrives|goes|comes in|has been borrowed|will play there|would move|is moving'),
    oneOf('on loan|on a season-long loan|on a temporary basis|as a loanee|initially on loan'),
  ),
  joined(
    IT,
    oneOf('is|will be|was structured as|starts as|turns out to be|is only'),
    oneOf('a loan|a temporary one|a six-month loan|a loan with an option'),
  ),
  oneOf(
    'Palace will let him leave on loan|Palace are only lending him|a loan was the one way to do it|Chelsea will borrow him for a year',
  ),
);
const COLLAPSES = fc.oneof(
  joined(
    IT,
    oneOf('has|has since|has now|appears to have'),
    oneOf(
      'collapsed|fallen through|broken down|been called off|been scrapped|fallen apart|stalled|been vetoed|been cancelled|been hijacked',
    ),
  ),
  joined(
    oneOf('the deal|the move|the transfer'),
    oneOf('is dead|went up in smoke|is in tatters|has hit a wall|looks doomed|is now off'),
  ),
  joined(
    oneOf('Chelsea|Palace|he|the player'),
    oneOf(
      'have pulled out|walked away|backed out at the last minute|turned it down|pulled the plug|has changed his mind',
    ),
  ),
  oneOf('he failed his medical|talks have ended without success|negotiations broke down on Monday'),
);
const DENIALS = fc.oneof(
  joined(
    oneOf('Chelsea|Palace|his agent|both clubs|sources close to the player'),
    oneOf(
      'deny this|have denied it|say that is not true|dismissed the reports|insist nothing is agreed|call the story false|rubbished the claim',
    ),
  ),
  joined(
    oneOf('the reports|those claims|these stories|such suggestions'),
    oneOf('are untrue|are wide of the mark|are wrong|are not accurate|are premature|are nonsense'),
  ),
  oneOf("that isn't the case|there is no truth in it|it never happened"),
);

const capital = (sentence: string): string => sentence.charAt(0).toUpperCase() + sentence.slice(1);
const FRAMES = [
  (deal: string, turn: string) => ({ text: `${deal}. ${capital(turn)}.` }),
  (deal: string, turn: string) => ({ text: `${deal}, but ${turn}.` }),
  (deal: string, turn: string) => ({ text: `${deal} after a long chase. However, ${turn}.` }),
  (deal: string, turn: string) => ({ title: deal, text: `${capital(turn)}.` }),
  (deal: string, turn: string) => ({
    title: deal,
    text: `It was a busy day in London. ${capital(turn)}.`,
  }),
];

function crossed(turns: fc.Arbitrary<string>, check: (post: object) => void): void {
  const posts = fc.tuple(fc.constantFrom(...DEALS), turns, fc.constantFrom(...FRAMES));
  fc.assert(
    fc.property(
      posts.map(([deal, turn, frame]) => frame(deal, turn)),
      check,
    ),
    SEEDED,
  );
}

test('each deal is written when it stands alone', () => {
  for (const deal of DEALS) assert.doesNotMatch(written(`${deal}.`).titleKo, /임대/);
});

test('a deal that a further sentence makes a loan says so in its title and summary, or is not written', () => {
  crossed(LOANS, (post) => {
    const copy = writeCopy(understood(post));
    for (const text of copy ? [copy.titleKo, copy.summaryKo] : []) assert.match(text, /임대/);
  });
});

for (const [name, turns] of Object.entries({ collapse: COLLAPSES, denial: DENIALS })) {
  test(`a deal with a ${name} says so, or is not written and has no stage beyond a bid`, () => {
    crossed(turns, (post) => {
      const understanding = understood(post);
      const copy = writeCopy(understanding);
      if (copy) assert.match(copy.titleKo, /무산|거절|포기|탈락|부인|답보|아직|없/);
      assert.match(understanding.transferStage, /^(none|offer)$/);
    });
  });
}
