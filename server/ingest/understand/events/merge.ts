import type { Claim, Facts } from './event';
import { isNegative } from './kinds';

type Field = keyof Facts;

/** Facts that only make sense together. A group is taken whole from one clause. */
const PRICE: Field[] = ['fee', 'addOns', 'hasAddOns', 'ceiling', 'price', 'feeReported'];
const TIME_OUT: Field[] = [
  'count',
  'countTo',
  'range',
  'unitKo',
  'countBound',
  'spellKo',
  'seasonOver',
  'untilKo',
  'untilYear',
  'competition',
  'roundKo',
  'opponent',
  'abroadKo',
];
const singly = (...fields: Field[]): Field[][] => fields.map((field) => [field]);

const DEAL_GROUPS: Field[][] = [
  ['buyClause', 'buyFee'],
  ['hasSellOn', 'sellOnPercent'],
  ['years', 'months', 'seasonLong'],
  ['untilYear', 'untilKo'],
  ...singly('basis', 'clubRecord', 'loanFee', 'releaseClause', 'weeklyWage', 'extraYear'),
  ...singly('conditionKo', 'windowKo', 'jobKo', 'predecessor'),
];
const HARM: Field[] = ['bodyPartKo', 'harmKo', 'suspected'];

const holds = (facts: Facts, group: Field[]): boolean =>
  group.some((field) => facts[field] !== undefined);

function take(main: Claim, other: Facts, group: Field[]): Claim {
  return { ...main, ...Object.fromEntries(group.map((field) => [field, other[field]])) };
}

/** Takes each group that `main` lacks, or that `other` repeats with more in it. */
function fill(main: Claim, other: Facts, groups: Field[][]): Claim {
  const extendsMain = (group: Field[]): boolean =>
    group.every((field) => main[field] === undefined || main[field] === other[field]);
  return groups.reduce(
    (claim, group) =>
      holds(other, group) && extendsMain(group) ? take(claim, other, group) : claim,
    main,
  );
}

/** Steps at which a sum is the price of the deal, and not a bid or a valuation. */
const PRICED_STEPS = new Set<Facts['step']>([
  'wonRace',
  'agreed',
  'papersSigned',
  'done',
  'bidAccepted',
  'clauseTriggered',
  'personalTerms',
  'medical',
  'medicalUnderWay',
  'medicalTaken',
  'medicalPassed',
]);

function mergeDeal(main: Claim, other: Facts): Claim {
  const bothPriced = PRICED_STEPS.has(main.step) && (!other.step || PRICED_STEPS.has(other.step));
  const sameStep = main.step === other.step;
  const { basis } = other;
  if (isNegative(other) !== isNegative(main)) return main;
  if (!bothPriced && !sameStep) return basis ? fill(main, { basis }, [['basis']]) : main;
  const merged = fill(main, other, DEAL_GROUPS);
  // A headline rounds the fee and adds the add-ons in, so the body's breakdown replaces it.
  const capped = other.fee?.bound === 'upTo' && main.fee?.bound === 'exact';
  const fuller = other.fee && (other.hasAddOns ?? other.ceiling ?? capped) && !main.addOns;
  const priced = !holds(main, PRICE) || fuller ? take(merged, other, PRICE) : merged;
  return sameStep ? fill(priced, other, singly('qualifierKo', 'agreementKo')) : priced;
}

function mergeInjury(main: Claim, other: Facts): Claim {
  const vague =
    !main.bodyPartKo || (main.bodyPartKo === other.bodyPartKo && main.harmKo === '부상');
  const hurt = vague && holds(other, HARM) ? take(main, other, HARM) : main;
  if (other.step !== 'out' || isNegative(other) || isNegative(main)) return hurt;
  const open = main.step === 'injured' || (main.step === 'out' && !holds(main, TIME_OUT));
  const longer = main.step === 'out' && !!main.opponent && !!(other.unitKo ?? other.spellKo);
  if (open || longer) return take(hurt, other, ['step', 'mood', ...TIME_OUT]);
  return main.step === 'out' ? fill(hurt, other, [['mood']]) : hurt;
}

/** Adds what another clause about the same event says. Where they disagree, the first one stands. */
export function merge(main: Claim, other: Facts): Claim {
  switch (main.kind) {
    case 'injury':
      return mergeInjury(main, other);
    case 'ban':
    case 'charge':
    case 'fine':
    case 'deduction':
    case 'death':
      return fill(main, other, singly('offenceKo', 'bodyKo', 'fine', 'ageAtDeath'));
    case 'award':
      return other.spellKo === main.spellKo ? fill(main, other, singly('competition')) : main;
    case 'notice':
      return other.step === main.step ? fill(main, other, singly('firstTime', 'bodyKo')) : main;
    case 'result':
    case 'redCard':
    case 'leftOut':
    case 'cupDraw':
      return main;
    default:
      return mergeDeal(main, other);
  }
}
