import { z } from 'zod';
import { TRANSLATION_FAULTS } from '../kinds';

export const newTranslationReport = z.object({
  reason: z.enum(TRANSLATION_FAULTS).default('meaning'),
  note: z.string().optional(),
});
export type NewTranslationReport = z.infer<typeof newTranslationReport>;
