import type { Phrases } from '../parser/pattern';

export const notices: Phrases = {};
