import { differ, sameSide, type Absence, type NewsEvent, type Notice } from './event';
import { isNegative } from './kinds';
import { findPhrases } from './parser/find-phrases';
import { cuesIn, type Passage } from './parser/passages';
import { anyOf, type Token } from './parser/tokens';
import { clubsIn } from './people';
import { setOf } from './phrases/vocabulary';
import { settle } from './settle';
import { fill, holds, take, type Group, type Grown } from './terms';

const HARM: Group = ['part', 'harm', 'suspected'];
const LENGTH: Group = [
  'count',
  'countTo',
  'range',
  'unit',
  'bound',
  'spell',
  'until',
  'untilPart',
  'untilYear',
];
const TIME_OUT: Group = [...LENGTH, 'competition', 'round', 'opponent', 'country', 'missing'];
const SANCTION: Group[] = [['offence'], ['body'], ['fine']];
const RECOVERY = setOf('fit|back');

export function growAbsence(
  event: NewsEvent<Absence>,
  { facts, background }: Passage,
): Grown<Absence> {
  const { main, further } = event;
  const other = facts && settle(facts, main.person);
  if (other?.kind !== 'absence') return undefined;
  const vague = !main.part || (main.part === other.part && main.harm === 'injury');
  const hurt = fill(
    vague && holds(other, HARM) && (other.part ?? !main.harm) ? take(main, other, HARM) : main,
    other,
    SANCTION,
  );
  if (background || other.step === 'injured' || other.step === 'forcedOff')
    return { ...event, main: hurt };
  if (other.step === main.step && isNegative(other) !== isNegative(main)) return null;
  if (main.step === 'out' && RECOVERY.has(other.step) && !other.mood) return null;
  if (other.step === 'out' && !isNegative(other)) {
    if (main.step === 'doubtful' && !holds(other, TIME_OUT)) return null;
    const open = main.step === 'injured' || (main.step === 'out' && !holds(main, TIME_OUT));
    const longer =
      main.step === 'out' &&
      holds(other, LENGTH) &&
      (!holds(main, LENGTH) || (!!main.spell && main.spell !== 'season' && !!other.unit));
    if (open || longer) return { ...event, main: take(hurt, other, ['step', 'mood', ...TIME_OUT]) };
    // A headline states flatly what its first sentence only expects.
    const sameMiss = TIME_OUT.every(
      (field) =>
        field === 'bound' ||
        String(main[field as keyof Absence]) === String(other[field as keyof Absence]),
    );
    if (main.step === 'out')
      return {
        ...event,
        main: sameMiss || holds(other, LENGTH) ? fill(hurt, other, [['mood']]) : hurt,
      };
  }
  const isNew = [main, ...further].every(({ step }) => step !== other.step);
  return {
    ...event,
    main: other.step === main.step ? fill(hurt, other, [['mood']]) : hurt,
    further: isNew ? [...further, other] : further,
  };
}

export function growNotice(event: NewsEvent<Notice>, { facts }: Passage): Grown<Notice> {
  const { main } = event;
  if (
    facts?.step !== main.step ||
    facts.person?.name !== main.person?.name ||
    differ(facts.club, main.club)
  )
    return undefined;
  if (isNegative(facts) !== isNegative(main)) return null;
  return {
    ...event,
    main: fill(main, facts, [...SANCTION, ['firstTime'], ['competition'], ['mood'], ['count']]),
  };
}

const isInjuryWord = anyOf(
  'injury|injured|injuries|surgery|operation|strain|knock|fracture|fitness|ruled|sidelined|doubt|scan',
);
const isBanWord = anyOf('ban|banned|suspension|suspended');
/** A court's fine or ban is not football's. */
const isOfLaw = anyOf('driving|speeding|police|magistrates|jail|jailed|arrested|drink');
const NEEDS_NO_INJURY = setOf(
  'training|fit|missedTraining|forcedOff|surgery|banned|suspended|sentOff|leftOut|withdrawn',
);

/** He is out of something named, or the post names an injury. "X misses the Premier League" is neither. */
export function checkAbsence(main: Absence, tokens: Token[]): Absence | null {
  const { step, harm, club, person } = main;
  const isNamed = !person.job && holds({ ...main, competition: undefined }, TIME_OUT);
  const implied = (isNamed || tokens.some(isInjuryWord)) && !tokens.some(isBanWord);
  // "Set for Leeds return" may be a transfer, or a visit to his old club.
  const isElsewhere =
    club && !sameSide(club, person.club) && club.entry?.id !== person.entry?.clubId;
  if (step === 'back' && (isElsewhere || (!main.part && cuesIn(tokens).has('loan')))) return null;
  if (!(harm ?? (implied || NEEDS_NO_INJURY.has(step))) || tokens.some(isOfLaw)) return null;
  // A headline's "three months" is "at least three months" if the post says so anywhere.
  const bounded = findPhrases('count', tokens).find(
    ({ facts }) => facts.bound && facts.count === main.count && facts.unit === main.unit,
  );
  const spell = main.unit ? undefined : main.spell;
  return { ...main, spell, bound: main.bound ?? bounded?.facts.bound };
}

const isGuess = anyOf('supercomputer|predicts|predicted|prediction|predictions|simulation|women|u');
const isLenient = anyOf('suspended|conditional|unconditional');
const FOR_MANAGERS = setOf('backed|underPressure|jobAtRisk');

export function checkNotice(main: Notice, tokens: Token[]): Notice | null {
  const { step, person, club, past, perfect } = main;
  if (tokens.some((token) => isGuess(token) || isOfLaw(token)) || (past && !perfect && !person))
    return null;
  if (FOR_MANAGERS.has(step) && !person?.job) return null;
  if ((step === 'calledUp' || step === 'notCalledUp') && (!main.country || person?.job))
    return null;
  // A sum is written only where it can be nobody else's, and no part of it is suspended.
  const shared =
    main.otherClubs ??
    main.otherPeople ??
    (!person && clubsIn(tokens).some((side) => differ(side, club)));
  const lenient = tokens.some(
    (token, at) => isLenient(token) && tokens[at + 1]?.key !== 'transfer',
  );
  const offences = new Set(findPhrases('offence', tokens).map(({ facts }) => facts.offence));
  const offence = main.offence ?? (offences.size === 1 ? [...offences][0] : undefined);
  return { ...main, offence, fine: shared || lenient ? undefined : main.fine };
}
