interface Site {
  hosts: string[];
  /** Finds the part of a path that stays when an article is retitled or filed in another section. */
  articleId?: RegExp;
  /** The zone that the site's clocks are really in, whatever its dates call it. */
  timeZone?: string;
}

const REACH_HOSTS = [
  ...['manchestereveningnews.co.uk', 'liverpoolecho.co.uk', 'football.london', 'mirror.co.uk'],
  ...['chroniclelive.co.uk', 'birminghammail.co.uk'],
];

const SITES: Site[] = [
  { hosts: ['bbc.co.uk', 'bbc.com'] },
  { hosts: ['x.com'], articleId: /\/status\/(\d+)/ },
  { hosts: ['skysports.com'], articleId: /\/\d+\/(\d{7,})(?:\/|$)/ },
  {
    hosts: ['espn.com', 'espn.co.uk'],
    articleId: /\/story\/_\/id\/(\d+)/,
    timeZone: 'America/New_York',
  },
  ...REACH_HOSTS.map((host) => ({ hosts: [host], articleId: /-(\d{8,})$/ })),
];

/** What is known of a link's publisher. The first host is the one that stands for all of them. */
export function siteOf(link: URL): Site {
  const host = link.host.replace(/^(?:www|m)\./, '');
  return SITES.find(({ hosts }) => hosts.includes(host)) ?? { hosts: [host] };
}

/** One of the two is on the other's host, or under it. */
export function isSameSite(...links: [URL, URL]): boolean {
  const [one, other] = links.map((link) => `.${siteOf(link).hosts[0]}`) as [string, string];
  return one.endsWith(other) || other.endsWith(one);
}
