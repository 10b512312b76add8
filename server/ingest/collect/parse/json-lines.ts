import { z } from 'zod';
import { messageOf } from '@/server/operator-error';
import { type Entry, plain } from './entry';

const optionalText = z
  .string()
  .nullish()
  .transform((text) => text ?? undefined);

const record = z
  .object({
    source: optionalText,
    author: z.union([optionalText, z.array(z.string())]).optional(),
    url: optionalText,
    postedAt: z.union([optionalText, z.number().transform(String)]).optional(),
    title: optionalText,
    text: optionalText,
  })
  .refine(({ url, title, text }) => url ?? title ?? text, 'it has no "url", "title" or "text"');

/** These name where a post was made, not who made it. */
const PLATFORM = /^(?:x|twitter|bluesky|telegram)$/i;

function entryOf(line: string): Entry {
  const { data, error } = record.safeParse(JSON.parse(line));
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Error([...path, message].join(': '));
  }
  const authors = [data.author].flat();
  const isAccount = PLATFORM.test(data.source ?? '');
  return {
    link: data.url,
    title: plain(data.title),
    bodies: [plain(data.text)],
    authors,
    dates: [data.postedAt],
    publisher: isAccount ? authors[0] : data.source,
    isAccount,
  };
}

/** Lines of `{source, author, url, postedAt, title, text}`. */
export function jsonLinesEntries(text: string): Entry[] {
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    try {
      return line.trim() ? entryOf(line) : [];
    } catch (error) {
      throw new Error(`line ${index + 1} is not a post in JSON: ${messageOf(error)}`);
    }
  });
}
