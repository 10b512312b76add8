import type { Figure, Sum } from '../event';
import { namesIn, type Job, type Position } from '../kinds';

export const wordsOf: (list: string) => string[] = namesIn;
export const setOf = (list: string): ReadonlySet<string> => new Set(wordsOf(list));

function tableOf<T>(rows: [phrases: string, entry: T][]): Map<string, T> {
  return new Map(rows.flatMap(([list, entry]) => wordsOf(list).map((text) => [text, entry])));
}

export const NUMBER_WORDS = wordsOf(
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve',
);
export const TIME_UNITS = setOf('week|month|year');

/** Articles, and words of colour or emphasis that change no fact. No rule has to expect them. */
export const SILENT_WORDS = setOf(`a|an|the|his|their|its|our|now|also|already|just|still|currently|
  actively|finally|both|again|very|really|formally|officially|successfully|seriously|strongly|closely|
  firmly|directly|immediately|comfortably|fully|totally|completely|definitely|increasingly|sir|absolutely|
  slightly|even|always|hard|genuinely|ever|significantly|heavily|subsequently|eventually|clearly|quickly|
  swiftly|quietly|internally|concretely|exclusively|recently|dramatically|sensationally|surprisingly|
  unexpectedly|urgently|desperately|personally|extremely|quite|dramatic|cheeky|bold|massive|huge|mega|
  whopping|staggering|hefty|important|crucial|crunch|decisive|urgent|quick|swift|marquee|unexpected|
  remarkable|incredible|brand|excellent|fantastic|intense|fierce|concrete|genuine|direct|
  elite|prolific|gifted|coveted|sensational|stunning|mammoth|blockbuster|ambitious|audacious|
  lucrative|bumper|talented|experienced|versatile|promising|exciting|legendary|stiff|freak|nasty`);

/** After a name and a remark between commas, one of these takes the sentence up again. */
export const FINITE_VERBS = setOf(`is|has|will|dies|joins|signs|leaves|retires|are|have|could|may|
  want|wants|remain|remains|agree|agrees|set|expected|hope|hopes|plan|plans|arrives|replaces|takes`);

export const BOUNDS = tableOf<Sum['bound'] | 'ceiling'>([
  ['up to|as much as|maximum of|potential', 'upTo'],
  ['about|around|approximately|roughly|in region of|close to|nearly|almost|~|estimated', 'about'],
  ['over|more than|in excess of|at least|upwards of|north of|above', 'over'],
  ['initial|guaranteed|fixed', 'initial'],
  [
    `could reach|could rise to|can reach|can rise to|rising to|potentially rising to|may rise to|
     could be worth|could be worth up to|could total|could reach up to`,
    'ceiling',
  ],
]);

/** Words before a club's name. Only a `last` one can stand directly before it. */
export const CLUB_WORDS = tableOf<'inner' | 'last'>([
  [
    'COUNTRY|COMPETITION|league|pro|top|flight|second|tier|division|fellow|newly|london|relegation',
    'inner',
  ],
  [
    `side|club|giants|outfit|rivals|champions|newcomers|neighbours|leaders|holders|relegated|threatened|
     promoted|struggling|strugglers|hosts|winless|understrength|team|lowly|resurgent|dominant|boyhood`,
    'last',
  ],
]);

const POSITIONS: Record<Position, string> = {
  goalkeeper: 'goalkeeper|keeper|gk|shot stopper',
  defender: 'defender|defenders',
  centreBack: 'centre back|center back|cb|central defender|centre half',
  fullBack: 'full back|fullback',
  leftBack: 'left back|lb',
  rightBack: 'right back|rb',
  wingBack: 'wing back|wingback|left wing back|right wing back|lwb|rwb',
  midfielder: 'midfielder|midfielders|playmaker|midfield player',
  winger: 'winger|wingers|wideman|left winger|right winger',
  forward: 'striker|strikers|forwards|forward|attacker|centre forward|frontman',
  captain: 'captain|skipper',
  prospect: 'talent|prospect|wonderkid|starlet|youngster|prodigy',
};

const JOBS: Record<Job, string> = {
  manager: 'manager|head coach|boss',
  interim:
    'interim manager|interim head coach|interim boss|interim coach|caretaker manager|caretaker boss',
  assistant: 'assistant manager|assistant coach|assistant head coach',
  coach: 'first team coach|performance coach',
  goalkeepingCoach: 'goalkeeping coach|goalkeeper coach',
  setPieceCoach: 'set piece coach',
  sportingDirector: 'sporting director|director of football|joint sporting director',
  technicalDirector: 'technical director',
  footballChief:
    'chief football officer|chief executive of football|chief executive officer of football|football chief',
  chiefExecutive: 'chief executive|chief executive officer|ceo',
  chairman: 'chairman|chair|executive chairman',
  owner: 'owner',
  coOwner: 'co owner',
};

type Role = [string, Partial<Figure>];

export const ROLES = tableOf([
  ...Object.entries(POSITIONS).map(([position, list]) => [list, { position }] as Role),
  ...Object.entries(JOBS).map(([job, list]) => [list, { job }] as Role),
  [
    `player|star|international|teenager|ace|veteran|graduate|legend|great|icon|man|hero|int ' l|
    footballer|sensation|superstar|gem|academy product|flop|goalscorer|hitman|stalwart|talisman|
    outcast|misfit|vice captain|coach|loanee|portuguese|dutchman|frenchman|spaniard|dane|swede|scot|irishman|welshman|englishman`,
    {},
  ],
  ['duo|pair|trio|twins|brothers', { anybody: true }],
]);

/** Words that describe a person and are not written. */
export const DESCRIPTIONS = tableOf([
  [
    `new|next|young|teenage|teen|highly rated|highly regarded|sought after|attacking|defensive|central|
     holding|left sided|right sided|left footed|top|academy|youth|u NUMBER|under NUMBER|YEAR born|in form|
     in demand|unsettled|wantaway|suspended|permanent|first choice|long serving|COMPETITION winning|
     COMPETITION winner|free agent|injured|b|out of favour|fit again|club 's|men 's|first team|outgoing|
     departing|under fire|under pressure|rising|scoring|record signing`,
    true,
  ],
]);
