import type { Phrases } from '../parser/pattern';
import { BUYS, MOVES, SELLS } from './sides';
import { koreanRules } from './vocabulary';

/** Bids, their answers, prices and release clauses. */
export const bids: Phrases = {
  bidWord: [
    '<dealWord>',
    'written|concrete|fresh|another|any|latest|multiple|several|lowball',
    ...koreanRules('qualifierKo', {
      'official|formal': '공식',
      '(opening|first|initial) (official|formal)?': '첫',
      '(improved|increased) (official|formal)?': '상향',
      'new (official|formal)?': '추가',
      second: '두 번째',
      third: '세 번째',
      verbal: '구두',
    }),
  ],
  bidNoun: ['<bidWord>* (bid|bids|offer|offers|package? proposal|proposals) <worth>?'],
  makeBid: [
    'make~|submit~|send~|lodge~|table~|launch~|present~|place~|put in|return with|proceed with|come~ back with|go~ in with|put forward|step~ up with',
    ['improve~|increase~|raise~|up', { qualifierKo: '상향' }],
  ],
  forPlayer: ['(for|to sign) <wanted>', 'for <wanted> to join'],
  turnDown: ['snub~|reject~|turn~ down|rebuff~|knock~ back|refuse~'],
  refused: ['rejected|turned down|knocked back|rebuffed|refused'],
  theirBid: [
    "(CLUB:to 's?)? <bidNoun> (from CLUB:to)? <forPlayer> (from CLUB:to|of MONEY:fee)?",
    "(CLUB:to 's?)? <bidWord>* <who> (bid|offer) (from CLUB:to)?",
    '<bidWord>* CLUB:to <bidNoun> <forPlayer>',
  ],

  clause: [
    [
      "<clubs> <mood> (<makeBid>|test CLUB:from 's? resolve with) <bidNoun> (to CLUB:from <worth>?)? <forPlayer> (to CLUB:from)? (: MONEY:fee <addOns>?)? <term>*",
      { ...BUYS, step: 'bid' },
    ],
    ['<clubs> <mood> <makeBid>? <bidWord>* <who> (bid|offer) <term>*', { ...BUYS, step: 'bid' }],
    [
      '<clubs> <mood> (bid~|offer|offers|offering) CLUB:from? MONEY:fee <addOns>? <forPlayer> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    [
      '<clubs> have offered CLUB:from? MONEY:fee <addOns>? <forPlayer> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    [
      '<clubs> <aux> (made|sent|submitted) no <bidNoun> <forPlayer> <term>*',
      { ...BUYS, step: 'bid', mood: 'not' },
    ],
    [
      '<clubs> <aux> (have|has|had|see~) <bidNoun> (<forPlayer> <refused> (by CLUB:from)?|<refused> (by CLUB:from)? <forPlayer>) <term>*',
      { ...BUYS, step: 'bidRejected' },
    ],
    [
      "CLUB:club 's? <bidNoun> <forPlayer> (<aux>|was) <refused> (by CLUB:from)?",
      { ...BUYS, step: 'bidRejected' },
    ],
    [
      '<clubs> <aux> (have|has|had|see~) <bidNoun> (<forPlayer> accepted (by CLUB:from)?|accepted (by CLUB:from)? <forPlayer>) <term>*',
      { ...BUYS, step: 'bidAccepted' },
    ],
    [
      '<clubs> <mood> <turnDown> <theirBid> (this <window>|in <window>)?',
      { ...SELLS, step: 'bidRejected' },
    ],
    ['<clubs> <mood> accept~ <theirBid>', { ...SELLS, step: 'bidAccepted' }],
    ['<clubs> <mood> receive~ <theirBid>', { ...SELLS, step: 'bidReceived' }],
    [
      "<clubs> <mood> (trigger~|activate~|pay~|meet~) (<who> 's? MONEY:releaseClause? release? clause|MONEY:releaseClause? release clause (for|of|to sign) <who>) <term>*",
      { ...BUYS, step: 'clauseTriggered' },
    ],
    [
      '<clubs> <mood> (want|wants|demand~|ask~ for?) MONEY:fee (for|to sell) <who>',
      { ...SELLS, step: 'valued' },
    ],
    ['<subject> <aux> valued at MONEY:fee (this <window>)?', { ...MOVES, step: 'valued' }],
    [
      '<subject> <mood> (<turnDown>|snub~) (CLUB:to (bid|offer|proposal|approach)?|<bidNoun> from CLUB:to)',
      { ...MOVES, step: 'refused' },
    ],
    [
      "<clubs> <mood> <turnDown> (<bidWord>* (approach|approaches|enquiry|enquiries) (from CLUB:to)? for|CLUB:to 's? (interest in|(approach|enquiry) for)) <who>",
      { ...SELLS, step: 'rebuffed' },
    ],
    ['<clubs> <aux> fail~ (with|in) <bidNoun> <forPlayer>', { ...BUYS, step: 'bidRejected' }],
    [
      "CLUB:club 's? <bidNoun> (to CLUB:from)? <forPlayer> (was|is)? worth MONEY:fee <addOns>? package? <term>*",
      { ...BUYS, step: 'bid' },
    ],
    ["CLUB:club 's? <bidNoun> <forPlayer> is? imminent", { ...BUYS, step: 'bid', mood: 'set' }],
    [
      '<clubs> <mood> set MONEY:fee (asking price|price tag|price) (for|on) <who>',
      { ...SELLS, step: 'valued' },
    ],
    [
      '<subject> has secret? MONEY:releaseClause <window>? release clause ((in|into) contract (at CLUB:from)?)? (that? becomes active in <window>)?',
      { ...MOVES, step: 'hasClause' },
    ],
    ['no <bidNoun> yet? from CLUB:club for <who> yet?', { ...BUYS, step: 'bid', mood: 'not' }],
    [
      '<clubs> <mood> <bidWord>* (bid|offer|proposal) <worth>? (to CLUB:from)? <forPlayer> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    [
      '<clubs> <aux> <wrapper> (pay|spend) MONEY:fee <addOns>? (for|on|to sign) <wanted> <term>*',
      { ...BUYS, step: 'bid' },
    ],
    [
      '<clubs> <aux> (open to offers) for <who> <term>*',
      { ...SELLS, step: 'done', mood: 'willing' },
    ],
    ['<clubs> <aux> (put|puts) <who> up for sale', { ...SELLS, step: 'done', mood: 'trying' }],
    [
      '<clubs> <mood> (slap~|place~|put) MONEY:fee (asking price|price tag|valuation) on <who>',
      { ...SELLS, step: 'valued' },
    ],
    [
      '<clubs> <aux> (braced for|expect|expecting) <bidNoun> (from CLUB:to)? for <who>',
      { ...SELLS, step: 'bidReceived', mood: 'expected' },
    ],
    [
      '<subject> <aux> valued at (british record)? MONEY:fee by CLUB:club',
      { ...SELLS, step: 'valued' },
    ],
    ['<clubs> <mood> insist on MONEY:fee (package|fee)? for <who>', { ...SELLS, step: 'valued' }],
    [
      "CLUB:club 's? <bidNoun> <forPlayer> <source>? : MONEY:fee <addOns>? <term>*",
      { ...BUYS, step: 'bid' },
    ],
    ['<subject> <mood> subject of <bidNoun> from <clubs>', { ...BUYS, step: 'bid' }],
    [
      "<clubs> <aux> (brace|braced|bracing) for (CLUB:to 's?)? <bidWord>* <who> (bid|offer)",
      { ...SELLS, step: 'bidReceived', mood: 'expected' },
    ],
    [
      '<clubs> <aux> (expect|expecting|anticipate|braced for) <bidWord>* CLUB:to <bidNoun> for <who>',
      { ...SELLS, step: 'bidReceived', mood: 'expected' },
    ],
    [
      '<clubs> <aux> (have|has|had|see~) <bidWord>* <who> (bid|offer) (rejected|turned down|knocked back) (by CLUB:from)?',
      { ...BUYS, step: 'bidRejected' },
    ],
    ['<clubs> <aux> handed <bidNoun> from CLUB:to for <who>', { ...SELLS, step: 'bidReceived' }],
    [
      '<clubs> <aux> prepared <bidNoun> <forPlayer> <term>*',
      { ...BUYS, step: 'bid', mood: 'preparing' },
    ],
    [
      '<subject> <aux> receive~ <bidNoun> from CLUB:club <term>*',
      { kind: 'unclearDeal', lead: 'person', step: 'bidReceived' },
    ],
    [
      '<clubs> <aux> (expect|expecting) CLUB:to to (return with|make|submit) <bidNoun> for <who>',
      { ...SELLS, step: 'bidReceived', mood: 'expected' },
    ],
    [
      "CLUB:club 's? <bidNoun> <forPlayer> remains on table",
      { ...BUYS, step: 'bid', perfect: true },
    ],
    [
      '<clubs> <aux> receive~ <bidWord>* (approach|approaches|enquiry|enquiries) (from CLUB:to)? (for|about|over) <who> <term>*',
      { ...SELLS, step: 'contact' },
    ],
  ],
};
