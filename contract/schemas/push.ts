import { z } from 'zod';

export const pushMessage = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The screen that a tap opens'),
});
export type PushMessage = z.infer<typeof pushMessage>;
