import type { Glossary } from './entries';

/** Builds an index on its first use with each glossary. */
export function perGlossary<Index>(
  build: (glossary: Glossary) => Index,
): (glossary: Glossary) => Index {
  const built = new WeakMap<Glossary, Index>();
  return (glossary) => {
    const index = built.get(glossary) ?? build(glossary);
    built.set(glossary, index);
    return index;
  };
}

/** The entries under each of their keys. */
export function indexBy<Entry>(
  entries: readonly Entry[],
  keysOf: (entry: Entry) => string[],
): Map<string, Entry[]> {
  const index = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const key of new Set(keysOf(entry))) {
      const others = index.get(key);
      if (others) others.push(entry);
      else index.set(key, [entry]);
    }
  }
  return index;
}
