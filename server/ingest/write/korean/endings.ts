import { combineCharacter, disassembleCompleteCharacter, getJongseong } from 'es-hangul';
import { listedAs } from './dictionary';
import { outsideQuotations } from './quotations';

type Sure = 'verb' | 'adjective' | 'copula';

interface Predicate {
  stem: string;
  kind: Sure;
}

/** Where the dictionary lists both, the one that news all but always means. */
const USUAL_SENSE = new Map<string, Sure>([
  ...'하 되 안되 못하 보 노리 누리 부르 쓰 걸 뜨 정하 더하 만족하 고소하'
    .split(' ')
    .map((stem) => [stem, 'verb'] as const),
  ...'크 길 멀 적 낫 늦 밝 잦 어리 유리하 유용하 상당하'
    .split(' ')
    .map((stem) => [stem, 'adjective'] as const),
]);
/** Endings that make a verb or an adjective of any word, so that no dictionary lists them all. */
const MAKES_A_VERB =
  /.(?:되|받|시키|당하)$|[싸커켜껴라러파빠뻐와]지$|(?:[야고]|싶어)하$|[아어여워해져쳐려겨](?:지|주|보|보이|가|오|내|놓|두)$/;
const MAKES_AN_ADJECTIVE = /.(?:스럽|롭|답|같|싶|듯하)$/;
/** 않다 and 못하다, and 하다 after ~기도, conjugate like the word that they lean on. */
const LEANS_ON = {
  negative: /([가-힣]*)([지치진])(?:[는도]|만은?)? ?(?:않|못하)$/,
  echo: /([가-힣]+)(?:기[는도만]|긴) 하$/,
};
const ADVERBIAL_BEFORE = /[을를로게에이가도럼어아여워해서히잘] $/;
const POLITE_WORD =
  /[가-힣]+니[다까](?:라(?=고))?(?=고?(?![가-힣]))|[가-힣]+[까나가]요(?=\?|, 아니면)/g;
/** Whoever says 저는 is being quoted, with or without the marks. */
const HUMBLE_SPEAKER = /(?<![가-힣])(?:저는|저도|저를|저의|저에|제가|저희)/;

const finalOf = (word: string): string => getJongseong(word.slice(-1));

function withFinal(word: string, final: string): string {
  const { choseong, jungseong } = disassembleCompleteCharacter(word.slice(-1))!;
  return word.slice(0, -1) + combineCharacter(choseong, jungseong, final);
}

