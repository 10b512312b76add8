/** A third party's channel that passed a post on. */
export interface Via {
  platform: 'telegram';
  /** The channel's user name, without the @. */
  channel: string;
  /** The channel's own message. */
  url: string;
}

/** A post as its source published it, reduced to plain text. */
export interface CollectedPost {
  /** The outlet, or the owner of an account. An outlet with several feeds has one name. */
  sourceName: string;
  /** `account` is a journalist's or club's own timeline. */
  sourceKind: 'outlet' | 'account';
  /** Names or handles, as the post gives them. */
  authors: string[];
  /** The source's own id for the post, where it is unique within its feed. */
  guid: string | null;
  originalUrl: string;
  postedAt: Date | null;
  /** The source gave a date with no time of day; `postedAt` is that date's midnight in UTC. */
  postedDateOnly: boolean;
  title: string | null;
  /** Free of markup and entities, with paragraphs on their own lines. */
  text: string;
  language: string;
  imageUrl: string | null;
  /** Set where the words are a channel's copy. The poster and the link are still the author's. */
  via?: Via | null;
}
