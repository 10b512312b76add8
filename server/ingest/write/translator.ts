import type { Glossary } from '../glossary/entries';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from './copy';

/**
 * The model's own words for each original sentence that passed the checks. House style and the
 * checks are applied again at each recall, so a mended rule or glossary reaches old sentences.
 */
export interface SentenceMemory {
  recall(original: string): Promise<string | null>;
  remember(original: string, korean: string): Promise<void>;
}

export type Translation =
  | { outcome: 'written'; copy: KoreanCopy }
  /** The Korean failed a check, which costs the item an attempt. A `malformed` one may be excused. */
  | { outcome: 'refused'; reason: string; malformed?: boolean }
  /**
   * The model is absent, down, downloading or paused, which is not the item's failure. When it has
   * just been paused for answering with junk, `excused` has an item's id for each attempt that the
   * junk cost it. Those attempts are given back.
   */
  | { outcome: 'unavailable'; reason: string; excused?: string[] };

export interface TranslationJob {
  understanding: Understanding;
  glossary: Glossary;
  /** Counted from 0. Each attempt differs in prompt or seed. */
  attempt: number;
  /** Names the item in `excused`. */
  itemId?: string;
  /** Leaves the model alone: a sentence that is not remembered makes the job `unavailable`. */
  memoryOnly?: boolean;
}

/** The open model, behind the glossary and the checks. */
export interface Translator {
  translate(job: TranslationJob): Promise<Translation>;
  /** Adds translated sentences to the detail of what the writer wrote. */
  lengthen(job: TranslationJob, written: KoreanCopy): Promise<Translation>;
  close(): Promise<void>;
}

export type TranslatorSettings =
  | { kind: 'none' }
  /** `model` is a GGUF file's address or path, or null for the default. */
  | { kind: 'in-process'; model: string | null; modelsDir: string }
  | { kind: 'server'; url: string; model: string | null };
