import { z } from 'zod';

const optIn = z.object({ myTeamNews: z.boolean(), matchStart: z.boolean() });
export type OptIn = z.infer<typeof optIn>;

export const pushMessage = z.object({
  id: z.string(),
  kind: optIn.keyof(),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The screen that a tap opens'),
});
export type PushMessage = z.infer<typeof pushMessage>;

export const deviceRegistration = z.object({
  token: z.string().min(8).max(512),
  platform: z.enum(['ios', 'android', 'web']),
  optIn,
});

export const deviceToken = deviceRegistration
  .extend({ userId: z.string() })
  .meta({ id: 'DeviceToken' });
