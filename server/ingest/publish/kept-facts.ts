import type { Highlight } from '@/contract/schemas/highlight';
import type { NewsRow } from '@/server/db/schema/news';
import { findPerson } from '../glossary';
import type { Glossary } from '../glossary/entries';
import type { Happening } from '../understand/happening';

/** What an item tells its readers. */
export type Telling = Pick<
  NewsRow,
  'titleKo' | 'summaryKo' | 'detailKo' | 'clubIds' | 'category' | 'transferStage'
>;
type Facts = Pick<NewsRow, 'highlight' | 'happening'>;

/** Each line is one step or turn of an event, in the ways that Korean says it. */
const TURNS = `
  관심|노리|노린
  협상|논의
  제안|입찰
  합의|수락
  개인 ?조건
  메디컬
  오피셜|공식|발표
  완료|확정|영입했|이적했|입단했|선임했
  임대
  재계약|연장
  경질|해임
  사임|사퇴
  거절|거부
  무산|결렬|취소|철회|포기
  부인|반박
  않|없|아니|아닌|못
  복귀
  수술
  패배|패했| 졌다
  무승부|비겼
  승부차기`
  .trim()
  .split(/\n\s*/)
  .map((ways) => new RegExp(ways));

const FIGURES = {
  money: /(?:\d[\d,.]*[억만]?[ ~]?)+(?:파운드|유로|달러)/g,
  time: /[\d~]+ ?(?:일|주|개월)|시즌 ?아웃/g,
  years: /\d+년/g,
  sanction: /\d+ ?(?:경기|점)/g,
  score: /\d+[-:대]\d+/g,
};

const leadOf = ({ titleKo, summaryKo }: Telling): string => `${titleKo}\n${summaryKo}`;
const wordsOf = (telling: Telling): string => `${leadOf(telling)}\n${telling.detailKo}`;

function keepsFigures(unit: RegExp, before: Telling, after: Telling): boolean {
  const figures = (telling: Telling): string => {
    const found = wordsOf(telling).match(unit) ?? [];
    return [...new Set(found.map((figure) => figure.replace(/[ ,]/g, '')))].sort().join();
  };
  return figures(before) === figures(after);
}

/** Every string in a record, at any depth, under a key that `isWanted`. */
function stringsIn(value: unknown, isWanted: (key: string) => boolean, key = ''): string[] {
  if (typeof value === 'string') return isWanted(key) ? [value] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) => stringsIn(inner, isWanted, name));
}

/** The clubs that a text names, in its order, which tells who bought and who won. */
function clubsIn(text: string, { clubs }: Glossary): string[] {
  const placeOf = (name: string): number =>
    text.search(new RegExp(`(?<![가-힣])${name.replace(/[^가-힣\w ]/g, '.')}`));
  return clubs
    .map(({ id, nameKo, shortKo }) => ({ id, at: Math.max(placeOf(nameKo), placeOf(shortKo)) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ id }) => id);
}

/** The same step between the same clubs, whatever its figures. */
function tellsTheSameEvent(before: Telling, after: Telling, glossary: Glossary): boolean {
  const [was, is] = [leadOf(before), leadOf(after)];
  const keepsClubs = (text: (telling: Telling) => string): boolean => {
    const [earlier, later] = [clubsIn(text(before), glossary), clubsIn(text(after), glossary)];
    const known = clubsIn(wordsOf(before), glossary);
    const inBoth = (ids: string[]): string =>
      ids.filter((id) => earlier.includes(id) && later.includes(id)).join();
    return later.every((id) => known.includes(id)) && inBoth(earlier) === inBoth(later);
  };
  return (
    before.transferStage === after.transferStage &&
    (before.category === 'transfer') === (after.category === 'transfer') &&
    TURNS.every((turn) => turn.test(was) === turn.test(is)) &&
    keepsClubs(({ titleKo }) => titleKo) &&
    keepsClubs(({ summaryKo }) => summaryKo)
  );
}

function keepsItsClubs(record: Highlight | Happening, before: Telling, after: Telling): boolean {
  return stringsIn(record, (key) => key === 'id').every(
    (id) => !before.clubIds.includes(id) || after.clubIds.includes(id),
  );
}

/** The Korean still has every word and figure of the picture that it had, and it had some. */
function keptPicture(picture: Highlight, before: Telling, after: Telling): Highlight | null {
  const [was, is] = [wordsOf(before), wordsOf(after)];
  const drawn = stringsIn(picture, (key) => !/^(?:id|kind|color|badgeUrl|nameKo)$/.test(key));
  const told = drawn.flatMap((text) => text.split(' ')).filter((word) => was.includes(word));
  const units = Object.values(FIGURES).filter((unit) => drawn.some((text) => text.match(unit)));
  if ('fee' in picture && picture.fee) units.push(FIGURES.money);
  if (picture.kind === 'result') units.push(FIGURES.score);
  const holds =
    (was === is || (told.length > 0 && told.every((word) => is.includes(word)))) &&
    units.every((unit) => keepsFigures(unit, before, after));
  return holds && keepsItsClubs(picture, before, after) ? picture : null;
}

/** A corrected fee or length leaves the event standing without it. A corrected score does not. */
function keptHappening(
  happening: Happening,
  before: Telling,
  after: Telling,
  glossary: Glossary,
): Happening | null {
  const [was, is] = [wordsOf(before), wordsOf(after)];
  const name = 'person' in happening && happening.person;
  const person = name ? findPerson(glossary, name)?.shortKo : undefined;
  if (person && was.includes(person) && !is.includes(person)) return null;
  if (!keepsItsClubs(happening, before, after)) return null;
  const keeps = (unit: RegExp): boolean => keepsFigures(unit, before, after);
  if (happening.matter === 'match') return keeps(FIGURES.score) ? happening : null;
  if ('length' in happening && !keeps(FIGURES.time)) return { ...happening, length: null };
  return 'fee' in happening && !keeps(FIGURES.money) ? { ...happening, fee: null } : happening;
}

/**
 * The reel's picture and the event's record, as far as they still hold after a correction. They
 * came from the same reading as the Korean that was wrong, so in doubt they go.
 */
export function keptFacts(before: Telling & Facts, after: Telling, glossary: Glossary): Facts {
  const { highlight, happening } = before;
  if (!tellsTheSameEvent(before, after, glossary)) return { highlight: null, happening: null };
  return {
    highlight: highlight && keptPicture(highlight, before, after),
    happening: happening && keptHappening(happening, before, after, glossary),
  };
}
