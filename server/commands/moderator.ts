import { systemClock } from '../clock';
import type { Config } from '../config';
import { type Context, openContext } from '../context';
import { createLog } from '../log';
import { addModerator, removeModerator, resetModerator } from '../moderation/accounts';

const shownOnce = (name: string, password: string): string =>
  `Password for ${name}, shown only now: ${password}`;

const CHANGES = {
  add: async (context, name) => shownOnce(name, await addModerator(context, name)),
  reset: async (context, name) => shownOnce(name, await resetModerator(context, name)),
  remove: (context, name) => removeModerator(context, name).then(() => `Removed ${name}`),
} satisfies Record<string, (context: Context, name: string) => Promise<string>>;

export async function changeModerator(
  config: Config,
  change: keyof typeof CHANGES,
  name: string,
): Promise<void> {
  const context = await openContext(config, systemClock, createLog(config.settings.LOG_LEVEL));
  try {
    console.log(await CHANGES[change](context, name));
  } finally {
    await context.close();
  }
}
