import { following, phrases } from './phrases';

export const ROUND_UP = phrases(`
  gossip; paper talk; papers :; transfer rumours; rumour mill; round up; roundup; dealsheet
  latest updates on; (\\d+|three|four|five|six|seven|ten) (transfers|deals|signings|things)
  talking points; done deals; ins and outs
`);
export const MORE_STORIES = following('plus :; also :');

export const TRANSFER = phrases(`
  transfers?; sign; signs; signed; signing; joins?; joined; joining; loan; loaned; bids?; here we go
  (AMOUNT|permanent|summer|january|free|swap|CLUB) (move|switch|deal|exit|sale|offer|fee|package|target|return)
  (move|switch|deal|offer|approach|race|enquiry|proposal|fee|terms) (for|to) .. (PERSON|CLUB|ROLE)
  PERSON ('s )?(deal|move|exit|sale|switch|future|talks|interest|race|pursuit|replacement|to CLUB)
  (deal|fee|agreement|move) (is |was |now )?(agreed|done|off|close|in place|sealed|reached|collapse*)
  (agree*|reach*|seal*|complet*) .. (deal|fee|agreement|move); personal terms; medical
  (interest|interested) (in|from); keen on; linked (with|to); shortlist*; swoop; hijack*; suitors
  CLUB .. (eye|eyeing|target|targeting|want|chase|chasing|monitor*|track*|pursu*) .. (PERSON|ROLE)
  (release|buy|exit) clause; (option|obligation) to buy; asking price; price tag; free agent; for sale
  (wants?|asks?|set|expected|free|allowed|likely|ready|open|going) to leave; (will|could|can|may|won't|not) leave
  leaves CLUB; (sell|selling|sold|buy) .. (PERSON|ROLE); exit of PERSON; negotiations; up for sale
  (talks|contacts?) .. (for|over|about) .. (PERSON|ROLE); approached; new CLUB player; CLUB (are )?in talks
`);

export const RENEWAL = phrases(`
  (new|fresh|improved) .. (contract|deal|terms) ; contract (extension|talks|renewal|offer); extension
  (extend*|renew*) .. (contract|deal|stay); renewal; commits? .. future; (professional|pro) contract
`);
/** With these, a "new contract" is part of a move. */
export const CHANGE_OF_CLUB = phrases(`
  transfer; joins?; joined; joining; loan; from CLUB; bid; move; leave; interest*; PERSON to CLUB; fee
  to sign (PERSON|.. ROLE); new (CLUB )?(ROLE|signing)
`);

export const STAFF = phrases(`
  sack*; appoint*; dismiss(es|ed)? .. BOSS; part* (ways|company); interim; caretaker; resign*; steps? down
  stepped down; (as|new|next|named?|becomes?|becoming) (the |their |CLUB |'s |new ){0,3}BOSS; managerial
  BOSS (job|role|search|position|vacancy|hunt|candidates?); CLUB job; (sporting|technical) director
  director of football; chief executive; ceo; takeover; stake; shareholder; consortium; ownership
  stadium (plans?|expansion|move); new stadium; naming rights; sponsor*; (kit|shirt) deal; revenues?
`);

export const PLAYER_NEWS = phrases(`
  injur*; ruled out; out for; sidelined; surgery; operation; hamstring; acl; ligament; knee; ankle; groin
  calf; thigh; fractur*; broken; concussion; scan; setback; fitness; fit; doubt; miss(es)?; recover*
  ban; banned; suspen*; charged?; fined; arrest*; court; trial; abuse*; retire*; player of the
`);
export const INJURY = phrases(`
  injur*; ruled out; sidelined; surgery; hamstring; acl; ligament; fractur*; broken (arm|leg|foot|wrist)
`);

export const MATCH = phrases(`
  SCORE; beat; beats; beaten; thrash*; (win|victory|defeat|draw|loss|winner|point) (over|against|at|to|with|by|for)
  (see|sees|saw) off; sinks?; stuns?; edges? (past|out)?; held (by|to); equaliser; comeback; player ratings
  CLUB vs? CLUB; hat trick; (earn|rescue|salvage|secure|snatch)* .. (point|win|draw|victory)
`);

export const LEAGUE_AFFAIRS = phrases(`
  referees?; refereeing; ref; var; pgmol; ifab; officials; rules?; laws?; psr; salary cap; spending cap
  squad cost; anchoring; regulator; broadcast*; tv (deal|rights); fixtures? (list|schedule|release*)
  premier league ('s )?(clubs|teams|managers|chief|fixtures|season|table); boxing day; key dates
`);
