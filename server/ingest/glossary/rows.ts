import { z } from 'zod';

const text = z
  .string()
  .max(120)
  .regex(/^[^\p{Cc}<>*`]*$/u, 'expected plain text')
  .overwrite((value) => value.replace(/[‘’]/g, "'"));
const korean = text.refine(
  (value) => !value.includes('?'),
  'letters were lost. Save the file as UTF-8',
);

function listOf<Item extends z.ZodType<unknown, string>>(item: Item) {
  return z
    .string()
    .default('')
    .transform((cell) =>
      cell
        .split(/[;,]/)
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item));
}

const list = listOf(text);
const handles = listOf(text.transform((handle) => handle.replace(/^@/, '')));
const lowerCase = z.string().toLowerCase();
const yesOrNo = z.stringbool({ error: 'expected yes or no' });
const year = z
  .string()
  .regex(/^(19|20)\d\d$/, 'expected the years in which seasons began, such as 2025; 2026')
  .transform(Number);

const SPELL = /^([a-z0-9-]+) (\d{4}-(?:0[1-9]|1[0-2])) ?\.\. ?(\d{4}-(?:0[1-9]|1[0-2]))?$/;
const spell = lowerCase
  .regex(SPELL, 'expected a club and months, such as arsenal 2019-12.. or fulham 2021-07..2026-05')
  .transform((written) => {
    const [, clubId = '', from = '', to = null] = SPELL.exec(written) ?? [];
    return { clubId, from, to };
  })
  .refine(({ from, to }) => to === null || from <= to, 'a spell ends before it begins');

export const namedRow = z.object({
  name: text.regex(/\p{Script=Latin}/u, 'expected the name in Latin letters'),
  korean,
  shortKorean: korean.optional(),
  aliases: list,
  otherKorean: listOf(korean),
});

export const clubRow = z.object({
  id: lowerCase.regex(/^[a-z0-9-]{1,64}$/, 'expected letters, digits and hyphens'),
  ...namedRow.shape,
  weakAliases: list,
  hashtags: listOf(text.transform((tag) => tag.replace(/^#?/, '#'))),
  handles,
  grounds: list,
  leagueSeasons: listOf(year),
  code: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z0-9]{2,4}$/, 'expected two to four letters'),
  color: z
    .string()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'expected a colour such as #C8102E'),
});

export const personRow = namedRow.extend({
  shortName: text.optional(),
  role: lowerCase.pipe(z.enum(['player', 'manager', 'other'])).default('player'),
  club: lowerCase.optional(),
  leagueSeasons: listOf(year),
  spells: listOf(spell),
});

export const reporterRow = namedRow.extend({
  kind: lowerCase.pipe(z.enum(['person', 'outlet'])),
  outlet: text.optional(),
  handles,
  sites: listOf(lowerCase.transform((site) => site.replace(/^(https?:\/\/)?(www\.)?|\/$/g, ''))),
  paywalled: yesOrNo.default(false),
  note: text.optional(),
});

export const countryRow = namedRow.extend({ demonyms: list });

export const termRow = z.object({
  english: list.refine((phrases) => phrases.length > 0, 'a value is needed'),
  korean,
  otherKorean: listOf(korean),
});
