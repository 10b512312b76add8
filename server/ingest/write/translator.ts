import type { Glossary } from '../glossary/entries';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from './copy';

/** Checked translations, by their original sentence. */
export interface SentenceMemory {
  recall(original: string): Promise<string | null>;
  remember(original: string, korean: string): Promise<void>;
}

export type Translation =
  | { outcome: 'written'; copy: KoreanCopy }
  /** The Korean failed a check, which costs the item an attempt. */
  | { outcome: 'refused'; reason: string }
  /** The model is absent, down or still downloading, which is not the item's failure. */
  | { outcome: 'unavailable'; reason: string };

export interface TranslationJob {
  understanding: Understanding;
  glossary: Glossary;
  /** Counted from 0. Each attempt differs in prompt or seed. */
  attempt: number;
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
