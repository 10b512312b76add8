export interface Named {
  /** The usual English name. */
  name: string;
  aliases: string[];
  nameKo: string;
  /** What a title says. */
  shortKo: string;
  /** Other Korean spellings, which become `nameKo` or `shortKo`. */
  rivalsKo: string[];
}

export interface Club extends Named {
  id: string;
  /** Nicknames and tags that need context, such as Reds, United or #AFC. */
  weakAliases: string[];
  /** With the #. */
  hashtags: string[];
  /** Accounts that speak for the club, without the @. */
  handles: string[];
  /** Home grounds. */
  grounds: string[];
  /** The country whose league it plays in. */
  country: string;
  /** Starting years of its Premier League seasons, as far back as the glossary goes. */
  leagueSeasons: number[];
  /** Two to four letters, drawn on the badge. */
  code: string;
  color: string;
}

/** A manager's time at a club. Months are YYYY-MM and inclusive; `to` is null while it lasts. */
interface Spell {
  clubId: string;
  from: string;
  to: string | null;
}

export interface Person extends Named {
  role: 'player' | 'manager' | 'other';
  /** The club on the squad list's date. It settles which person a surname means, and is never news. */
  clubId: string | null;
  /** The name that headlines use alone: a surname, or a mononym such as Gabriel. */
  shortName: string;
  /** Starting years of the Premier League seasons that they are known to have worked in. */
  leagueSeasons: number[];
  spells: Spell[];
}

export interface Reporter extends Named {
  kind: 'person' | 'outlet';
  handles: string[];
  /** For a person, the English name of the outlet that they write for. */
  outlet: string | null;
  /** For an outlet, where its articles are: a host with an optional path, as `nytimes.com/athletic`. */
  sites: string[];
  paywalled: boolean;
  /** The operator's line on the poster's page. */
  note: string | null;
}

export interface Country extends Named {
  demonyms: string[];
}

export type Competition = Named;

export interface Term {
  english: string[];
  korean: string;
  rivalsKo: string[];
}

/** Never changed once loaded, so an index built from it can be kept in a WeakMap. */
export interface Glossary {
  clubs: Club[];
  people: Person[];
  reporters: Reporter[];
  countries: Country[];
  competitions: Competition[];
  terms: Term[];
  clubsById: ReadonlyMap<string, Club>;
}
