export interface Completion {
  prompt: string;
  seed: number;
  maxTokens: number;
}

export interface Reply {
  text: string;
  /** The model had not finished when it reached `maxTokens`. */
  cutOff: boolean;
}

export interface Engine {
  /** Null when the model can be asked; otherwise why not. */
  obstacle(options: { mayDownload: boolean }): Promise<string | null>;
  /** Sends the prompt as one user turn, with no system prompt and no history. */
  complete(completion: Completion, signal: AbortSignal): Promise<Reply>;
  close(): Promise<void>;
}

/** Hy-MT2's recommended values for its 1.8B and 7B models. */
export const SAMPLING = { temperature: 0.7, topP: 0.6, topK: 20, repetitionPenalty: 1.05 } as const;

export const SENTENCE_TIMEOUT_MS = 90_000;
