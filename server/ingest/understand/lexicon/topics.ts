import { following, phrases } from './phrases';

export const ROUND_UP = phrases(`
  gossip; papers? talk; papers :; transfer rumou?rs; PERSON , PERSON , PERSON (,|and) PERSON; club by club
  CLUB .. PERSON , .. CLUB .. PERSON (,|and|, and) .. CLUB .. PERSON; rumour mill; round up; roundup; dealsheet
  latest updates on; (\\d+|three|four|five|six|seven|ten) (transfers|deals|signings|things)
  talking points; hits and misses; league review; predicted lineups; team of the week; debrief; done deals; ins and outs
`);
export const MORE_STORIES = following(`
  plus :; also :; .. top stories; latest from .. (newspapers|papers); latest transfer news and headlines
`);

export const GOSSIP = phrases(
  'gossip; papers? talk; papers :; transfers?; rumours?; dealsheet; deals',
);

/** Words that only a move brings. */
export const TRANSFER = phrases(`
  transfers?; here we go; personal terms; to (re )?(sign|join) .. (PERSON|CLUB|ROLE); (CLUB|have|has) (re )?sign(s|ed)? .. (PERSON|ROLE)
  (signs?|signed|signing) (for|from|in as|in at|on loan); (signing|capture|sale|exit|departure) of .. (PERSON|ROLE|CLUB)
  (in|to|on|about) signing; (complet*|confirm*|announc*|seal*|hails?) .. signing; (re)?joins? .. CLUB; (has|have) (re)?joined; signing (confirmed|announced); (pursuit|race) (of|for) .. (PERSON|ROLE); pay .. AMOUNT for; PERSON (joins (on|from)|signs)
  (set|close|wants?|agrees?|likely|expected|going) to (join|sign); (will|won't|not|could|is|'s) join(ing)?; joining CLUB
  loan (move|deal|switch|fee|bid|offer|spell ends|from|to|with|until|for); (on|season long|initial|CLUB|PERSON) loan(?! (CLUB|ROLE|at)); loaned
  (AMOUNT|formal|official|opening|new|first|second|third|improved|any|no|a|initial|record) (bid|proposal)s?(?! to (?!CLUB))
  bids? (for|from|of|AMOUNT|rejected|accepted); (buy|purchase) option
  (AMOUNT|permanent|summer|january|free|swap|saudi) (move|switch|offer|fee|package|target|sale|exit)
  AMOUNT .. (deal|move) (for|to sign|from|with CLUB); PERSON .. AMOUNT .. (deal|move); AMOUNT PERSON deal; swap deal
  (move|switch|deal|offers?|approach|race|enquiry|proposal|fee|terms) (for|to) .. (PERSON|CLUB|ROLE)
  PERSON ('s )?(deal|move(?! on)|sale|switch|talks(?! (to|about|up|through|PERSON))|interest|race|pursuit|to CLUB); CLUB (move(?! on| up| top| to)|switch|target(?! (win|top|title)))
  (deal|fee|agreement) (is |was |now )?(agreed|done|off|close|in place|sealed|reached|collapse*); done deal
  (agree*|reach*|seal*|complet*) .. (deal|fee|agreement); (CLUB|his|for|a|undergo*|pass*) medical(?! (staff|team|assessment|treatment|attention|reasons)); medical (tests?|booked)
  interest(ed)? (in|from) .. (PERSON|CLUB|ROLE|mov*); (CLUB|an|their|concrete|strong|genuine) interest; attract* .. interest; keen on; linked (with|to)
  (sign|announce) PERSON; (january|summer|CLUB) raid; (make|made) contact; (for|over|on) AMOUNT (rated )?ROLE; PERSON departure
  shortlist*; swoop; hijack*; suitors; enquir*; asked (about|for) .. (PERSON|ROLE|info*)
  CLUB .. (eyes?|eyeing|target|targeting|want|chase|chasing|monitor|monitoring|tracking|pursue|pursuing|consider|considering|close in on|closing in on)(?! legal) .. (PERSON|ROLE)
  (release|buy|exit) clause; (option|obligation) to buy; asking price; price tag; free agent; (not|up) for sale
  (wants?|asks?|asked|set|expected|free|allowed|likely|ready|open|going|decided|decision) to leave; (will|could|can|may|won't|not) leave
  PERSON (leaves CLUB(?! ('s )?(training|camp|tour|squad))|has left|is leaving); (sell|selling|sold|buy) .. (PERSON|ROLE); new CLUB player
  (?<!(ROLE|PERSON) )(talks|negotiations|in contact|contacts) .. (for|over|about|with) .. (PERSON|ROLE); (bid|offer) from CLUB; as (a )?(top|main|priority) target; sell on; PERSON .. on CLUB ('s )?(list|radar); CLUB (are )?in talks(?! to (hold|host|play|stage|build))
`);
/** Words that suggest a move when the subject is a player and nothing else explains them. */
export const TRANSFER_HINT = phrases(`
  negotiations; (?<!(ROLE|PERSON) )talks; approach*; bids?; proposal; (?<!(to|can|will) )deal; agreement; fee; clause; exit; loan; race for
  links; rumou?rs; PERSON ('s )?(future|replacement); (to|not) leave; leaving; stay(s|ing)? at; his future; wanted by; wants? him
`);

