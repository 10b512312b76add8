import { z } from 'zod';
import { CATEGORIES, ENGINES, ITEM_STATUSES, TRANSFER_STAGES, TRANSLATION_FAULTS } from '../kinds';
import { MOST_ITEM_CLUBS } from '../limits';
import { id, instant, pageQuery } from './common';

export const newTranslationReport = z.object({
  reason: z.enum(TRANSLATION_FAULTS).default('meaning'),
  note: z.string().optional(),
});
export type NewTranslationReport = z.infer<typeof newTranslationReport>;

const korean = z.object({
  titleKo: z.string(),
  summaryKo: z.string(),
  moreKo: z.string().describe('What follows the summary in the longer one; it may be empty'),
});
export type TypedKorean = z.infer<typeof korean>;

const category = z.enum(CATEGORIES);
const transferStage = z.enum(TRANSFER_STAGES);

export const correction = korean.extend({
  version: z
    .string()
    .max(100)
    .optional()
    .describe("The item's version when the edit began. If it has changed since, the answer is 409"),
  clubIds: z
    .array(z.string().max(100))
    .max(MOST_ITEM_CLUBS)
    .optional()
    .describe('The main one first'),
  category: category.optional(),
  transferStage: transferStage.optional(),
  removePicture: z.boolean().optional().describe("Drops the reel's picture even if its facts hold"),
});
export type Correction = z.infer<typeof correction>;

export const itemRecord = korean
  .extend({
    id,
    version: z.string().describe('It differs once the Korean, the tags or the original do'),
    status: z.enum(ITEM_STATUSES),
    statusReason: z.string().nullable(),
    attempts: z.int(),
    withdrawn: z.boolean().describe('The pipeline hid it, and only the pipeline can restore it'),
    rewriting: z.boolean().describe('Readers saw it, and an edit has taken its Korean down'),
    engine: z.enum(ENGINES).nullable().describe('Null while it has no Korean'),
    hasPicture: z.boolean(),
    gossip: z.boolean(),
    clubIds: z.array(z.string()),
    category,
    transferStage,
    sourceName: z.string(),
    postedAt: instant.nullable(),
    originalUrl: z.string(),
    originalTitle: z.string().nullable(),
    originalText: z.string(),
    reports: z.array(
      z.object({
        reason: z.enum(TRANSLATION_FAULTS),
        count: z.int(),
        notes: z.array(z.string()).describe('The first five'),
      }),
    ),
  })
  .meta({ id: 'ItemRecord' });
export type ItemRecord = z.infer<typeof itemRecord>;

export const itemFilters = z.object({
  status: z.enum(ITEM_STATUSES),
  reported: z.literal('true').optional().describe('Only items whose Korean readers have reported'),
  source: z.string().max(200).optional().describe("A source's key, as the counts give it"),
  engine: z.enum(ENGINES).optional(),
  q: z.string().max(200).optional().describe('Part of the Korean or the original title'),
});
export type ItemFilters = z.infer<typeof itemFilters>;

export const itemsQuery = pageQuery.extend(itemFilters.shape);
export type ItemsQuery = z.infer<typeof itemsQuery>;

export const itemCounts = z.object({
  total: z.int(),
  sources: z
    .array(z.object({ key: z.string(), name: z.string(), count: z.int() }))
    .describe('Under every filter but the source, the largest first'),
  engines: z.record(z.enum(ENGINES), z.int()).describe('Under every filter but the engine'),
});
export type ItemCounts = z.infer<typeof itemCounts>;

export const postDraft = z.object({
  url: z.string().describe('It is linked to, and never fetched'),
  poster: z.string(),
  posterKind: z
    .enum(['outlet', 'account'])
    .default('outlet')
    .describe("`account` is a person's own"),
  postedAt: z.iso.datetime({ offset: true }),
  title: z.string().default(''),
  text: z.string(),
});
export type PostDraft = z.infer<typeof postDraft>;

export const clubChoice = z.object({ id: z.string(), nameKo: z.string(), inLeague: z.boolean() });
export type ClubChoice = z.infer<typeof clubChoice>;

export const MODEL_STATES = ['off', 'untried', 'working', 'unavailable'] as const;

const modelState = z.object({
  state: z.enum(MODEL_STATES).describe('`untried` until a post has needed it since the start'),
  obstacle: z.string().nullable().describe('Why it is unavailable'),
  since: instant.nullable(),
});
export type ModelState = z.infer<typeof modelState>;

export const deskState = z.object({
  model: modelState,
  pending: z.int(),
  queued: z.int().describe('The pending items that the model is still to be asked for'),
  oldestQueuedAt: instant.nullable(),
  rewriting: z.int().describe('The pending items that readers saw before an edit'),
  failed: z.int(),
  held: z.int(),
  reported: z.int().describe("Items with readers' reports"),
});
export type DeskState = z.infer<typeof deskState>;

export const unknownName = z.object({ name: z.string(), postCount: z.int(), seenAt: instant });
export type UnknownName = z.infer<typeof unknownName>;

export const nameDraft = z.object({
  name: z.string(),
  nameKo: z.string(),
  shortKo: z.string().default('').describe('Empty for everything after the given name'),
});
export type NameDraft = z.infer<typeof nameDraft>;
