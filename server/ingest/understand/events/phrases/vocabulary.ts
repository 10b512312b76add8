import type { Facts, Figure, Sum } from '../event';
import type { Rule } from '../parser/pattern';

/** Closed lists of words. Those that are written as they stand carry their Korean. */

export const wordsOf = (list: string): string[] => list.split('|').map((entry) => entry.trim());

function tableOf<T>(rows: [phrases: string, entry: T][]): Map<string, T> {
  return new Map(rows.flatMap(([list, entry]) => wordsOf(list).map((text) => [text, entry])));
}

/** Rules that each keep one Korean word as the fact `field`. */
export function koreanRules(field: keyof Facts, korean: Record<string, string>): Rule[] {
  return Object.entries(korean).map(([pattern, text]) => [pattern, { [field]: text }]);
}

export const NUMBER_WORDS = wordsOf(
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve',
);
export const TIME_UNITS = new Set(wordsOf('week|month|year'));

export const SILENT_WORDS = new Set(
  wordsOf(`a|an|the|his|their|its|our|now|also|already|just|still|currently|actively|finally|both|
    again|very|really|formally|officially|successfully|seriously|strongly|closely|firmly|directly|
    immediately|comfortably|fully|totally|completely|definitely|increasingly|sir|absolutely|slightly|even|always|hard|genuinely|ever|significantly|heavily|subsequently|eventually`),
);

export const BOUNDS = tableOf<Sum['bound'] | 'ceiling'>([
  ['up to|as much as|maximum of|potential', 'upTo'],
  ['about|around|approximately|roughly|in region of|close to|nearly|almost|~|estimated', 'about'],
  ['over|more than|in excess of|at least|upwards of|north of|above', 'over'],
  ['initial|guaranteed|fixed', 'initial'],
  [
    `could reach|could rise to|can reach|can rise to|rising to|potentially rising to|may rise to|
     could be worth|could be worth up to|could eventually reach|could total|could reach up to`,
    'ceiling',
  ],
]);

/** Words before a club's name. Only a `last` one can stand directly before it. */
export const CLUB_WORDS = tableOf<'inner' | 'last'>([
  ['COUNTRY|COMPETITION|league|pro|top|flight|second|tier|division|fellow|newly|london', 'inner'],
  [
    `side|club|giants|outfit|rivals|champions|newcomers|neighbours|leaders|holders|relegated|
     promoted|struggling|strugglers|hosts|winless|understrength|team|lowly|resurgent|dominant`,
    'last',
  ],
]);

export const MANAGER = '감독';
export const FRIENDLY = '친선 경기';
export const CAPTAIN = '주장';
const position = (positionKo: string): Partial<Figure> => ({ positionKo });
const job = (jobKo: string): Partial<Figure> => ({ jobKo });

export const ROLES = tableOf<Partial<Figure>>([
  ['goalkeeper|keeper|gk|shot stopper', position('골키퍼')],
  ['defender|defenders', position('수비수')],
  ['centre back|center back|cb|central defender|centre half', position('센터백')],
  ['full back|fullback', position('풀백')],
  ['left back|lb', position('왼쪽 풀백')],
  ['right back|rb', position('오른쪽 풀백')],
  ['wing back|wingback|left wing back|right wing back|lwb|rwb', position('윙백')],
  ['midfielder|midfielders|playmaker|midfield player', position('미드필더')],
  ['winger|wingers|wideman|left winger|right winger', position('윙어')],
  ['striker|strikers|forwards|forward|attacker|centre forward|frontman', position('공격수')],
  ['captain|skipper', position(CAPTAIN)],
  ['talent|prospect|wonderkid|starlet|youngster|prodigy', position('유망주')],
  [
    `player|star|international|teenager|ace|veteran|graduate|legend|great|icon|
    man|hero|int ' l|footballer|sensation|superstar|gem|academy product|flop|goalscorer|hitman|
    enforcer|marksman|speedster|stalwart|talisman|outcast|misfit|vice captain`,
    {},
  ],
  ['duo|pair|trio|twins|brothers', { several: true }],
  ['manager|head coach|boss', job(MANAGER)],
  [
    'interim manager|interim head coach|interim boss|caretaker manager|caretaker boss',
    job('임시 감독'),
  ],
  ['assistant manager|assistant coach|assistant head coach', job('수석 코치')],
  ['goalkeeping coach|goalkeeper coach|head of goalkeeper coaching', job('골키퍼 코치')],
  ['set piece coach', job('세트피스 코치')],
  ['first team coach', job('1군 코치')],
  ['head of first team goalkeeper coaching', job('골키퍼 코치')],
  ['joint sporting director', job('공동 단장')],
  [
    'chief football officer|chief executive of football|chief executive officer of football|football chief',
    job('축구 부문 최고책임자'),
  ],
  ['sporting director|director of football', job('단장')],
  ['technical director', job('기술 이사')],
  ['head of recruitment', job('영입 총괄')],
  ['chief executive|chief executive officer|ceo', job('최고경영자')],
  ['chairman|chair|executive chairman', job('회장')],
  ['co chairman|co chair|joint chairman', job('공동 회장')],
  ['owner', job('구단주')],
  ['co owner', job('공동 구단주')],
]);

/** Words that describe a person and are not written. */
export const DESCRIPTIONS = tableOf([
  [
    `new|next|young|teenage|teen|talented|highly rated|experienced|versatile|attacking|defensive|
     central|holding|left sided|right sided|left footed|top|academy|youth|u NUMBER|under NUMBER|
     YEAR born|in form|in demand|promising|unsettled|wantaway|suspended|permanent|first choice|
     long serving|COMPETITION winning|COMPETITION winner|exciting|free agent|injured|legendary|b|veteran|out of favour|fit again|club 's|first team`,
    true,
  ],
]);

const MONTH_NAMES = wordsOf(
  'january|february|march|april|may|june|july|august|september|october|november|december',
);
export const MONTHS = Object.fromEntries(MONTH_NAMES.map((name, at) => [name, `${at + 1}월`]));

/** Days are the original's own, so the reader is told that they are local. */
export const DAYS = Object.fromEntries(
  Object.entries({
    monday: '월요일',
    tuesday: '화요일',
    wednesday: '수요일',
    thursday: '목요일',
    friday: '금요일',
    saturday: '토요일',
    sunday: '일요일',
    today: '오늘',
    tonight: '오늘 밤',
    tomorrow: '내일',
  }).map(([english, korean]) => [english, `${korean}(현지 시간)`]),
);
