import type { Context } from '../context';

export async function seedSamplePolls(_context: Context): Promise<void> {}
