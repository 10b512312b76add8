import type { Byline, Poster } from '@/contract/schemas/news';
import type { Glossary, Named, Reporter } from '@/server/ingest/glossary/entries';
import { perGlossary } from '@/server/ingest/glossary/per-glossary';
import { slugOf } from '@/server/slug';
import { CITED_HANDLE, CITING_AFTER, CITING_BEFORE } from '../lexicon/subjects';
import { outletAt } from '../sites';
import type { Gist } from './gist';

export interface Credit {
  byline: Byline;
  sourceKey: string;
  paywalled: boolean;
}

const listed = ({ name, nameKo }: Named): Poster => ({ id: slugOf(name), name, nameKo });
const unlisted = (name: string): Poster => ({ id: slugOf(name), name, nameKo: null });

/** A desk, a team or one word. Any outlet may sign so, and no two of them are the same poster. */
const HOUSE_BYLINE =
  /^\S+$|\b(?:desk|staff|team|sports?|football|soccer|news(?:room|desk)?|editor(?:s|ial)?|reporters?|writers?|correspondents?|contributors?|agenc(?:y|ies)|wires?|media|guest|online|web)\b/i;

const reportersByName = perGlossary((glossary) => {
  const spellings = (reporter: Reporter): string[] => [
    reporter.name,
    ...reporter.aliases,
    ...reporter.handles,
  ];
  return new Map(
    glossary.reporters.flatMap((reporter) =>
      spellings(reporter).map((name) => [slugOf(name), reporter] as const),
    ),
  );
});

function citedIn(gist: Gist, own: Poster[]): Poster | null {
  const isOwn = (name: string): boolean => own.some(({ id }) => id === slugOf(name));
  const isArticle = gist.reading.post.sourceKind === 'outlet';
  const cited = gist.all
    .flatMap(({ slots }) => slots)
    .flatMap(({ mention, before, after }) => {
      const opensPost = before === ' ' && after.startsWith(' :');
      const cites = opensPost || CITING_BEFORE.test(before) || CITING_AFTER.test(after);
      return mention.kind === 'reporter' && cites ? mention.reporter : [];
    })
    .filter(({ name, outlet }) => !isOwn(name) && !(isArticle && isOwn(outlet ?? '')));
  const best = cited.find(({ kind }) => kind === 'person') ?? cited[0];
  if (best) return listed(best);
  const handle = gist.all
    .map(({ sentence }) => CITED_HANDLE.exec(sentence.text)?.[0])
    .find(Boolean);
  return handle && !isOwn(handle) ? unlisted(handle) : null;
}

function postersOf(
  gist: Gist,
  site: Reporter | undefined,
  glossary: Glossary,
): Omit<Byline, 'cited'> {
  const { post, postingClub } = gist.reading;
  const find = (name: string): Reporter | undefined => reportersByName(glossary).get(slugOf(name));
  const posterFor = (name: string): Poster => {
    const reporter = find(name);
    return reporter ? listed(reporter) : unlisted(name);
  };
  if (post.sourceKind === 'outlet') {
    const known = postingClub ?? site;
    const outlet = known ? listed(known) : posterFor(post.sourceName);
    const authors = new Map(post.authors.map(posterFor).map((author) => [author.id, author]));
    authors.delete(outlet.id);
    const atOutlet = (author: Poster): Poster =>
      !find(author.name) && HOUSE_BYLINE.test(author.name)
        ? { ...author, id: `${outlet.id}-${author.id}` }
        : author;
    return { authors: [...authors.values()].map(atOutlet), outlet };
  }
  if (postingClub) return { authors: [], outlet: listed(postingClub) };
  const owner = [...post.authors, post.sourceName].map(find).find(Boolean);
  if (!owner) return { authors: [unlisted(post.sourceName)], outlet: null };
  if (owner.kind === 'outlet') return { authors: [], outlet: listed(owner) };
  return { authors: [listed(owner)], outlet: owner.outlet ? posterFor(owner.outlet) : null };
}

/** Who posted it, whom it relays, and which source it counts as. */
export function creditOf(gist: Gist, glossary: Glossary): Credit {
  const { post } = gist.reading;
  const site = outletAt(post.originalUrl, glossary);
  const { authors, outlet } = postersOf(gist, site, glossary);
  const source = post.sourceKind === 'account' ? (authors[0] ?? outlet) : outlet;
  return {
    byline: { authors, outlet, cited: citedIn(gist, outlet ? [...authors, outlet] : authors) },
    sourceKey: source?.id ?? slugOf(post.sourceName),
    paywalled: site?.paywalled ?? false,
  };
}
