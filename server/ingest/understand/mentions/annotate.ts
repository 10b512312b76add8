import type { Entity, Mention, Sentence } from '../reading';
import { findAmounts } from './amounts';
import { resolve, type Context } from './resolve';
import type { Candidate } from './scan';

/** A mention, and the words to put in the place of those that it covers. */
type Edit = { mention: Mention; name?: string; suffix?: string };

function nameOf(entity: Entity): string | undefined {
  if (entity.kind === 'club') return entity.club.name;
  if (entity.kind === 'reporter') return entity.reporter.name;
  if (entity.kind === 'country') return entity.country.name;
  if (entity.kind === 'competition') return entity.competition.name;
  return entity.kind === 'person' ? entity.name : undefined;
}

function editFor(text: string, candidate: Candidate, context: Context): Edit[] {
  const entity = resolve(candidate, context);
  const start = candidate.words[0]?.start ?? 0;
  const end = candidate.words.at(-1)?.end ?? 0;
  if (!entity) return [];
  const mention = { ...entity, start, end };
  const written = text.slice(start, end);
  if (/^[#@]/.test(written)) return [{ mention, name: nameOf(entity) }];
  if (candidate.lostApostrophe) return [{ mention, name: written.slice(0, -1), suffix: "'s" }];
  return [{ mention }];
}

/** Finds a sentence's mentions. Tags become the names that they stand for, and "Brightons" is mended. */
export function annotate(
  { text, role }: Pick<Sentence, 'text' | 'role'>,
  candidates: Candidate[],
  context: Context,
): Sentence {
  const edits: Edit[] = [
    ...candidates.flatMap((candidate) => editFor(text, candidate, context)),
    ...findAmounts(text).map((mention) => ({ mention })),
  ].sort((a, b) => a.mention.start - b.mention.start);

  const sentence: Sentence = { text: '', role, mentions: [] };
  const between = (from: number, to?: number): string =>
    text.slice(from, to).replace(/#(?=\p{L})/gu, '');
  let copied = 0;
  for (const { mention, name, suffix = '' } of edits) {
    if (mention.start < copied) continue;
    sentence.text += between(copied, mention.start);
    const start = sentence.text.length;
    sentence.text += name ?? text.slice(mention.start, mention.end);
    sentence.mentions.push({ ...mention, start, end: sentence.text.length });
    sentence.text += suffix;
    copied = mention.end;
  }
  sentence.text += between(copied);
  return sentence;
}
