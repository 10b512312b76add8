import type { Context } from '../context';
import { type Stop, stopAll } from '../jobs';

export async function startAccountUpkeep(_context: Context): Promise<Stop> {
  return stopAll();
}
