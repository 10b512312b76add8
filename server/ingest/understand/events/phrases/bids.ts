import { rules } from '../parser/rules';
import { BUYS, MOVES, SELLS, UNSAID } from './sides';

/** Bids, their answers, prices and release clauses. */
export const bids = rules`
  bidWord:
    <dealWord>
    written|another|any|latest|multiple|several|lowball|serious|significant
    ${{ qualifier: 'formal' }} official|formal
    ${{ qualifier: 'first' }} (opening|first|initial) (official|formal)?
    ${{ qualifier: 'second' }} second
    ${{ qualifier: 'third' }} third
    ${{ qualifier: 'improved' }} (improved|increased|higher) (official|formal)?
    ${{ qualifier: 'new' }} (new|fresh) (official|formal)?
    ${{ qualifier: 'verbal' }} verbal
  bid: <bidWord>* (bid|bids|offer|offers|package? proposal|proposals) <worth>?
  makeBid:
    make~|submit~|send~|lodge~|table~|launch~|present~|place~|put in|return with|proceed with|test (CLUB:from 's)? resolve with|(come~ back|go~ in) with
    ${{ qualifier: 'improved' }} improve~|increase~|raise~|up
  forPlayer: (for|to sign) <wanted> (to join)?
  turnDown: snub~|reject~|turn~ down|rebuff~|knock~ back|refuse~
  answered:
    ${{ step: 'bidRejected' }} (rejected|turned down|knocked back|rebuffed|refused) (by CLUB:from)?
    ${{ step: 'bidAccepted' }} accepted (by CLUB:from)?
  theirBid:
    <bidWord>* (CLUB:to 's?)? <bid> (from CLUB:to)? <forPlayer> (from CLUB:to|of MONEY:fee)?
    ${{ person: UNSAID }} <bidWord>* CLUB:to 's? <bid>|<bid> from CLUB:to
  price: asking? price tag?|valuation
  clubStep:
    ${{ ...BUYS, step: 'bid' }} <makeBid>? <bid> (to CLUB:from <worth>?)? <forPlayer> (to CLUB:from)? (: MONEY:fee <addOns>?)?|(bid~|offer|offers|
        offering) CLUB:from? MONEY:fee <addOns>? <forPlayer>
    ${{ ...BUYS, step: 'bidRejected' }} fail~ (with|in) <bid> <forPlayer>
    ${{ ...BUYS, step: 'clauseTriggered' }} (trigger~|activate~|pay~|meet~) (<who> 's? MONEY:releaseClause? release? clause|MONEY:releaseClause?
        release clause (for|of|to sign) <who>)
    ${BUYS} (have|has|had|see~) <bid> (<forPlayer> <answered>|<answered> <forPlayer>)
    ${{ ...SELLS, step: 'bidRejected' }} <turnDown> <theirBid>
    ${{ ...SELLS, step: 'bidAccepted' }} accept~ <theirBid>
    ${{ ...SELLS, step: 'bidReceived' }} receive~ <theirBid>
    ${{ ...SELLS, step: 'rebuffed' }} <turnDown> (CLUB:to 's?)? <bidWord>* (approach|approaches|enquiry|interest) (from CLUB:to)? (for|in) <who>
    ${{ ...SELLS, step: 'contact' }} (approached by CLUB:to|receive~ <bidWord>* (approach|approaches|enquiry|enquiries) (from CLUB:to)?) (for|over|
        about) <who>
    ${{ ...SELLS, step: 'valued' }} (want|wants|demand~|ask~ for?|seek~|hold~ out for|insist~ on) MONEY:fee (package|fee)? (for|to sell) <who>|(set|
        sets|slap~|place~|put) (MONEY:fee <price>|<price> of MONEY:fee) (for|on) <who>|value~ <people> at (british record)? MONEY:fee
    ${{ ...SELLS, step: 'priced' }} (set|sets|name~|make~) <price> for <who>
    ${{ ...SELLS, step: 'bidReceived', mood: 'expected' }} (brace~ for|expect|expecting) <theirBid>
  clubPart:
    ${{ ...BUYS, step: 'bid' }} 's? <bid> (to CLUB:from)? <forPlayer> (was|is) worth MONEY:fee <addOns>? package? <term>*
    # Without "have", a club that is "offered £50m" may be receiving it.
    ${{ ...BUYS, step: 'bid' }} have offered CLUB:from? MONEY:fee <addOns>? <forPlayer> <term>*
    ${BUYS} 's? <bid> <forPlayer> (<aux>|was) <answered>
  ownStep:
    ${{ ...MOVES, step: 'valued' }} valued at MONEY:fee
    ${{ ...MOVES, step: 'hasClause' }} has (MONEY:releaseClause <window>? release clause|release clause of MONEY:releaseClause) (in CLUB:from?
        contract)?
`;
