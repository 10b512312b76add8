import type { Club, Glossary } from '../glossary/entries';
import type { CollectedPost } from '../post';
import { DERBIES } from './lexicon/names';
import { annotate } from './mentions/annotate';
import { entityNamed, nameIndexOf, type NameIndex } from './mentions/name-index';
import { contextOf } from './mentions/resolve';
import { scanNames } from './mentions/scan';
import type { Reading, Sentence } from './reading';
import { outletAt } from './sites';
import { cleanText } from './text/clean';
import { splitSentences } from './text/sentences';

function clubNamed(name: string, index: NameIndex): Club | null {
  const entity = entityNamed(index, name);
  return entity?.kind === 'club' ? entity.club : null;
}

function postingClubOf(post: CollectedPost, index: NameIndex): Club | null {
  const names = post.sourceKind === 'account' ? [post.sourceName, ...post.authors] : [];
  const handles = names.map((name) => `@${name.replace(/^@/, '')}`);
  return [...handles, post.sourceName].map((name) => clubNamed(name, index)).find(Boolean) ?? null;
}

function derbyClubIds(text: string): string[] {
  const lower = text.toLowerCase();
  return Object.entries(DERBIES).flatMap(([derby, ids]) => (lower.includes(derby) ? ids : []));
}

/** A long post is cut off by its platform, often inside a quotation. Half a sentence can mislead. */
const isCutOff = (sentence: string): boolean => /“[^”]*[^”.!?"]$/.test(sentence.slice(-400));

/** Cleans a post, splits it into sentences, and finds the names and amounts in them. */
export function readPost(post: CollectedPost, glossary: Glossary): Reading {
  const index = nameIndexOf(glossary);
  const title = cleanText(post.title ?? '');
  const body = cleanText(post.text);
  const headline = title.lines.join(' ');
  const bodySentences = body.lines.flatMap(splitSentences).filter((text) => text !== headline);
  if (bodySentences.length > 1 && isCutOff(bodySentences.at(-1) ?? '')) bodySentences.pop();
  const parts: Pick<Sentence, 'text' | 'role'>[] = [
    ...(headline ? [{ text: headline, role: 'headline' as const }] : []),
    ...bodySentences.map((text) => ({ text, role: 'body' as const })),
  ];

  // An outlet's feed about a club may bear the club's name.
  const postingClub = outletAt(post.originalUrl, glossary) ? null : postingClubOf(post, index);
  const taggedClubs = [...title.tags, ...body.tags].flatMap((tag) => clubNamed(tag, index) ?? []);
  const cleanedText = [headline, ...body.lines.filter((line) => line !== headline)]
    .join('\n')
    .trim();
  const knownClubIds = [...taggedClubs, ...(postingClub ? [postingClub] : [])].map(({ id }) => id);
  const candidates = parts.map(({ text }) => scanNames(text, index));
  const context = contextOf(
    candidates.flat(),
    [...knownClubIds, ...derbyClubIds(cleanedText)],
    index,
  );
  const sentences = parts.map((part, at) => annotate(part, candidates[at] ?? [], context));
  return { post, postingClub, taggedClubs, cleanedText, sentences };
}
