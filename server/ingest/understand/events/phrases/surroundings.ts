import { WEEKDAYS } from '../kinds';
import { each, rules } from '../parser/rules';
import { setOf } from './vocabulary';

/** What stands between clauses, and what may stand inside one without changing it. */
export const surroundings = rules`
  # Where a clause may end and another start. What a past link opens is background.
  link:
    (,|-|:|;|!) (and|but|while|with|as|plus|however ,?|although|though)?
    and|but|while|with|as|\+|plus|however ,?|although|though|before|ahead of|when|because|in (boost|blow|search|bid to|attempt to|latest)
    to (boost|bolster|strengthen|solve|add|fill|replace|be informed|get|seal|cover|aid|fund|raise|ease|improve|provide|kick off|begin|take|reunite|
        succeed|pave way|end|go|move|keep|extend|maintain|pile|reach|claim|lift|set up|book|advance|climb|put|secure|earn|save|lead|address|repair|
        continue)
    ${{ past: true }} (,|-)? (<count>? after|following|amid|despite|having|who|whose|which|where|in wake of|on back of)|\(
  andMore: (plus|and) more .
  # Openings that look like an event and are not one.
  trap:
    <clubs> <mood> (consider|considers|see|view|want|wants) <who> as (key|vital|part|future)
    PERSON to CLUB (transfer|move|deal)? :
    # Time already missed is no forecast.
    <subject> (has|have|had) been (out|sidelined|absent|unavailable) (of action)? (for|since|with)
  remark:
    (on|later|earlier)? <day> (morning|afternoon|evening|night|'s)?
    ,? as (revealed|reported|anticipated|expected|planned) (here|earlier? today|earlier|yesterday|(on|last) <day>|last week|NUMBER (days|weeks) ago)?
        ,?
    (in|over) (recent|last|past) (few|NUMBER (/ NUMBER)?)? (days|hours|h|weeks)|yesterday|overnight|last night
    at (this stage|moment)|as (it stands|things stand|of today)|so far|for (time being|moment)|(right|straight) away
    on deadline day|before transfer? (deadline|window (shuts|closes))|last (minute|ditch)|long awaited|high profile|much needed|big money
    here we go ,? (soon|expected|coming|to follow)
  day:
    ${each('day', WEEKDAYS)}
    ${{ day: 'today' }} today
    ${{ day: 'tonight' }} tonight
    ${{ day: 'tomorrow' }} tomorrow
    ${{ day: 'today' }} this (evening|morning|afternoon)
    ${{ day: 'thisWeek' }} this week
    ${{ day: 'nextWeek' }} next week
    ${{ day: 'weekend' }} (this|at|over) weekend
    ${{ day: 'soon' }} (in|within) ((next|coming|upcoming) (NUMBER (/ NUMBER)?)?|NUMBER (/ NUMBER)?) (hours|hrs|h)|in (next|coming) days|soon|shortly|
        imminently
  not: (not|never|cannot|yet to) yet? (expected to|thought to)?
  # Cues that take nothing back: from any news, or from the kind that is given.
  harmless:
    ${{ kind: 'absence' }} <not> (play|feature|face|travel|return|be? (fit|available|involved|ready|back)|have <who> available|(require|need) <surgery>)
    ${{ kind: 'absence' }} <not> ((know|known|clear|sure) (how|when|if|whether|on? extent)|(put|give|given|set) (timeframe|timescale))|no (timeframe|timescale|return date)|not as (bad|serious) as|(place|hopes|COMPETITION) in doubt
    ${{ kind: 'exit' }} (<not> (be? offered|offer <who>|sign|signing|agree)|<turnDown> (NUMBER? (offer|offers) of)?) <newContract>|<not> be? (renew~|renewed|extend~|extended)|next club is not yet? known
    ${{ kind: 'contract' }} <not> (want to sell|for sale|be sold)
    ${{ kind: 'move' }} <not> (join|move) until
    (not|never) (played|featured|started|appeared|scored|won|lost)|yet to (score|win|make (debut|appearance))|without (win|scoring)
    fail~ to (win|score|qualify|impress|beat)|no (add ons|bonuses|win|wins|goals)|not (expected to be)? (issue|problem)|not (impact|affect)|transfer (window|deadline|market)
    (cannot|(can|could) not) (turn down|refuse)|not need to pay|(no|not (include|contain|have)) (relegation|release|break)* clause
`;

/** Unread, these make a whole sentence a supposition or a memory. */
export const CONDITION_WORDS = setOf(`if|unless|should|provided|providing|depending|whether|case|
  condition|imagine|respectively|ago|otd|anniversary|quiz|archive`);

export const SPEECH_WORDS =
  setOf(`says|said|say|insists|admits|claims|claim|believes|believe|thinks|
  hails|praises|slams|criticises|salutes|interview|reaction|urges|warns|explains|defends|reveals|laments|
  blames|demand|demands|demanded|predicts|suggests|joked|jokes|reckons|tips`);

/** A headline with one of these is a feature or an opinion, whatever its first sentence recalls. */
export const FEATURE_WORDS = setOf(`?|why|how|what|inside|explained|analysis|quiz|archive|podcast|
  remembering|remembered|preview`);

/** An unread phrase straight after a clause. */
export const LOOSE_END = {
  openers: setOf(
    'in|on|at|for|to|by|under|since|during|this|next|within|thanks|due|via|over|about|from|against|until',
  ),
  /** The clause needs one of these: "Leeds want X for derby" is no transfer. */
  proofs: setOf(`sign|signs|signed|signing|bid|bids|offer|offers|proposal|transfer|move|deal|loan|
    medical|swoop|contract|extension|race|shortlist|list|names|options|targets|candidates|enquiry|approach|
    sell|sale|fee|terms|interested|interest|linked|sack|sacked|resigns|resigned|appoint|appointed|named|ruled|sidelined|doubt|surgery|fined|
    charged|ban|banned|sent|squad|off|training|complaint|concerns|pgmol|pgmo|charges|injury`),
  /** These may set a condition, date the clause, or make it another kind of deal. Cues are checked apart. */
  hazards:
    setOf(`without|or|only|instead|rather|than|event|condition|return|exchange|swap|part|stay|
    remain|join|leave|exit|extend|extension|renew|terminate|release|trial|tour|camp|women|become|ROLE|staff|
    role|job|ambassador|sponsor|is|are|was|were|has|have|had|will|would|be|been|doubt|jeopardy|hold|risk|
    tatters|threat|balance|limbo|ice|off|end|ends|blocked|dashed|vain|dead|last|past|previous|principle|
    YEAR|SEASON|future|option|obligation|clause|ons|free|verbal|pre|back|basis|season|prediction|
    simulation|experiment|dream|scan`),
};
