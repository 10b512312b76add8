import { visibleLength } from '@/contract/text';
import {
  isDeal,
  isMatch,
  sameSide,
  type Absence,
  type Claim,
  type Deal,
  type NewsEvent,
  type Notice,
} from '@/server/ingest/understand/events/event';
import { phaseOf } from '@/server/ingest/understand/events/kinds';
import { setOf } from '@/server/ingest/understand/events/phrases/vocabulary';
import { isAnnounced } from '@/server/ingest/understand/events/tags';
import type { Understanding } from '@/server/ingest/understand/understanding';
import type { KoreanCopy } from '../copy';
import { trimToSummary, withParticle } from '../korean';
import type { Draft } from './moods';
import { introduce } from './names';
import { writeDeal } from './write-deal';
import { writeMatch } from './write-match';
import { writeSeason } from './write-season';

/** A title takes a tail only while it stays this short. */
const TITLE_LENGTH = 38;
const FULLER_TITLE_LENGTH = 32;

/** Nouns that take 설. */
const TAKES_SUFFIX =
  /(합의|영입|이적|제안|계약|선임|부임|경질|매각|협상|결별|사임|거절|수락|무산|완료|임박|근접|포기|접촉|문의|잔류|은퇴)$/;
const TENTATIVE = setOf('could|expected|considering|wanting|willing|trying|preparing|unlikely');

/** Interest and possibilities read as rumour by themselves. */
const isTentative = (claim: Claim): boolean =>
  TENTATIVE.has(claim.mood ?? '') || (isDeal(claim) && phaseOf(claim.step) === 'interest');

function draftOf(event: NewsEvent): Draft | null {
  if (isMatch(event.main)) return writeMatch(event.main);
  return isDeal(event.main)
    ? writeDeal(event as NewsEvent<Deal>)
    : writeSeason(event as NewsEvent<Absence | Notice>);
}

/** Credits whoever the post credits, and keeps its hedge. */
function credited(sentence: string, claim: Claim): string {
  const { speaker, person, hedged, gossip } = claim;
  const quoted = sentence
    .replace(/(예정|계획|전망|입장|방침)이다$/, '$1이라')
    .replace(/상태다$/, '상태라');
  if (speaker?.name === person?.name && speaker) return `${quoted}고 밝혔다`;
  if (speaker)
    return `${withParticle(introduce(speaker, sameSide(speaker.club, claim.club) ? undefined : speaker.club) ?? '', '은/는')} ${quoted}고 밝혔다`;
  if (isDeal(claim) && claim.step === 'linked') return sentence;
  if (isAnnounced(claim) && isDeal(claim))
    return `${quoted}고 ${claim.lead === 'person' ? '구단이 ' : ''}발표했다`;
  if (gossip) return `${quoted}는 보도가 나왔다`;
  if (!hedged) return sentence;
  const described = sentence
    .replace(/했다$/, '한')
    .replace(/(있|없)다$/, '$1는')
    .replace(/이다$/, '인');
  return described === sentence ? `${quoted}는 소식이다` : `${described} 것으로 알려졌다`;
}

/** Two short sentences as one, where the first ends in a form that takes ~고. */
function joined([first, second, ...rest]: string[]): string[] {
  if (!first || !second) return first ? [first] : [];
  const stem = /(?:[았었했됐쳤졌없있]|이)다$/.test(first) ? first.slice(0, -1) : undefined;
  const noun = /(?:파운드|유로|달러|까지)다$/.test(first) ? `${first.slice(0, -1)}이` : undefined;
  const link = stem ?? noun;
  // "The team" is said once.
  const next = first.startsWith('팀은 ') ? second.replace(/^팀은 /, '') : second;
  return link ? [`${link}고, ${next}`, ...rest] : [first, second, ...rest];
}

function titleOf({ title, fullerTitle, titleTails, mustSay }: Draft, main: Claim): string {
  // A report of a report is marked, so that a title never says more than its summary.
  const rumoured = (main.relayed ?? main.gossip) && !main.speaker && !isTentative(main);
  const takesSuffix = rumoured && TAKES_SUFFIX.test(title);
  const credit = rumoured && !takesSuffix && '현지 보도';
  const whole = isAnnounced(main) ? `[오피셜] ${title}` : title + (takesSuffix ? '설' : '');
  const withTail = (tail?: string): string =>
    [whole, [mustSay, tail, credit].filter(Boolean).join(', ')].filter(Boolean).join('… ');
  const plain =
    titleTails.map(withTail).find((text) => visibleLength(text) <= TITLE_LENGTH) ?? withTail();
  const fuller = plain.replace(title, fullerTitle ?? title);
  return visibleLength(fuller) <= FULLER_TITLE_LENGTH ? fuller : plain;
}

/** The Korean of the post's event, or null where there is none or it cannot be told exactly. */
export function writeCopy({ event }: Pick<Understanding, 'event'>): KoreanCopy | null {
  const draft = event && draftOf(event);
  if (!draft) return null;
  const lead = credited(draft.lead, event.main);
  const stopped = (more: string[]): string[] =>
    [lead, ...more, ...(draft.asides ?? [])].map((sentence) => `${sentence}.`);
  const [fuller, plainer] = [joined(draft.more), draft.more].map((more) =>
    trimToSummary(stopped(more)),
  );
  if (!fuller || !plainer) return null;
  const joins = fuller.length > plainer.length;
  return {
    titleKo: titleOf(draft, event.main),
    summaryKo: joins ? fuller : plainer,
    detailKo: stopped(joins ? joined(draft.more) : draft.more).join(' '),
    highlight: draft.highlight,
    originalSentences: event.sentences.map(({ text }) => text),
  };
}
