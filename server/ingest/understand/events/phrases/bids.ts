import { by, type Phrases } from '../parser/pattern';
import { BUYS, MOVES, SELLS, UNSAID } from './sides';

/** Bids, their answers, prices and release clauses. */
export const bids: Phrases = {
  bidWord: [
    '<dealWord>',
    'written|another|any|latest|multiple|several|lowball|serious|significant',
    ...by('qualifier', {
      formal: 'official|formal',
      first: '(opening|first|initial) (official|formal)?',
      second: 'second',
      third: 'third',
      improved: '(improved|increased|higher) (official|formal)?',
      new: '(new|fresh) (official|formal)?',
      verbal: 'verbal',
    }),
  ],
  bid: ['<bidWord>* (bid|bids|offer|offers|package? proposal|proposals) <worth>?'],
  makeBid: [
    'make~|submit~|send~|lodge~|table~|launch~|present~|place~|put in|return with|proceed with|(come~ back|go~ in) with',
    ['improve~|increase~|raise~|up', { qualifier: 'improved' }],
  ],
  forPlayer: ['(for|to sign) <wanted> (to join)?'],
  turnDown: ['snub~|reject~|turn~ down|rebuff~|knock~ back|refuse~'],
  answered: by('step', {
    bidRejected: '(rejected|turned down|knocked back|rebuffed|refused) (by CLUB:from)?',
    bidAccepted: 'accepted (by CLUB:from)?',
  }),
  theirBid: [
    "<bidWord>* (CLUB:to 's?)? <bid> (from CLUB:to)? <forPlayer> (from CLUB:to|of MONEY:fee)?",
    ["<bidWord>* CLUB:to 's? <bid>|<bid> from CLUB:to", { person: UNSAID }],
  ],
  price: ['asking? price tag?|valuation'],

  clubStep: [
    ...by(
      'step',
      {
        bid: `<makeBid>? <bid> (to CLUB:from <worth>?)? <forPlayer> (to CLUB:from)? (: MONEY:fee <addOns>?)?|
          (bid~|offer|offers|offering) CLUB:from? MONEY:fee <addOns>? <forPlayer>`,
        bidRejected: 'fail~ (with|in) <bid> <forPlayer>',
        clauseTriggered: `(trigger~|activate~|pay~|meet~) (<who> 's? MONEY:releaseClause? release? clause|
          MONEY:releaseClause? release clause (for|of|to sign) <who>)`,
        valued: '(told to|told they must|need to|have to) pay MONEY:fee <forPlayer>',
      },
      BUYS,
    ),
    ['(made|sent|submitted) no <bid> <forPlayer>', { ...BUYS, step: 'bid', mood: 'not' }],
    ['(have|has|had|see~) <bid> (<forPlayer> <answered>|<answered> <forPlayer>)', BUYS],
    ...by(
      'step',
      {
        bidRejected: '<turnDown> <theirBid>',
        bidAccepted: 'accept~ <theirBid>',
        bidReceived: 'receive~ <theirBid>',
        rebuffed:
          "<turnDown> (CLUB:to 's?)? <bidWord>* (approach|approaches|enquiry|interest) (from CLUB:to)? (for|in) <who>",
        contact:
          '(approached by CLUB:to|receive~ <bidWord>* (approach|approaches|enquiry|enquiries) (from CLUB:to)?) (for|over|about) <who>',
        valued: `(want|wants|demand~|ask~ for?|seek~|hold~ out for|insist~ on) MONEY:fee (package|fee)? (for|to sell) <who>|
          (set|sets|slap~|place~|put) (MONEY:fee <price>|<price> of MONEY:fee) (for|on) <who>|value~ <people> at (british record)? MONEY:fee`,
        priced: '(set|sets|name~|make~) <price> for <who>',
      },
      SELLS,
    ),
    [
      '(brace~ for|expect|expecting) <theirBid>',
      { ...SELLS, step: 'bidReceived', mood: 'expected' },
    ],
  ],
  clubPart: [
    // Without "have", a club that is "offered £50m" may be receiving it.
    ['have offered CLUB:from? MONEY:fee <addOns>? <forPlayer> <term>*', { ...BUYS, step: 'bid' }],
    ["'s? <bid> <forPlayer> (<aux>|was) <answered>", BUYS],
    [
      "'s? <bid> (to CLUB:from)? <forPlayer> (:|(was|is)? worth) MONEY:fee <addOns>? package? <term>*",
      { ...BUYS, step: 'bid' },
    ],
  ],
  ownStep: [
    ['valued at MONEY:fee', { ...MOVES, step: 'valued' }],
    ['valued at (british record)? MONEY:fee by CLUB:club', { ...SELLS, step: 'valued' }],
    ['subject of <bid> from <clubs>', { ...BUYS, step: 'bid' }],
    [
      'has (MONEY:releaseClause <window>? release clause|release clause of MONEY:releaseClause) (in CLUB:from? contract)?',
      { ...MOVES, step: 'hasClause' },
    ],
  ],
};
