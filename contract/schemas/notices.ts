import { z } from 'zod';
import { id, instant } from './common';

export const notice = z
  .object({ id, title: z.string(), body: z.string(), postedAt: instant })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof notice>;

export const pageName = z.enum(['terms', 'privacy', 'contact']);
export type PageName = z.infer<typeof pageName>;

/** A text file that the operator edits. */
export const operatorPage = z.object({ name: pageName, body: z.string() });
export type OperatorPage = z.infer<typeof operatorPage>;
