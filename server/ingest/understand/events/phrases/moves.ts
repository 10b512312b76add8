import { rules } from '../parser/rules';
import { BUYS, DEALS, LEAVES, MOVES, SELLS, WITH_PLAYER } from './sides';

const KEEPS = { kind: 'stay', lead: 'party', step: 'done' } as const;

/** Transfers, loans and departures: what is aimed at, and what is done. */
export const moves = rules`
  # A price before a name, as in "£15m Jo Bloggs", is a valuation and not a fee.
  wanted: MONEY? <people> ('s? signature)?
  agents: agent|agents|representatives|camp
  camp: <who> ('s? <agents>)?|<agents> of <who>
  dealTo: <deal> <inPrinciple>? <across>? to
  nthSigning: (first|second|third|fourth|fifth|latest|new|next|club record|record|summer|january)* signing (of (summer|window|(PERSON 's?|new) (era|reign)))?
  move: <dealWord>* (move|transfer|switch)
  newClub: CLUB:to|GROUND:to
  oldClub: CLUB:from|GROUND:from|COMPETITION? club
  ownClub: CLUB:club|GROUND:club|COMPETITION? club
  aim:
    ${{ kind: 'exit', lead: 'seller' }} <dealWord>* <who> 's? (exit|departure)
    ${BUYS} (<dealTo>|(club|transfer)* record to)? (re? (sign|signing)|land|landing|buy|buying|bring in|recruit|acquire|snap up) <wanted>|bring
        <wanted> in
    ${BUYS} <deal> <across>? for <who> to join|<who> as new signing|<dealTo> make <who> <nthSigning>
    ${BUYS} <dealWord>* ((signing|capture|arrival|addition|availability) of|(move|moving|swoop|raid) for) <wanted>
    ${BUYS} (pay|paying) CLUB:from? MONEY:fee <addOns>? (for|to sign) <who>
    ${DEALS} ((all|final)? (terms|details) of)? <deal> <inPrinciple>? <across>? (for|of|over) <wanted>
    ${DEALS} <dealWord>* (<who> (<move>|fee)|(loan|transfer|purchase) of <people>)
    ${{ ...DEALS, basis: 'loan' }} <dealWord>* <who> 's? loan (deal|move)?
    ${{ kind: 'unclearDeal', lead: 'party' }} ((all|final)? (terms|details) of)? <dealWord>* <who> (deal|contract)
    ${SELLS} <dealTo>? (sell|selling|offload|cash in on) <people> (to CLUB:to)?
    ${SELLS} <dealWord>* (sale of <people>|<who> 's? sale) (to CLUB:to)?|<deal> for <who> to join CLUB:to
  act:
    ${BUYS} (re? sign~|land~|buy~|bring~ in|snap~ up|recruit~) MONEY:fee? <people>|make~ <who> <nthSigning>
    ${SELLS} (sell~|offload~|cash~ in on) <people> (to CLUB:to)?
    ${{ ...SELLS, permits: true }} allow <who> to join CLUB:to
    ${{ ...SELLS, basis: 'loan' }} (loan~ out?|send~) <who> (out? on loan)? to CLUB:to
    ${{ kind: 'exit', lead: 'seller', permits: true }} (let <who>|allow <who> to) (leave|go) club?
    ${{ kind: 'exit', lead: 'seller', official: true, undated: true }} (confirm~|announce~) ((departure|exit) of <who>|<who> 's? (departure|exit))
    ${{ kind: 'release', lead: 'seller' }} release~ <people>
    ${{ kind: 'termination', lead: 'seller' }} terminate~ (<who> 's? contract|contract of <who>)
    ${{ kind: 'recall', lead: 'seller' }} (recall~|(activate~|trigger~) clause to recall) <who> (from (loan spell? ((at|with) CLUB:partner)?|
        CLUB:partner (loan spell?)?))?
    ${{ ...BUYS, basis: 'permanent' }} ((trigger~|activate~|exercise~) MONEY:fee? (option|clause) to)? make~ <who> 's? (signing|loan? (move|deal)|
        loan)? (from CLUB:from)? permanent|(trigger~|activate~|exercise~) MONEY:fee? ((buy option clause?|buy clause|option to buy) (for|on|to sign)|option to (sign|buy)) <who>|(trigger~|activate~|exercise~) <who> 's? MONEY:fee? (buy|purchase) option
  clubStep:
    ${DEALS} <sharedProgress> (for|over|about) <wanted>
    ${WITH_PLAYER} <sharedProgress> (<length>? contract)? with <camp>
    ${{ kind: 'unclearDeal', lead: 'party', step: 'talks' }} <inTalks> <talksWord>* <who> talks <across>?
    ${BUYS} <sharedProgress> with <camp> (over|about|on) <move>
    ${{ ...BUYS, step: 'personalTerms' }} (agree~|(reach~)? <agreement> on) personal terms with <who>|(reach~)? <agreement> with <who> on personal
        terms
    ${{ ...BUYS, step: 'medical', mood: 'set' }} (book~|schedule~|arrange~) (<medical> for <who>|<who> 's? <medical>)
    ${{ ...SELLS, step: 'notForSale' }} ((insist~|say~|tell~ (CLUB|clubs|suitors)|make~ it? clear|adamant) that? <who> (is|remains)|(consider~|see|
        view) <who> as?) <unsold>|(block~|close~ (door|doors) (to|on)) (<who> 's? (exit|move|sale)|(exit|move|sale) (for|of) <people>)|resist any?
        offers for <who>
    ${{ ...KEEPS, mood: 'wanting' }} (want|wants) <people> to <staying>|(do|does) not want to lose <who>
    ${{ ...KEEPS, mood: 'expected' }} (expect|expects) <people> to <staying>
    ${{ ...KEEPS, mood: 'confident' }} (confident|optimistic|convinced) that? <who> will <staying>
    ${{ ...SELLS, step: 'done', mood: 'willing' }} (would (listen to|consider)|open to (listening to)?) (offers|bids) for <people>|make~ <who>
        available (for (transfer|sale))?|(open to|open~ (door|doors) to) (<people> (leaving|departure)|letting <who> (leave|go))
  clubPart:
    ${KEEPS} <aux> <wrapper> (keep|keeping|retain|hold on to) (hold of)? <people> (at <ownClub>)? <term>*
    ${{ ...SELLS, step: 'done', mood: 'could' }} <aux> <wrapper> (listen to|consider) (offers|bids) for <people> <term>*
    ${{ ...SELLS, step: 'done', mood: 'willing' }} <aux> (will|to|(set|willing|ready|prepared) to) (listen to|consider) (offers|bids) for <people>
        <term>*
  spell: (NUMBER year|decade long)? (CLUB:from <stint>|<stint> (at|with) <oldClub>)|NUMBER year (stay|spell)
  stint: stay|spell|career|reign
  unsold: not available? for sale|untouchable|off (limits|market)|going nowhere
  staying: (stay~|remain~) ((at|with) <ownClub>)? (beyond (this|next)? (season|summer))?
  wish:
    ${MOVES} <dealTo>? (join|joining|rejoin|(sign|signing) for|(move|moving|heading) to) CLUB:to
    ${MOVES} (make|making|complete|completing|seal|sealing)? <move> (from CLUB:from)? to <newClub>
    ${MOVES} <dealWord>* ((<newClub>|COMPETITION:competition) <move>|COUNTRY:country move)|<dealWord> <move>|<move> from CLUB:from
    ${MOVES} (<move>|moving|return) to (COUNTRY:country|COMPETITION:competition)
    ${{ ...MOVES, basis: 'loan' }} <dealWord>* (CLUB:to loan return?|loan to CLUB:to|loan spell (at|with) CLUB:to)
    ${{ kind: 'exit' }} (leave|leaving|depart|quit) (<oldClub>|<post>)?|(<move> away from|on way out of) <oldClub>|(CLUB:from|GROUND:from)?
        <dealWord>* (exit|departure)
    ${{ kind: 'stay' }} <staying> (next season)?|CLUB:club stay
  ownAct:
    ${MOVES} (join~|rejoin~|sign~ (for|in at)|(moves|switches|sold) to) CLUB:to|(leave~ <oldClub>? (for|to (join|rejoin)|and join~)) CLUB:to
    ${MOVES} make~ (<dealWord>* <newClub> <move>|<move> to CLUB:to)|return~ to CLUB:to (on <deal>|for MONEY:fee)
    ${MOVES} join~ <term>|(sign~|join~) <term>* from CLUB:from
    ${MOVES} (sign~ (in|contract)? as|(confirmed|announced|unveiled) as) ROLE:role|become~ CLUB:to 's? <nthSigning>
    ${MOVES} become~ ROLE:role
    ${{ ...MOVES, basis: 'permanent' }} make~ loan move (from CLUB:from)? to CLUB:to permanent
    ${{ kind: 'exit' }} (leave~|depart~|quit~) <oldClub>|(end~|call~ time on) <spell>|bring~ <spell> to (end|close)
    ${{ kind: 'exit', undated: true }} (announce~|confirm~) CLUB:from? <window>? (exit|departure) (from CLUB:from)?
    ${{ kind: 'stay' }} (stay~|remain~) (at|with) <ownClub>|(commit~|pledge~) future to <ownClub>
    ${{ ...MOVES, past: true }} moved to CLUB:to
    ${{ kind: 'retirement' }} (retire~|(announce~|confirm~) retirement) (from professional? football)? (aged NUMBER|at (age of)? NUMBER)?
  ownStep:
    ${{ kind: 'termination', lead: 'seller', step: 'done' }} had CLUB:club contract terminated
    ${{ kind: 'unclearDeal', lead: 'person' }} <sharedProgress> with CLUB:club
    ${MOVES} <sharedProgress> with CLUB:to (about|over) (joining (COMPETITION? club)?|returning to GROUND:to|<deal>)
    ${MOVES} <medicalAct> (ahead of <wish>)?
    ${{ ...MOVES, step: 'personalTerms' }} (agree~ personal terms with|say~ yes to) CLUB:to|(reach~)? <agreement> with CLUB:to on personal terms
    ${{ ...MOVES, step: 'medical' }} (<journey> ,? (for|ahead of|(in order)? to)|(given|granted) permission to) (undergo|have|complete)? <medicalAt>
        (ahead of <wish>)?
    ${{ ...MOVES, step: 'notForSale' }} (considered|deemed)? not for sale
    ${{ ...MOVES, step: 'requested' }} (hand~ in|submit~) transfer request
    ${{ ...MOVES, step: 'chose' }} (choose~|pick~|accept~) CLUB:to ((over|ahead of) <otherClubs>|as (next|new|preferred)? (destination|club))|(give~
        green light to|accept~) (CLUB:to 's? (move|proposal|offer)|move to CLUB:to)|give~ green light to CLUB:to
    ${{ ...MOVES, step: 'refused' }} (reject~|turn~ down|snub~) (CLUB:to (bid|offer|proposal|approach)?|<bid> from CLUB:to)
    ${{ ...MOVES, step: 'done', mood: 'set' }} <journey> ,? ((in order)? to (complete|seal|finalise)?|for|ahead of|(as|and) ROLE will) (<wish>|sign
        in at CLUB:to|become ROLE:role)|(heading|headed) (for|to) CLUB:to <term>
    ${{ ...LEAVES, step: 'done', mood: 'could' }} ((told ROLE)? can|(free|allowed|available) to) leave <oldClub>?
    ${{ ...LEAVES, step: 'done', mood: 'wanting' }} wants out (of CLUB:from)?|(tell~|inform~) CLUB:from of (desire|wish|intention) to leave
    ${{ kind: 'stay', lead: 'person', step: 'inDoubt' }} face~ uncertain (CLUB:club future|future at <ownClub>)
  journey: (travel~|fly~|flies|arrive~|land~|on way|in) ((to|in|at|from)? (CLUB|COUNTRY|GROUND|uk|manchester|london|turin|milano|rome|madrid|paris|
        istanbul)|right)*
  medical: medical (test|tests|checks)?
  medicalAt: <medical> ((at|with) <newClub>|as ROLE:role|and contract? signing)*|CLUB:to <medical>
  medicalAct:
    ${{ step: 'medical' }} (undergo|have|take|complete)? <medicalAt>
    ${{ step: 'medicalUnderWay' }} (undergoing|having|completing) <medicalAt>
    ${{ step: 'medicalPassed' }} (passes|passed|completes|completed) <medicalAt>
    ${{ step: 'medicalFailed' }} fail~ <medicalAt>
  clause:
    ${{ ...LEAVES, step: 'done', mood: 'set' }} <who> 's? CLUB:from (exit|departure) <aux> (confirmed|announced) <term>*
    ${{ kind: 'exit', lead: 'seller', step: 'done' }} (CLUB:club and <who>|<who> and CLUB:club) <mood> (agree~ to)? part~ (ways|company) <term>*
    ${{ ...KEEPS, mood: 'wanting' }} PERSON:backer <aux> ((want|wants) <people> to <staying>|(wants|hopes|keen|determined|desperate) to keep <people>
        (at <ownClub>)?) <term>*
    ${{ kind: 'stay', lead: 'person', step: 'inDoubt' }} <who> 's? CLUB:club? (long term)? future (at <ownClub>)? <aux> (appears|looks)? (uncertain|
        unclear|in doubt|in balance|up in air)
`;
