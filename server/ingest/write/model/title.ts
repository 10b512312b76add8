import type { Glossary } from '@/server/ingest/glossary/entries';
import { findKoreanNames } from '../korean/names';
import { replaceWords } from '../korean/particles';
import { withoutSignOff } from './house-style';

/** Nouns that end a headline without their 했다 or 한다. */
const ACTS =
  '제안|거절|거부|부인|발표|접촉|문의|비판|비난|경고|주장|강조|인정|요구|요청|촉구|언급|공개|사과|칭찬|일축|다짐|고소|배제|합의';
/** These lose only 했다: alone, each says that it has happened, where 한다 may look ahead. */
const OUTCOMES =
  '영입|체결|이적|합류|복귀|결장|승리|패배|경질|선임|사임|확정|완료|연장|임대|기록|은퇴|탈락|진출|무산|임박|결정';
const HEADLINE_ENDING = new RegExp(
  `(?<![가-힣])(?:(${ACTS}|${OUTCOMES})(?:했다|됐다|되었다|하였다)|(${ACTS})한다)$`,
);
/** What an outlet files a headline under, as in "첼시: …" and "맨유 이적 소식: …". */
const LABEL = /^([^:"'“‘]+?)(?: (?:이적 )?(?:소식|뉴스))?: /;

function withShortNames(korean: string, glossary: Glossary): string {
  const shortNames = findKoreanNames(korean, glossary).flatMap(({ start, end, spellings }) => {
    const full = spellings.find(({ written, entry }) => written === entry.nameKo);
    // "사카, 파머" is clear, but a lone syllable such as 텔 is not.
    return full && full.entry.shortKo.length > 1 ? [{ start, end, word: full.entry.shortKo }] : [];
  });
  return replaceWords(korean, shortNames);
}

/** The label goes when the headline itself says the same name. */
function withoutLabel(title: string, glossary: Glossary): string {
  const [label = '', name] = LABEL.exec(title) ?? [];
  const rest = title.slice(label.length);
  const names = findKoreanNames(rest, glossary).map(({ start, end }) => rest.slice(start, end));
  return name && names.includes(name) ? rest : title;
}

function withCommaAfterSubject(title: string, glossary: Glossary): string {
  const [first] = findKoreanNames(title, glossary);
  if (first?.start !== 0) return title;
  const rest = title.slice(first.end);
  // A subject of 이/가 may belong to an inner clause when the sentence has another.
  const isOnlySubject = !/[가-힣][이가은는] /.test(rest.slice(2)) || /^[은는] /.test(rest);
  return isOnlySubject ? title.slice(0, first.end) + rest.replace(/^[이가은는] /, ', ') : title;
}

/** 토트넘 홋스퍼가 …을 영입했다. becomes 토트넘, … 영입. */
export function asTitle(korean: string, glossary: Glossary): string {
  const bare = withShortNames(withoutSignOff(korean), glossary).replace(/(?<!\.)\.$/, '');
  const title = withCommaAfterSubject(withoutLabel(bare, glossary), glossary);
  const ending = HEADLINE_ENDING.exec(title);
  if (!ending) return title;
  const head = title.slice(0, ending.index).replace(/(?<=[가-힣A-Za-z]{2}['’"”]?)[을를] $/, ' ');
  return head + (ending[1] ?? ending[2]);
}
