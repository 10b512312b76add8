import { without, type Source } from '../source';

const anyOf = (phrases: string): RegExp =>
  new RegExp(`\\b(?:${phrases.trim().split(/,\s+/).join('|')})(?!\\w)`, 'i');

const NOT_KO =
  '않|없|(?<!잘)못|아[니닌님냐닐]|(?<![가-힣])안[ 되된돼됐한했]|말[라아고]|불[가발참투확]|미[정확지완]|무[관산패승득실죄]|부[인정족]|거[절부]|실패|배제|제외|일축|모[르른]|어[렵려]|힘[들든]|전무|가능성[이은]? ?(?:낮|적|희박)';

interface Rule {
  name: string;
  english: RegExp;
  korean: RegExp;
}

/** What the original says with one of these words, the Korean must say with one of those. */
const SURVIVORS: Rule[] = [
  {
    name: 'negation',
    english: anyOf(String.raw`
      not(?! only| just), no(?![. ]+\d| doubt| wonder|-), \w+n['’]t, cannot, never, neither, nor,
      nothing, nobody, yet to, unlikely`),
    korean: new RegExp(NOT_KO),
  },
  {
    name: 'denial',
    english: anyOf(String.raw`
      den(?:y|ies|ied), reject(?:s|ed)?, refus(?:e|es|ed), turn(?:s|ed)? down, rul(?:e|es|ed) out,
      fail(?:s|ed)? (?:to|a|his), called off, (?:fall|falls|fell|fallen) through`),
    korean: new RegExp(
      `${NOT_KO}|반박|퇴짜|기각|취소|결렬|결장|이탈|아웃|탈락|막[아았혀혔]|선방|저지|무효`,
    ),
  },
  {
    name: 'hedge',
    english: anyOf(String.raw`
      could, might, (?<!(?:in|of|since|until|last|next|on|\d) )may(?! \d), reportedly, allegedly, likely,
      expected to, set to, poised to, close to, closing in, considering, rumou?red, understood to,
      believed to, thought to`),
    korean:
      /수[도는]? (?:있|없)|수도|가능|전망|예정|예상|보[인도여이]|알려|전해|따르면|듯|것|임박|근접|가까|앞두|앞둔|눈앞|직전|유력|고려|검토|고민|거론|관측|소문|루머|설(?![가-힣])|설[이에은]|혐의|의혹|주장|준비|계획|기대|위기|우려|[할될을]까|[할될]지|\?/,
  },
  {
    name: 'loan',
    english: anyOf('on loan, loan (?:deal|move|spell), loanee, loaned, -long loan'),
    korean: /임대/,
  },
];

/** What the Korean must not say unless the original has one of these words. */
const INVENTIONS: Rule[] = [
  {
    name: 'negation',
    korean:
      /지[는도]? (?:않|못)|(?<![가-힣])(?:안|못) ?[했한하된됐되]|아니[다었라]|(?<!수밖에 |[림짐]|틀림 )없[다었을는]|부인|거[절부]|무산/,
    english: anyOf(String.raw`
      not?, \w+n['’]t, (?:do|does|did|is|has|have|wo|ca)nt, cannot, never, neither, nor, none, nothing, nobody, without, yet, only, few,
      little, hardly, barely, un(?!der|it|ion|veil)\w+, in(?:eligible|active|sufficient), \w+less, dis(?:miss|agree|like|allow|put)\w*, den\w+, reject\w*,
      refus\w+, declin\w+, fail\w*, miss\w*, lack\w*,
      (?:rul\w+|is|be) out(?! of), out (?:for|until|injured|with), (?:is|called) off, turn\w* down,
      stop\w*, avoid\w*, block\w*,
      snub\w*, resist\w*, rebuff\w*, collaps\w+, f[ae]ll\w* through, doubts?, absen\w+, sidelined, impossible,
      ignor\w+, struggl\w+, remains?, still, far from, rather, instead, held, short, drought, wrong,
      quiet, silent, regardless, despite, until, unless, bann?\w*`),
  },
  {
    name: 'loan',
    korean: /임대/,
    english: anyOf(String.raw`loan\w*, borrow\w*, temporar\w+, rent\w*, leas\w+`),
  },
  { name: 'yearly wage', korean: /연봉/, english: /^(?!.*week)/i },
];

/** A negation, denial, hedge or loan survives, and none appears from nowhere. */
export function meaningFault({ text, mentions }: Source, korean: string): string | null {
  const words = without(text, mentions);
  for (const rule of SURVIVORS) {
    const word = rule.english.exec(words)?.[0];
    if (word && !rule.korean.test(korean)) return `the ${rule.name} "${word}" was lost`;
  }
  const invented = INVENTIONS.find((rule) => rule.korean.test(korean) && !rule.english.test(words));
  return invented ? `the Korean adds a ${invented.name}` : null;
}
