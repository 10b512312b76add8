import type { Phrases } from '../parser/pattern';

const CUP_DRAW = { kind: 'cupDraw' } as const;

/** Who meets whom. The word "draw" must be there, or it is a preview of a tie that was long known. */
export const cupDraws: Phrases = {
  stage: ['<round>', 'last NUMBER:lastOf', 'round of NUMBER:lastOf'],
  tie: ['COMPETITION:competition <stage>?', '<stage> of COMPETITION:competition'],
  meets: [
    '(face|play|meet|get|take on|handed|paired with) <them> (tie|test|clash)?',
    ['(host|v|vs|at home to) <them>', { venue: 'home' }],
    ['(visit|travel to|go to|away to|away at|(face|handed) trip to) <them>', { venue: 'away' }],
  ],
  drawnWith: [
    '(drawn (against|with|to (face|play))|draw|draws|paired with) <them>',
    ['(drawn at home (to|against)|drawn to host) <them>', { venue: 'home' }],
    ['drawn away (to|at|against) <them>', { venue: 'away' }],
  ],
  /** `otherClubs` holds the further ties, two clubs to each. */
  furtherTie: [
    '(,|and|as|while|, while) CLUB:otherClubs (will|to)? (v|vs|face|play|meet|get|host|visit|(travel|go|away) to) CLUB:otherClubs',
  ],
  clause: [
    ['CLUB:club (will|to) <meets> in <tie> (after|following)? draw', CUP_DRAW],
    ['CLUB:club <aux> <drawnWith> in <tie> <furtherTie>*', CUP_DRAW],
    ['<tie> draw (:|-) CLUB:club (will|to)? <meets> (in <stage>)? <furtherTie>*', CUP_DRAW],
  ],
};
