#!/usr/bin/env node
import { Command, Option } from 'commander';
import { type Config, readConfig, type Role } from './config';
import { OperatorError } from './operator-error';

interface ModeOptions {
  live?: boolean;
  role?: Role;
}

const configFor = ({ live, role }: ModeOptions): Config =>
  readConfig(live ? 'live' : 'sample', role);

// Each command imports its own code, so that `preview` loads no server and no database.
const program = new Command('football-news').description(
  'Premier League news in Korean: the API, the web app and the console',
);

program
  .command('start')
  .description('start everything, on sample data unless --live is given')
  .option('--live', 'collect from real sources')
  .addOption(
    new Option('--role <role>', 'run only a part').choices(['all', 'api', 'worker']).default('all'),
  )
  .action(async (options: ModeOptions) =>
    (await import('./commands/start')).start(configFor(options)),
  );

program
  .command('preview')
  .description('print what sources would publish, and store nothing')
  .argument('<file-or-url...>', 'RSS, Atom, JSON Feed, a Bluesky author feed or JSON Lines')
  .option('--no-translate', 'leave the model out')
  .action(async (inputs: string[], { translate }: { translate: boolean }) =>
    (await import('./ingest/preview/command')).preview(
      configFor({ live: true }),
      inputs,
      translate,
    ),
  );

program
  .command('model')
  .description('try the translation model')
  .command('check')
  .description('print what the configured model makes of 60 football sentences')
  .action(async () =>
    (await import('./ingest/write/model/trial/command')).checkModel(configFor({ live: true })),
  );

program
  .command('backup')
  .description('write the whole database to a file')
  .argument('<file>')
  .option('--live', 'the live database')
  .action(async (file: string, options: ModeOptions) =>
    (await import('./commands/backup')).backup(configFor(options), file),
  );

program
  .command('restore')
  .description('load a backup into an empty database')
  .argument('<file>')
  .option('--live', 'the live database')
  .action(async (file: string, options: ModeOptions) =>
    (await import('./commands/backup')).restore(configFor(options), file),
  );

const moderator = program.command('moderator').description("manage the console's accounts");
for (const [change, description] of [
  ['add', 'make an account, and print its password'],
  ['reset', 'print a new password, and end the sessions'],
  ['remove', 'remove an account'],
] as const) {
  moderator
    .command(change)
    .description(description)
    .argument('<name>')
    .option('--live', 'the live database')
    .action(async (name: string, options: ModeOptions) =>
      (await import('./commands/moderator')).changeModerator(configFor(options), change, name),
    );
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
