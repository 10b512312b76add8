import { rules } from '../parser/rules';

const CLUB_RENEWS = { kind: 'contract', lead: 'party' } as const;
const PERSON_RENEWS = { kind: 'contract', lead: 'person' } as const;

/** Renewals. "New" or "extension" must be there: a bare contract may be a signing. */
export const contracts = rules`
  contractWord: <length>|and? improved|CLUB:club|,
  newContract:
    <contractWord>? (new|improved|fresh) <contractWord>* (contract|deal|deals|terms) (offer|proposal)?
    <contractWord>* (contract|deal)? (extension|renewal)
  hisContract: <who> 's? (contract|deal)|contract of <who>
  atClub: (at|with|from|to (stay|remain) (at|with)) <ownClub>
  settling: commit~ ((long term)? future)? to <ownClub>|end~ (speculation|uncertainty|doubts) (over|about|surrounding) CLUB? future
  telling: ${{ past: true, perfect: true }} <aux> <settling> by
  aim:
    ${CLUB_RENEWS} <newContract> (with|for) <people>|<who> <newContract>|new <who> contract|(extend|extending|renew|renewing) <hisContract>
    ${CLUB_RENEWS} (sign|tie|tying) <who> down? (to|on) <newContract>|<who> to sign <newContract>
  act:
    ${CLUB_RENEWS} (extend~|renew~) <hisContract>
    ${CLUB_RENEWS} (hand~|give~|reward~|tie~ down?) <who> down? (with|to)? <newContract>
  # This takes no mood, since an option that is not taken up leaves a new contract open.
  clubPart:
    ${{ ...CLUB_RENEWS, step: 'done' }} <aux> (trigger~|activate~) (<length>? (extension (in|to|on)|(option|clause) (to extend|in)) <hisContract>|
        <who> 's? <length>? contract (option|extension)) <term>*
  clubStep:
    ${CLUB_RENEWS} <sharedProgress> with <camp> (over|on|about|for) (<newContract>|extending (contract|deal|stay)) <atClub>?
    ${{ ...CLUB_RENEWS, step: 'bid' }} (offer|offers|offering) <who> <newContract>|(offer~|send~|make~) <newContract> to <who>
    ${{ ...CLUB_RENEWS, step: 'talks' }} (<inTalks>|make~ progress in)? (contract <talks> with <camp>|<who> contract <talks>)
    ${{ ...CLUB_RENEWS, step: 'stalled' }} (halt~|pause~) contract <talks> with <who>
  wish:
    ${{ kind: 'unclearDeal' }} <length>? (pre contract)? (deal|contract) with CLUB:club
    ${PERSON_RENEWS} (sign|signing)? <newContract> <atClub>?|(extend|extending|renew) CLUB:club? (contract|deal|stay) <atClub>?
  ownAct:
    ${PERSON_RENEWS} (sign~|pen~|handed|given|rewarded with|trigger~|commit~ to|put pen to paper on|<settling> with)
        <newContract> <atClub>?|(extend~|renew~) CLUB:club? (contract|deal|stay) <atClub>?
    ${{ kind: 'unclearDeal' }} (sign~|pen~) <length>? (CLUB:club (contract|deal)|(contract|deal) (at|with) CLUB:club)
  ownStep:
    ${{ ...PERSON_RENEWS, step: 'talks' }} <inTalks> contract <talks> <atClub>?
    ${PERSON_RENEWS} <sharedProgress> with CLUB:club (over|on|about) <newContract>
    ${{ ...CLUB_RENEWS, step: 'bid' }} offered <newContract> (by CLUB:club|<atClub>)?
  clause:
    ${CLUB_RENEWS} (CLUB:club and <who>|<who> and CLUB:club) <mood> <sharedProgress> <about>? <newContract> <atClub>? <term>*
    ${{ ...PERSON_RENEWS, step: 'done' }} <who> 's? <newContract> <atClub>? <mood> (signed|confirmed|announced) <term>*
    ${{ ...CLUB_RENEWS, step: 'talks' }} <talks> <aux> <underWay> between CLUB:club and <who> <about> <newContract>
    ${{ ...PERSON_RENEWS, step: 'done', mood: 'expected' }} CLUB:club <aux> (expect|expects|confident|optimistic) that? <who> (to|will) sign <newContract> <term>*
    ${PERSON_RENEWS} <who> 's? contract <talks> <atClub>? <mood> <fate>
`;
