import { isDeal, type Adjunct, type Claim } from './event';
import { isDeparture, isHalted, phaseOf, reaches } from './kinds';
import type { ParsedPost } from './parse-post';
import { findPhrases, type Found } from './parser/find-phrases';
import { cuesIn, type Passage } from './parser/passages';
import { anyOf, type Token } from './parser/tokens';
import { clubsIn, isParty, peopleIn } from './people';
import { setOf } from './phrases/vocabulary';

const OF_A_RUN = 'winless|defeats|fewWins|afterResult|poorResults|standing';
const OF_A_FUTURE = 'suitors|links|courted|expiry|timeLeft';
const FITTING = {
  sacking: setOf(`tenure|${OF_A_RUN}|relegation|promotion|personalReasons|${OF_A_FUTURE}|atExpiry`),
  pressure: setOf(OF_A_RUN),
  exit: setOf(`tenure|relegation|personalReasons|${OF_A_FUTURE}|atExpiry`),
  collapse: setOf('medicalProblem|personalReasons|suitors'),
  appointment: setOf('vacancy|suitors|links|rivals'),
  renewal: setOf('suitors|links|oldExpiry'),
  signing: setOf('suitors|links|rivals|atExpiry|earlierBid'),
  open: setOf(`${OF_A_FUTURE}|rivals|earlierBid`),
  injury: setOf('hurtInTraining|hurtOnDuty|hurtInMatch|afterSurgery|outSince|notSerious'),
  return: setOf('outSince'),
  none: setOf(''),
};

/** Which adjuncts can be about this kind of news. */
function fittingFor(main: Claim): ReadonlySet<string> {
  if (main.kind === 'absence') {
    if (['banned', 'suspended', 'sentOff', 'leftOut'].includes(main.step)) return FITTING.none;
    return ['fit', 'back', 'training'].includes(main.step) ? FITTING.return : FITTING.injury;
  }
  if (!isDeal(main))
    return main.person?.job && 'step' in main && /backed|Pressure|Risk/.test(main.step)
      ? FITTING.pressure
      : FITTING.none;
  const settled = reaches(main.step, 'agreed') && !main.mood;
  if (isDeparture(main.kind)) return main.job ? FITTING.sacking : FITTING.exit;
  if (phaseOf(main.step) === 'off' && main.kind === 'move') return FITTING.collapse;
  if (main.kind === 'appointment') return FITTING.appointment;
  if (main.kind === 'move') return settled ? FITTING.signing : FITTING.open;
  return settled && main.kind !== 'stay' ? FITTING.renewal : FITTING.open;
}

/** These open with "after" or "because", so they explain only the clause that they hang on. */
const HANGING = setOf(
  'medicalProblem|personalReasons|afterResult|poorResults|relegation|promotion|vacancy|tenure|standing',
);
const isOfAnotherTime = anyOf('YEAR|SEASON|previously|previous|ago|former|once|if|would|last');
const isHurtWord =
  anyOf(`injury|injured|injuring|suffers|suffered|suffering|sustained|sustaining|picked|picking|off|hurt|
  breaks|broken|breaking|ruptures|ruptured|rupturing|tore|problem|knock|strain|fracture|limps|limping`);
const isOtherOccasion = anyOf(
  'return|returns|back|miss|play|feature|available|fit|out|start|involved|scored',
);
const isOldInjury = anyOf('returned|recovered|had');

/** A match or a training session is where he was hurt only if the last thing told before it is the injury. */
function isWhereHurt({ before, words }: Found): boolean {
  const told = [...before, ...words.slice(0, 1)].findLast(
    (token) => isHurtWord(token) || isOtherOccasion(token),
  );
  return !!told && isHurtWord(told) && !before.some(isOldInjury);
}

/** Whether the words `around` an adjunct leave it true, of now and of this story. */
function holdsUp(found: Found, around: Token[], main: Claim): boolean {
  const { adjunct: kind = '', opponent, outcome, predecessor, rivals, club } = found.facts;
  const cues = cuesIn(around);
  if (cues.has('negation') || cues.has('undoing') || around.some(isOfAnotherTime)) return false;
  if (opponent && isParty(opponent, main)) return false;
  if (kind.startsWith('hurt')) return isWhereHurt(found);
  if (cues.has('hedge') && !rivals) return false;
  if (kind === 'afterResult') return !!opponent && outcome !== 'won';
  if (kind === 'afterSurgery' && !('step' in main && main.step === 'out')) return false;
  if (kind === 'earlierBid') return !isHalted(main);
  if (kind === 'vacancy') return predecessor?.name !== main.person?.name;
  // Beside another club or player, a run of results or a contract may be theirs.
  const clubs = [...clubsIn(around), ...(club ? [club] : [])];
  const isOurs = peopleIn(around).every(({ name }) => name === main.person?.name);
  return kind === 'tenure' || (isOurs && clubs.every((side) => isParty(side, main)));
}

interface Located {
  adjunct: Adjunct;
  /** The words that it accounts for. */
  words: Token[];
  passage: Passage;
}

/** The adjuncts among the passages that are `sure` to be the story's. `used` are those that gave it a clause. */
export function readAdjuncts(
  post: ParsedPost,
  main: Claim,
  sure: Passage[],
  used: Passage[],
): Located[] {
  const fitting = fittingFor(main);
  return post.sentences.flatMap(({ sentence, tokens, passages }) => {
    if (!passages.some((passage) => sure.includes(passage))) return [];
    const hasClause = sentence.role === 'headline' || used.some((one) => one.sentence === sentence);
    return findPhrases('adjunct', tokens).flatMap((found) => {
      const adjunct = found.facts as Adjunct;
      const earlier = passages.filter(({ start }) => start <= found.start);
      const passage = earlier.pop();
      if (!passage || !fitting.has(adjunct.adjunct)) return [];
      const hangs = HANGING.has(adjunct.adjunct);
      const hangsOnOurs = hasClause && earlier.every((one) => one.background || sure.includes(one));
      // A "who" is about the name before it, and a clause that was read has no other words to doubt.
      const from = passage.start - Number(passage.link.startsWith('wh'));
      const isRead = passage.facts && !passage.background && !hangs;
      const near = isRead ? [] : tokens.slice(from, passage.start + passage.tokens.length);
      const rivals = adjunct.rivals?.filter((side) => !isParty(side, main));
      const isOurs = (hangs ? hangsOnOurs : sure.includes(passage)) && rivals?.length !== 0;
      const around = near.filter((token) => !found.words.includes(token));
      return isOurs && holdsUp(found, around, main)
        ? [{ adjunct: { ...adjunct, rivals }, words: found.words, passage }]
        : [];
    });
  });
}
