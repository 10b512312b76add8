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
  /** The document says that this is an account's post, whatever its link. */
  isAccount?: boolean;
}

export const html = (value: string | undefined): Markup => ({ value, isHtml: true });
export const plain = (value: string | undefined): Markup => ({ value, isHtml: false });
