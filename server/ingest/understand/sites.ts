import type { Glossary, Reporter } from '../glossary/entries';
import { perGlossary } from '../glossary/per-glossary';

/** Longest first, so that nytimes.com/athletic is tried before nytimes.com. */
const sitesOf = perGlossary(({ reporters }) =>
  reporters
    .flatMap((outlet) => outlet.sites.map((site) => ({ outlet, site })))
    .sort((a, b) => b.site.length - a.site.length)
    .map(({ outlet, site }) => {
      const [host = '', ...path] = site.split('/');
      return { outlet, host: `.${host}`, path: ['', ...path, ''].join('/') };
    }),
);

/** The outlet whose site holds an address. */
export function outletAt(url: string, glossary: Glossary): Reporter | undefined {
  if (!URL.canParse(url)) return undefined;
  const { hostname, pathname } = new URL(url);
  const [host, path] = [`.${hostname}`, `${pathname}/`];
  return sitesOf(glossary).find((site) => host.endsWith(site.host) && path.startsWith(site.path))
    ?.outlet;
}
