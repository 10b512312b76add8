/** Things that are negotiated, and so pass through steps. */
export type DealKind =
  | 'move'
  /** A deal with a player that may be a signing or a renewal. */
  | 'unclearDeal'
  | 'contract'
  | 'appointment'
  | 'exit'
  | 'stay'
  | 'release'
  | 'termination'
  | 'recall'
  | 'loanEnd'
  | 'sacking'
  | 'resignation'
  | 'retirement';

export type Kind =
  | DealKind
  | 'injury'
  | 'ban'
  | 'charge'
  | 'fine'
  | 'deduction'
  | 'leftOut'
  | 'award'
  | 'redCard'
  | 'death'
  | 'notice'
  | 'result'
  | 'cupDraw';

export type DealStep =
  | 'linked'
  | 'monitoring'
  | 'interest'
  | 'shortlisted'
  | 'target'
  | 'topTarget'
  | 'joinedRace'
  | 'inRace'
  | 'leadingRace'
  | 'wonRace'
  | 'valued'
  | 'priced'
  | 'priceCut'
  | 'chose'
  | 'hinted'
  | 'balked'
  | 'undecided'
  | 'boosted'
  | 'hindered'
  | 'blocked'
  | 'courted'
  | 'offered'
  | 'missedOut'
  | 'notForSale'
  | 'requested'
  | 'enquiry'
  | 'contact'
  | 'talks'
  | 'talksHeld'
  | 'advancedTalks'
  | 'bid'
  | 'bidReceived'
  | 'bidRejected'
  | 'bidAccepted'
  | 'rebuffed'
  | 'hijacking'
  | 'hasClause'
  | 'clauseTriggered'
  | 'agreed'
  | 'papersSigned'
  | 'personalTerms'
  | 'medical'
  | 'medicalUnderWay'
  | 'medicalAllowed'
  | 'medicalTaken'
  | 'medicalPassed'
  | 'medicalFailed'
  | 'done'
  | 'refused'
  | 'cooled'
  | 'withdrew'
  | 'delayed'
  | 'stalled'
  | 'inDoubt'
  | 'collapsed';

export type InjuryStep =
  | 'injured'
  | 'out'
  | 'doubtful'
  | 'forcedOff'
  | 'scan'
  | 'setback'
  | 'missedTraining'
  | 'surgery'
  | 'training'
  | 'fit'
  | 'assessed'
  | 'spared'
  | 'scare'
  | 'back';

/** How a step is held. A claim with no mood states it as fact. */
export type Mood =
  | 'set'
  | 'expected'
  | 'close'
  | 'could'
  | 'preparing'
  | 'planning'
  | 'trying'
  | 'considering'
  | 'wanting'
  | 'willing'
  | 'confident'
  | 'decided'
  | 'needed'
  | NegativeMood;

const NEGATIVE_MOODS = [
  'not',
  'notYet',
  'willNot',
  'unlikely',
  'noPlan',
  'notTrying',
  'unwilling',
  'denied',
] as const;
type NegativeMood = (typeof NEGATIVE_MOODS)[number];

export function isNegative({ mood }: { mood?: Mood }): boolean {
  return NEGATIVE_MOODS.some((negative) => negative === mood);
}
