import type { Config } from '@/server/config';

export async function preview(
  _config: Config,
  _inputs: string[],
  _translate: boolean,
): Promise<void> {}
