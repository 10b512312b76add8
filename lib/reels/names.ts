import { shownName } from '@/contract/names';
import type { PersonRef } from '@/contract/schemas/news';

export interface Run {
  text: string;
  /** Whom it names, if anyone. */
  person?: PersonRef;
}

const LETTER = /[\p{L}\p{N}]/u;

/** Where the text first names him in full, or else by one part of his name that is his alone. */
function findName(text: string, person: PersonRef, others: PersonRef[]): [number, number] | null {
  const name = shownName(person);
  const shared = others.flatMap((other) => shownName(other).split(' '));
  const parts = name.split(' ').filter((part) => part.length > 1 && !shared.includes(part));
  for (const form of [name, ...parts.reverse()]) {
    for (let at = text.indexOf(form); at >= 0; at = text.indexOf(form, at + 1)) {
      if (!LETTER.test(text[at - 1] ?? '')) return [at, at + form.length];
    }
  }
  return null;
}

/** The text in runs, with the first mention of each of the people as one of its own. */
export function withNames(text: string, people: PersonRef[]): Run[] {
  const found = people
    .flatMap((person) => {
      const place = findName(
        text,
        person,
        people.filter((other) => other !== person),
      );
      return place ? { person, start: place[0], end: place[1] } : [];
    })
    .sort((a, b) => a.start - b.start);
  const runs: Run[] = [];
  let done = 0;
  for (const { person, start, end } of found) {
    if (start < done) continue;
    runs.push({ text: text.slice(done, start) }, { text: text.slice(start, end), person });
    done = end;
  }
  return [...runs, { text: text.slice(done) }].filter((run) => run.text !== '');
}
