const SPELLED_DIGITS = [
  '공 영 빵 제로 ᄋ 〇 零',
  '일 하나 一',
  '이 둘 二',
  '삼 셋 三',
  '사 넷 四',
  '오 다섯 五',
  '육 륙 여섯 六',
  '칠 일곱 七',
  '팔 여덟 八',
  '구 아홉 九',
];
const DIGIT_OF = new Map(
  SPELLED_DIGITS.flatMap((words, digit) => words.split(' ').map((word) => [word, `${digit}`])),
);
const SPELLINGS = [...DIGIT_OF.keys()].sort((a, b) => b.length - a.length).join('|');

/** A group of digits, what may stand between two groups, or a character that ends a number. */
const PIECE = new RegExp(`(\\d+|${SPELLINGS})|(다시|[에의]|[^\\p{L}])|.`, 'gsu');

const standingAlone = (pattern: string): RegExp =>
  new RegExp(`(?<!\\d[-.:/]?|${SPELLINGS})(?:${pattern})(?![-.:/]?\\d)`, 'g');

/** Figures that fans write all day. Side by side, their digits could spell a phone number. */
const EVERYDAY_FIGURES = standingAlone(
  [
    String.raw`\d{1,2}(?:[-.:/]| [-:] )\d{1,2}`, // a score, a time, a short season, a decimal
    String.raw`(?:18|19|20)\d\d[-/](?:18|19|20)?\d\d`, // a season
    String.raw`(?:\d\d|19\d\d|20\d\d)[-./] ?\d\d?[-./] ?\d\d?`, // a date, year first
    String.raw`\d\d?[-./]\d\d?[-./](?:19|20)\d\d`, // a date, year last
    String.raw`[2-5](?:-[0-6]){2,4}`, // a formation
    String.raw`[1-9]\d{0,2}(?:,\d{3})+`, // an amount
    String.raw`\d\d(?:,? \d\d){2,}`, // years or shirt numbers in a row
  ].join('|'),
);

const FOUR_FIGURES = standingAlone(String.raw`(\d{4})(?: ?[-~] ?|,? )(\d{4})`);
const CURRENCY = /[£€$₩] ?$/;
const UNIT = /^ ?(?:[만억원분명점위]|파운드|유로|달러|시즌|경기|[km]\b)/;

/** 1516 is the season 2015-16. */
function isShortSeason(digits: string): boolean {
  return (Number(digits.slice(0, 2)) + 1) % 100 === Number(digits.slice(2));
}

/** Seasons and ranges in four figures have the shape of a number without its prefix. */
function withoutFourFigures(text: string): string {
  return text.replace(FOUR_FIGURES, (found, from: string, to: string, at: number) => {
    if (isShortSeason(from) && isShortSeason(to)) return 'x';
    if (!/[-~]/.test(found) || to <= from || from.startsWith('0')) return found;
    const isRound = from.endsWith('0') && to.endsWith('0');
    const hasUnit = CURRENCY.test(text.slice(0, at)) || UNIT.test(text.slice(at + found.length));
    return isRound || hasUnit ? 'x' : found;
  });
}

const KOREAN_NUMBER = String.raw`(?:1[016789]|(?:2|3[1-3]|4[1-4]|5[1-5]|6[1-4]|[78]0|50\d)(?=[1-9]))\d{7,8}`;
/** With every separator taken out: Korean numbers, at home or from abroad, and British mobiles. */
const DIALLED = new RegExp(`^(?:0${KOREAN_NUMBER}|(?:00)?820?1[016789]\\d{7,8}|07\\d{9})$`);
const LONGEST_NUMBER = 15;

/** No figure in football opens as these do, so what follows is a number whatever it resembles. */
const OPENED_BY_PREFIX = [
  // 0102 is also a season.
  /(?<!\d[-,.:/]?)0 *1 *0(?!2[-~, ]+0203)(?:[^\p{L}\d]{0,5}\d){8}(?![-.:/]?\d)/u,
  standingAlone(String.raw`(?:02|0[13-7]\d|\+?82[-. ]10)\)?[-. ]\d{4}[-. /]\d{4}`),
];

/** Numbers that only their punctuation gives away. */
const PUNCTUATED = [
  /\+(?=[\d ().-]{0,12}\d{3})[1-9](?:[ ().-]{0,2}\d){9,14}(?<!0000)(?!\d)/, // international
  standingAlone(String.raw`\d{3}\)?[-. ]\d{3,4}[-.]\d{4}`),
  standingAlone(String.raw`1[568](?:00|11|22|33|44|55|66|77|88|99)-\d{4}`), // a business line
  standingAlone(String.raw`[1-9]\d{3}(?<!00)-\d{4}(?<!00)`), // a mobile without its 010
  standingAlone(String.raw`\d\d[01]\d[0-3]\d ?- ?[1-8]\d{6}`), // a resident registration number
];

/** Every script's digits run from zero to nine, so a digit's place in its run is its value. */
function toAsciiDigit(digit: string): string {
  const code = digit.codePointAt(0)!;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return `${(code - zero) % 10}`;
}

const readAsDigits = (word: string): string => word.replaceAll('o', '0').replaceAll('l', '1');

function toPlainText(text: string): string {
  return text
    .replace(/[\p{Default_Ignorable_Code_Point}\p{Me}]/gu, '')
    .replace(/[ㅡー]/g, '-')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\P{Nd}0-9]/gu, toAsciiDigit)
    .replace(/\b[ol\d]+\b/g, (word) => (/\d/.test(word) ? readAsDigits(word) : word))
    .replace(/[\p{Pd}−]/gu, '-');
}

const inFigures = (text: string): string =>
  text.replace(PIECE, (piece) => DIGIT_OF.get(piece) ?? piece);

/** Each stretch of digit groups that no word interrupts. */
function digitRuns(text: string): string[][] {
  const runs: string[][] = [[]];
  for (const [, digits, separator] of text.matchAll(PIECE)) {
    if (digits) runs.at(-1)!.push(DIGIT_OF.get(digits) ?? digits);
    else if (!separator && runs.at(-1)!.length > 0) runs.push([]);
  }
  return runs;
}

function canBeDialled(groups: string[]): boolean {
  return groups.some((_, first) => {
    let digits = '';
    return groups.slice(first, first + LONGEST_NUMBER).some((group) => {
      digits += group;
      return DIALLED.test(digits);
    });
  });
}

const hasShape = (text: string, shapes: RegExp[]): boolean =>
  shapes.some((shape) => text.search(shape) >= 0);

/** Finds a phone-like number in any spacing or width, and in digits spelled out in Korean. */
export function holdsPhoneNumber(text: string): boolean {
  const plain = toPlainText(text);
  if (hasShape(inFigures(plain), OPENED_BY_PREFIX)) return true;
  const rest = withoutFourFigures(plain).replace(EVERYDAY_FIGURES, 'x');
  return hasShape(rest, PUNCTUATED) || digitRuns(rest).some(canBeDialled);
}
