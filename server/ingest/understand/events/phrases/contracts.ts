import { rules } from '../parser/rules';

const CLUB_RENEWS = { kind: 'contract', lead: 'party' } as const;
const PERSON_RENEWS = { kind: 'contract', lead: 'person' } as const;

/** Renewals. "New" or "extension" must be there: a bare contract may be a signing. */
export const contracts = rules`
  contractWord: <length>|improved|CLUB:club|,
  newContract:
    <contractWord>? (new|improved|fresh) <contractWord>* (contract|deal|terms) (offer|proposal)?
    <contractWord>* (contract|deal)? (extension|renewal)
  hisContract: <who> 's? (contract|deal)|contract of <who>
  atClub: (at|with|from|to (stay|remain) (at|with)) <ownClub>
  aim:
    ${CLUB_RENEWS} <newContract> (with|for) <who>|<who> <newContract>|new <who> contract|(extend|extending|renew|renewing) <hisContract>
    ${CLUB_RENEWS} (sign|tie|tying) <who> down? (to|on) <newContract>
  act:
    ${CLUB_RENEWS} (extend~|renew~|(trigger~|activate~) <length>? (extension (in|to|on)|(option|clause) to extend)) <hisContract>
    ${CLUB_RENEWS} (hand~|give~|reward~|tie~ down?) <who> down? (with|to)? <newContract>
  clubStep:
    ${CLUB_RENEWS} <sharedProgress> with <who> (over|on|about|for) (<newContract>|extending (contract|deal|stay)) <atClub>?
    ${{ ...CLUB_RENEWS, step: 'bid' }} (offer|offers|offering) <who> <newContract>|(offer~|send~|make~) <newContract> to <who>
    ${{ ...CLUB_RENEWS, step: 'talks' }} <inTalks>? (contract <talks> with <who>|<who> contract <talks>)
    ${{ ...CLUB_RENEWS, step: 'stalled' }} (halt~|pause~) contract <talks> with <who>
  wish: ${PERSON_RENEWS} (sign|signing)? <newContract> <atClub>?|(extend|extending|renew) CLUB:club? (contract|deal|stay) <atClub>?
  ownAct:
    ${PERSON_RENEWS} (sign~|pen~|handed|given|rewarded with|trigger~|commit~ to|put pen to paper on|commit~ (long term)? future to <ownClub> (with|by (signing|penning)))
        <newContract> <atClub>?|(extend~|renew~) CLUB:club? (contract|deal|stay) <atClub>?
    ${{ kind: 'unclearDeal' }} (sign~|pen~) <length>? (CLUB:club (contract|deal)|(contract|deal) (at|with) CLUB:club)
  ownStep:
    ${{ ...PERSON_RENEWS, step: 'talks' }} <inTalks> contract <talks> <atClub>?
    ${PERSON_RENEWS} <sharedProgress> with CLUB:club (over|on|about) <newContract>
    ${{ ...CLUB_RENEWS, step: 'bid' }} offered <newContract> (by CLUB:club|<atClub>)?
  clause:
    ${CLUB_RENEWS} (CLUB:club and <who>|<who> and CLUB:club) <mood> <sharedProgress> <about>? <newContract> <atClub>? <term>*
    ${PERSON_RENEWS} <who> 's? contract <talks> <atClub>? <mood> <fate>
`;