/** 을 and 를 also end 먹을 and 오를, which are no objects. */
function followsObject(before: string): boolean {
  const [, word, particle] = /([가-힣A-Za-z\d]+)['"”’)]?([을를]) $/.exec(before) ?? [];
  if (!word || finalOf(word) === 'ㅆ') return false;
  return !listedAs(particle === '를' ? `${word}르` : word);
}

/** The stem's own entry, or that of its longest ending: 재확인하다 conjugates like 확인하다. */
function entryFor(stem: string): string | undefined {
  const shortest = stem.endsWith('하') ? 3 : 2;
  const endings = Array.from({ length: stem.length - shortest }, (_, at) => stem.slice(at + 1));
  return [stem, ...endings].find(listedAs);
}

/** 이다 follows any noun, so only a listed verb in a verb's place is something else. */
function kindOfIda(stem: string, before: string): Sure | null {
  if (/[A-Za-z\d]$/.test(before)) return 'copula';
  if (MAKES_A_VERB.test(stem)) return 'verb';
  if (listedAs(stem) !== 'verb' || stem === '이') return 'copula';
  // 보입니다 is a verb in 좋아 보입니다, but 차입니다 is none in 2점 차입니다.
  return stem.length > 2 || ADVERBIAL_BEFORE.test(before) ? 'verb' : null;
}

/** Null when it is unsure, and undefined when there is no such word. */
function kindOf(stem: string, before: string): Sure | null | undefined {
  // The past, 있다 and 없다 all take a bare 다.
  if (finalOf(stem) === 'ㅆ' || stem.endsWith('없')) return 'adjective';
  const leaning =
    LEANS_ON.negative.exec(before + stem) ?? LEANS_ON.echo.exec(before + stem) ?? undefined;
  if (leaning && listedAs(stem) !== 'adjective') {
    const [, word = '', joint] = leaning;
    const main = joint === '치' ? `${word}하` : word || '이';
    const kind = kindOf(main, (before + stem).slice(0, leaning.index)) ?? null;
    return kind === 'copula' ? 'adjective' : kind;
  }
  if (stem.endsWith('이')) return kindOfIda(stem, before);
  // 필요 합니다, with a stray space.
  const joined = stem === '하' && /([가-힣]{2,}|듯) $/.exec(before)?.[1];
  if (joined && listedAs(`${joined}하`) === 'adjective') return 'adjective';

  const entry = entryFor(stem);
  const listed = entry && listedAs(entry);
  if (entry === stem && listed !== 'either') return listed || undefined;
  if (MAKES_A_VERB.test(stem)) return 'verb';
  if (MAKES_AN_ADJECTIVE.test(stem)) return 'adjective';
  if (listed && listed !== 'either') return listed;
  if (!entry && !stem.endsWith('하')) return undefined;
  return followsObject(before) ? 'verb' : (USUAL_SENSE.get(entry ?? stem) ?? null);
}

/** The ways to read what precedes 니다, or null when one of them is unsure. ㅂ hides a stem's ㄹ. */
function readingsOf(polite: string, before: string): Predicate[] | null {
  if (finalOf(polite) !== 'ㅂ') return null;
  if (polite === '겁' && !followsObject(before)) {
    // 것입니다 cut short, unless it may be 걸다 after all, as in 말을 겁니다.
    const [, stem] = /(.)[을를] $/.exec(before) ?? [];
    const isSure = stem
      ? finalOf(stem) === 'ㅆ' || '없않'.includes(stem)
      : ['ㄴ', 'ㄹ'].includes(finalOf(before.trimEnd()));
    return isSure ? [{ stem: '것이', kind: 'adjective' }] : null;
  }
  const stems = polite.endsWith('습')
    ? [polite.slice(0, -1)]
    : [withFinal(polite, ''), ...(polite.endsWith('입') ? [] : [withFinal(polite, 'ㄹ')])];
  const listed = stems.filter(listedAs);
  const readings: Predicate[] = [];
  for (const stem of listed.length > 0 ? listed : stems.filter(Boolean)) {
    const kind = kindOf(stem, before);
    if (kind === null) return null;
    if (kind) readings.push({ stem, kind });
  }
  return readings;
}

const isOpen = (stem: string): boolean => ['', 'ㄹ'].includes(finalOf(stem));

function statement({ stem, kind }: Predicate): string {
  if (kind === 'verb') return isOpen(stem) ? `${withFinal(stem, 'ㄴ')}다` : `${stem}는다`;
  const noun = stem.slice(0, -1);
  return kind === 'copula' && noun && finalOf(noun) === '' ? `${noun}다` : `${stem}다`;
}

/** Null for an adjective that may be irregular, as 어렵다 is in 어려운가. */
function question({ stem, kind }: Predicate): string | null {
  if (kind === 'verb' || finalOf(stem) === 'ㅆ' || stem.endsWith('없')) {
    return `${isOpen(stem) ? withFinal(stem, '') : stem}는가`;
  }
  return isOpen(stem) ? `${withFinal(stem, 'ㄴ')}가` : null;
}

function plainWord(word: string, before: string): string {
  if (word.endsWith('요')) return word.slice(0, -1);
  const [, polite = '', mood] = /^(.*)니([다까])라?$/.exec(word) ?? [];
  const forms = new Set(readingsOf(polite, before)?.map(mood === '다' ? statement : question));
  const [form] = forms;
  return form && forms.size === 1 ? form : word;
}

/**
 * Turns ~습니다 into a newspaper's ~다, and ~습니까 into ~는가. Quoted words are left alone, and so is
 * any word whose plain form is unsure: a polite ending is far better than a wrong one.
 */
export function withPlainEndings(korean: string): string {
  const narration = outsideQuotations(korean);
  if (HUMBLE_SPEAKER.test(narration)) return korean;
  return korean.replace(POLITE_WORD, (word, at: number) =>
    narration.startsWith(word, at) ? plainWord(word, korean.slice(0, at)) : word,
  );
}