/** What a player did on the pitch, however he came to the club. */
export const APPEARANCE = phrases(`
  PERSON (starts|scores) (for|off); PERSON (is |back )?in CLUB ('s )?squad; first (goal|start|game|day) (as|for|at); PERSON 's best .. (goals|moments)
  PERSON .. on (the )?bench; ROLE of the match; PERSON (interview|profile)
`);

export const RENEWAL = phrases(`
  (new|fresh|improved) .. (contract|deal|terms); contract (extension|talks|renewal|offer); extension
  (extend*|renew*) .. (contract|deal|stay); renewal; commits? .. future; (professional|pro) contract
`);
/** With these, a "new contract" is part of a move. */
export const CHANGE_OF_CLUB = phrases(`
  transfer; joins?; joined; joining; loan; from CLUB; bid; move; leave; interest*; PERSON to CLUB; fee; here we go; keen on; for sale
  to sign (PERSON|.. ROLE); new (CLUB )?(ROLE|signing)
`);

export const STAFF = phrases(`
  sack*; appoint*; dismiss(es|ed)? .. BOSS; part* (ways|company); interim; caretaker; resign*; steps? down
  stepped down; (as|new|next|named?|becomes?|becoming) (the |their |CLUB |'s |new ){0,3}BOSS; managerial
  BOSS (job|role|search|position|vacancy|hunt|candidates?); CLUB job; (sporting|technical) director
  director of football; chief executive; ceo; takeover; stake; shareholder; consortium; ownership
  stadium (plans?|expansion|move); new stadium; naming rights; sponsor*; (kit|shirt) deal; revenues?; tax
  head of [a-z]+
`);

/** With one of these, a manager's move is talk of his squad and not of his job. */
export const SQUAD_BUILDING = phrases(
  'ROLE; players; transfers?; window; market; signings?; to sign; bring in',
);

export const PLAYER_NEWS = phrases(`
  injur*(?! time); ruled out; out for; sidelined; surgery; operation; hamstring; acl; ligament; knee; ankle; groin
  calf; thigh; fractur*; broken; concussion; scan; setback; fitness; fit; doubt; miss(es)?; recover*
  ban; banned; suspen*; charged?; fined; arrest*; court; trial; abuse*; retire*; player of the; surgical
`);
export const UNNAMED_PLAYER = phrases(
  "CLUB ('s )?(star|ace|goalkeeper|defender|midfielder|winger|forward|striker|captain)",
);
export const INJURY = phrases(`
  injur*(?! time); ruled out; sidelined; surgery; hamstring; acl; ligament; fractur*; broken (arm|leg|foot|wrist)
`);

export const MATCH = phrases(`
  SCORE; beat; beats; beaten; thrash*; (win|victory|defeat|draw|loss|winner|point) (over|against|at|to|with|by|for)
  CLUB ('s )?(win|victory|defeat|draw|loss); (see|sees|saw) off; sinks?; stuns?; edges? (past|out)?; held (by|to); equaliser; comeback; player ratings
  CLUB vs? CLUB; hat trick; (earn|rescue|salvage|secure|snatch)* .. (point|win|draw|victory)
`);

/** "Leeds climb the table as X shines" is about Leeds. */
export const CLUB_THEN_PERSON = following(
  "CLUB (?!'s |: |ROLE)([^ :]+ ){1,10}(as|after|with|thanks to) PERSON",
);

export const TWO_CLUBS = phrases('CLUB ([^ ]+ ){1,12}CLUB');

export const SANCTION = phrases(
  'CLUB .. (fine|fined|deducted|charged); transfer (ban|embargo); points? deduction',
);

export const LEAGUE_AFFAIRS = phrases(`
  referees?; refereeing; ref; var; pgmol; ifab; officials; rules?; laws?; psr; salary cap; spending cap
  squad cost; anchoring; regulator; broadcast*; tv (deal|rights); fixtures? (list|schedule|release*)
  premier league ('s )?(clubs|teams|managers|chief|fixtures|season|table); boxing day; key dates
`);

/** What is said of those who pick a team or play in it. */
export const TEAM_WORK = phrases('BOSS; SCORE; goals?; scor*; win; victory; defeat; draw; squad');

export const RESULT = phrases(
  'SCORE; full time; fixtures; draw; official .. partner; (manager|goal) of the month',
);
