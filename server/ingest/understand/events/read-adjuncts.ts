import { isDeal, sameSide, type Adjunct, type Claim } from './event';
import { isDeparture, isHalted, phaseOf, rankOf, type AdjunctKind } from './kinds';
import type { ParsedPost } from './parse-post';
import { findPhrases, type Found } from './parser/find-phrases';
import { cuesIn, type Passage } from './parser/passages';
import { anyOf, type Token } from './parser/tokens';
import { clubsIn, isParty, peopleIn } from './people';
import { setOf } from './phrases/vocabulary';

const OF_A_RUN = 'winless|defeats|fewWins|afterResult|poorResults|standing';
const FITTING = {
  sacking: setOf(`tenure|${OF_A_RUN}|relegation|promotion|personalReasons|suitors|expiry|atExpiry`),
  pressure: setOf(OF_A_RUN),
  exit: setOf('tenure|relegation|personalReasons|suitors|expiry|atExpiry'),
  collapse: setOf('medicalProblem|termsDispute|personalReasons|suitors'),
  appointment: setOf('vacancy|suitors|rivals'),
  renewal: setOf('suitors|oldExpiry'),
  signing: setOf('suitors|rivals'),
  open: setOf('suitors|rivals|expiry|relegation'),
  injury: setOf('hurtInTraining|hurtOnDuty|hurtInMatch|outSince'),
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
  const settled = rankOf(phaseOf(main.step)) >= rankOf('agreed') && !isHalted(main);
  if (isDeparture(main.kind)) return main.job ? FITTING.sacking : FITTING.exit;
  if (phaseOf(main.step) === 'off' && main.kind === 'move') return FITTING.collapse;
  if (main.kind === 'appointment') return FITTING.appointment;
  if (main.kind === 'move') return settled && !main.mood ? FITTING.signing : FITTING.open;
  return settled && !main.mood && main.kind !== 'stay' ? FITTING.renewal : FITTING.open;
}

/** These open with "after" or "because", so they explain only the clause that they hang on. */
const HANGING = setOf(
  'medicalProblem|termsDispute|personalReasons|afterResult|poorResults|relegation|promotion|vacancy|tenure|standing',
);
const isOfAnotherTime = anyOf('YEAR|SEASON|previously|previous|ago|former|once|if|would|last');
const isHurtWord = anyOf(
  'injury|injured|suffered|sustained|suffering|sustaining|suffers|picked|picking|off|hurt|broken|breaks|breaking|ruptures|problem|knock|strain|fracture',
);
const isFutureWord = anyOf(
  'return|returns|back|miss|play|feature|available|fit|out|start|involved',
);

function holdsUp(
  adjunct: Adjunct,
  { before, after }: Found,
  around: Token[],
  main: Claim,
): boolean {
  const kind: AdjunctKind = adjunct.adjunct;
  const cues = cuesIn(around);
  if (cues.has('negation') || cues.has('undoing') || around.some(isOfAnotherTime)) return false;
  if (kind.startsWith('hurt')) {
    const told = [...before, ...(before.length === 0 ? [] : [])].findLast(
      (token) => isHurtWord(token) || isFutureWord(token),
    );
    return (!told || isHurtWord(told)) && !(adjunct.opponent && isParty(adjunct.opponent, main));
  }
  if (cues.has('hedge') && !adjunct.rivals) return false;
  if (kind === 'afterResult')
    return !!adjunct.opponent && adjunct.outcome !== 'won' && !isParty(adjunct.opponent, main);
  if (kind === 'tenure') return adjunct.unit !== 'match' || after.length > 0;
  if (kind === 'vacancy') return adjunct.predecessor?.name !== main.person?.name;
  // Beside another club or player, a run of results or a contract may be theirs.
  const strangers =
    clubsIn(around).some((side) => !isParty(side, main)) ||
    peopleIn(around).some(({ name }) => name !== main.person?.name);
  const { club } = adjunct as Adjunct & { club?: Claim['club'] };
  return !strangers && (!club || isParty(club, main));
}

/** The story's adjuncts, one of each kind, and the tokens that they account for. */
export function readAdjuncts(
  post: ParsedPost,
  main: Claim,
  sure: Passage[],
  used: Passage[],
): { adjunct: Adjunct; tokens: Token[]; passage: Passage }[] {
  const fitting = fittingFor(main);
  return post.sentences.flatMap(({ sentence, tokens, passages }) => {
    if (!passages.some((passage) => sure.includes(passage))) return [];
    const hasClause =
      sentence.role === 'headline' || used.some((passage) => passage.sentence === sentence);
    return findPhrases('adjunct', tokens).flatMap((found) => {
      const adjunct = found.facts as Adjunct;
      const at = passages.findLastIndex(({ start }) => start <= found.start);
      const passage = passages[at];
      const hangs = HANGING.has(adjunct.adjunct);
      const hangsOnOurs =
        hasClause && passages.slice(0, at).every((one) => sure.includes(one) || one.background);
      if (
        !passage ||
        !fitting.has(adjunct.adjunct) ||
        !(hangs ? hangsOnOurs : sure.includes(passage))
      )
        return [];
      const words = tokens.slice(found.start, found.end);
      const around = passage.tokens.filter((token) => !words.includes(token));
      const rivals = adjunct.rivals?.filter(
        (side) => !isParty(side, main) && !sameSide(side, main.person?.club),
      );
      const ok =
        rivals?.length !== 0 &&
        holdsUp(adjunct, found, passage.facts && !passage.background && !hangs ? [] : around, main);
      return ok ? [{ adjunct: { ...adjunct, rivals }, tokens: words, passage }] : [];
    });
  });
}
