import type { Via } from '@/server/ingest/post';

/** Text as a source gives it. */
export interface Markup {
  value: string | undefined;
  isHtml: boolean;
}

/** One entry of any format, before its link, date and text are read. */
export interface Entry {
  /** Absolute. */
  link: string | undefined;
  guid?: string;
  title?: Markup;
  /** The shortest first. The first that is whole is used. */
  bodies: Markup[];
  authors: (string | undefined)[];
  /** The most telling first. The first that can be read is used. */
  dates: (string | undefined)[];
  imageUrl?: string;
  language?: string;
  /** The outlet or the account's owner, where the document names one. */
  publisher?: string;
  /** The outlet that an aggregator took it from. */
  origin?: string;
  /** The article that an account's post shows as a link card. */
  card?: { title: string; description: string; link: string };
  via?: Via;
  /** The document says that this is an account's post, whatever its link. */
  isAccount?: boolean;
}

/** A document of any format. */
export interface Feed {
  entries: Entry[];
  title?: string;
  /** The page that it is the feed of. */
  page?: string;
  /** Where it says that it is itself to be found. */
  self?: string;
  /** Each entry names its own poster, whatever its link. */
  creditsEach?: boolean;
  /** An entry counts as linked only when it links to a post by this person. */
  linksOnlyTo?: string;
}

export const html = (value: string | undefined): Markup => ({ value, isHtml: true });
export const plain = (value: string | undefined): Markup => ({ value, isHtml: false });
