import { type Cue, type CueKind, findCues } from '@/server/ingest/understand/cues';
import { without, type Source } from '../source';

const NOT_KO =
  '않|없|(?<!잘)못|아[니닌님냐닐닙]|(?<![가-힣])안[ 되된돼됐한했]|말[라아고]|마[십세]|불[가발참투확분명필]|미[정확지완공]|무[관산패승득실죄의]|비공[개식]|부[인정족재]|거[절부]|실패|배제|제외|일축|금[지물]|모[르른릅]|몰[랐라]|어[렵려]|힘[들든]|전무|가능성[이은]? ?(?:낮|적|희박)';

/** What Korean says for a cue of each kind. A bound belongs to its amount, and is checked there. */
const SURVIVES_AS: Partial<Record<CueKind, RegExp>> = {
  negation: new RegExp(NOT_KO),
  undoing: new RegExp(
    `${NOT_KO}|반박|퇴짜|기각|취소|결렬|철[회수]|포기|중[단지]|보류|백지|번복|교착|난항|정체|지연|좌[절초]|붕괴|무너|쓰러|틀어|깨[졌지진]|폐[기지]|유턴|선회|하이재킹|가로[채챘챈]|물러|발을 [빼뺐뺀]|손을 [떼뗐뗀]|떠[나났난]|빠[지졌진]|버[리렸린림려]|납치|탈취|뒤집|거짓|허위|가짜|잘못|오보|결장|이탈|아웃|탈락|기권|고장|막[아았혀혔]|선방|저지|무효|멈[추췄춘]|바[꾸꿨꾼뀌뀐]|변심|재고|망설|위[기태]|의[문심]|시기상조|성급|섣부|이르[다며]|헛소리|쓰레기|선을 [긋그]`,
  ),
  hedge:
    /수[도는가]? ?(?:있|없)|수도|가능|전망|예정|예상|추[정측]|보[인도여이입]|알려|전해|여겨|파악|생각|믿|따르면|듯|같|것|겠|[인는]지도|[을할될일]지도|모[르른릅]|못|임박|근접|가[까깝]|앞두|앞둔|눈앞|직전|막바지|곧|유력|고려|검토|고민|거론|관측|소문|루머|설(?![가-힣])|설[이에은]|혐의|의혹|주장|준비|계획|기대|위기|우려|[다라]고|[할될을]까|[할될]지|\?/,
  loan: /임대|임시|일시|대[출여]|빌[려리린릴렸]|차[용입]/,
};
/** A cue's words in a phrase that denies or hedges nothing. */
const IDIOM =
  /^(?:no (?:time|less|fewer|matter|stranger|sooner|one but)|not (?:long|least|until|to mention)|nothing (?:but|short|less)|(?:can['’]t|cannot) (?:wait|help)|considering (?:that|how)|false nine|breaks? down(?: (?:what|how|why|the)|\?)|close to (?:home|the|his|their|\d))/i;

/** Set phrases whose negative denies nothing. */
const IDIOM_KO =
  /(?:얼마|머지|오래)[가-힣 ]{0,7}(?:않|안 [되돼])|(?:뿐|뿐만|만이?) 아니|(?:밖에|[림짐김낌임]|터무니|어이|어처구니|상관|관계|다름|나위|셀 수|여지가?|틀림) ?없|못지않|잊[지을] (?:못|수 없)|지 ?않[으는]면 안/g;
/** A negative that the sentence asserts. One that only describes a noun is often a word's own. */
const ASSERTS_NOT_KO =
  /(?:지[는도]? ?(?:않|못)|없)(?:[다고았었했한하습으지](?![가-힣]*(?:도록|게)(?![가-힣]))|[는은을할] ?(?:다|것|거|듯|전망|예정|상태))|(?<![가-힣]|[지치][는도]? )(?:안|못) ?[했한하된됐되]|아니(?:[다었며고]|라[고는며])|아닙|아닌 것|(?<![가-힣])부인(?:[하했한할합]|$)|거[절부]|무산/g;
const DESCRIBES_KO = /지[는도]? ?못한(?= (?!것|상태|듯))/g;
/** English with no cue in it that Korean still says with a negative: "rarely" is 거의 없다. */
const NEGATIVE_SENSE = new RegExp(
  `\\b(?:${String.raw`
    no|not|\w+n['’]t|failures?|(?:do|does|did|is|has|have|wo|ca)nt|none|nowhere|without|yet|only|few|fewer|little|less|least
    hardly|barely|rare(?:ly)?|seldom|scarce\w*|poor(?:ly)?|bad(?:ly)?|non-?\w+|\w+less|\w+-free|free.(?:of|from)
    un(?!der|it|ion|ive|veil|cle)\w+|dis(?:miss|agree|like|allow|put|abl|appear|regard|satisf|continu)\w*
    i(?:n|m|l|r)(?:eligible|active|sufficient|adequate|ability|accura\w+|complete|consistent|correct|conclusive|visible|valid|evitabl\w|credibl\w|appropriate|frequent\w*|expensive|effective|possible|legal\w*|relevant|regular|mune|different|accessible)
    declin\w+|miss\w*|lack\w*|(?:is|be).out(?!.of)|(?:rul\w+|left|leaves?|leaving|run\w*|ran|froze\w*|sits?|sat).out|out.(?:for|until|injured|with)
    omit\w*|exclu\w+|dropped|stop\w*|ceas\w+|avoid\w*|block\w*|prevent\w*|prohibit\w*|forbid\w*|bann?\w*|barred|keeps?.\w+.from
    snub\w*|resist\w*|oppos\w+|reluctan\w+|doubts?|absen\w+|sidelined|ignor\w+|struggl\w+.to|remains?|still|far.from
    rather|instead|held|short|drought|wrong|quiet|silent|unless|too|empty|blank|zero|beyond|hard|difficult`
    .trim()
    .replace(/\s+/g, '|')})\\b`,
  'gi',
);
const CONTRAST = /,? (?:but|whereas|while) /;
const CONTRAST_KO = /(?<=지만|으나|반면),? |(?<=다\.) (?:하지만|그러나) /;

function cuesOf(english: string): Cue[] {
  return findCues(english).filter(({ index }) => !IDIOM.test(english.slice(index)));
}

const isNegative = ({ kind }: Cue): boolean => kind === 'negation' || kind === 'undoing';

function negativesAllowedBy(english: string): number {
  const cues = findCues(english).filter(isNegative);
  const spans = cues.map(({ index, words }) => ({ start: index, end: index + words.length }));
  const count = cues.length + (without(english, spans).match(NEGATIVE_SENSE)?.length ?? 0);
  // "Not A or B" may take a negative for each.
  return count && count + (english.match(/\bor\b/g)?.length ?? 0);
}

const negativesIn = (korean: string): number =>
  korean.replace(IDIOM_KO, '').replace(DESCRIBES_KO, '').match(ASSERTS_NOT_KO)?.length ?? 0;

/** Both languages keep the order of "A, but B", so a negation must stay on its side of it. */
function isNegationMoved(english: string, korean: string): boolean {
  const [clauses, clausesKo] = [english.split(CONTRAST), korean.split(CONTRAST_KO)];
  if (clauses.length !== 2 || clausesKo.length !== 2) return false;
  const negated = clauses.findIndex((clause) => cuesOf(clause).some(isNegative));
  if (negated < 0 || negativesAllowedBy(clauses[1 - negated]!) > 0) return false;
  return (
    !SURVIVES_AS.undoing!.test(clausesKo[negated]!) && negativesIn(clausesKo[1 - negated]!) > 0
  );
}

/** A negation, undoing, hedge or loan survives in its place, and none appears from nowhere. */
export function meaningFault({ text, mentions }: Source, korean: string): string | null {
  const english = without(text, mentions);
  const cues = cuesOf(english);
  const lost = cues.find(({ kind }) => SURVIVES_AS[kind]?.test(korean) === false);
  if (lost) return `the ${lost.kind} "${lost.words}" was lost`;
  if (negativesIn(korean) > negativesAllowedBy(english)) return 'the Korean adds a negation';
  if (isNegationMoved(english, korean)) return 'the negation is on the wrong clause';
  const mayLend = cues.some(({ kind }) => kind === 'loan') || /\b(?:rent|leas)/i.test(english);
  if (korean.includes('임대') && !mayLend) return 'the Korean adds a loan';
  const isWeekly = /week/i.test(english) && !/year|annual|salar/i.test(english);
  return isWeekly && korean.includes('연봉') ? 'the Korean adds a yearly wage' : null;
}
