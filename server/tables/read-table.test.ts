import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { OperatorError } from '../operator-error';
import { readTable } from './read-table';

const folder = mkdtempSync(join(tmpdir(), 'table-'));
after(() => rmSync(folder, { recursive: true }));

const schema = z.object({
  name: z.string(),
  shortKorean: z.string().optional(),
  role: z.enum(['player', 'manager']).default('player'),
});

function read(content: string | Buffer) {
  const file = join(folder, 'names.tsv');
  writeFileSync(file, content);
  return readTable(file, schema, { uniqueBy: (row) => row.name });
}

const CLEAN = 'name\tshort_korean\trole\nØdegaard\t외데고르\t\nEmery\t\tmanager\n';

for (const [saved, content] of Object.entries({
  'with tabs': CLEAN,
  'with commas': CLEAN.replaceAll('\t', ','),
  'with semicolons and spaces': CLEAN.replaceAll('\t', ' ; '),
  'with a column of its own': CLEAN.replace('role', 'role\tChecked by').replace(
    'manager',
    'manager\tKim',
  ),
  'on Windows': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
  'as UTF-16': Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'),
  'with decomposed Hangul': CLEAN.normalize('NFD'),
  'with a title and empty rows': `Our names, by "role\n\n${CLEAN.replaceAll('\n', '\n\t\t\n\n')}`,
  'with other headings, order and notes':
    '"Role","Notes","NAME","Short Korean"\n,"one,\ntwo",Ødegaard,외데고르\nmanager,,Emery',
})) {
  test(`a table saved ${saved} reads the same`, () => {
    assert.deepEqual(read(content), [
      { name: 'Ødegaard', shortKorean: '외데고르', role: 'player' },
      { name: 'Emery', role: 'manager' },
    ]);
  });
}

for (const [content, message] of [
  ['Title\nname,role\n\nEmery,coach', /names\.tsv, line 4, column role: "coach"/],
  ['name,role\n,manager', /line 2, column name: a value is needed/],
  ['role\nmanager', /line 1: the column name is missing/],
  ['name,shrt_korean\nEmery,에메리', /unknown column "shrt_korean"/],
  ['name,Name\nA,B', /the column name appears twice/],
  ['name,role\nEmery,manager,Villa', /line 2, column 3: "Villa" is under no heading/],
  ['name\nEmery\nEmery', /line 3: "Emery" is already on line 2/],
  ['name,role\n"Emery,manager\nSaka",player', /column name: the cell holds a line break/],
  ['name,role\nEmery,manager\nname,role', /line 3: the header is repeated/],
  ['', /no header row/],
  [Buffer.from('name\nØdegaard', 'latin1'), /line 2: not UTF-8/],
] as const) {
  test(`a faulty table is refused with ${message.source}`, () => {
    assert.throws(
      () => read(content),
      (error) => error instanceof OperatorError && message.test(error.message),
    );
  });
}

test('a missing file is named', () => {
  assert.throws(() => readTable(join(folder, 'absent.tsv'), schema), /Cannot read .*absent\.tsv/);
});

test('a quoted cell keeps every separator and quotation mark', () => {
  const cell = fc.stringMatching(/^[a-c가][a-c,;"'가]{0,12}$/);
  fc.assert(
    fc.property(cell, fc.constantFrom('\t', ',', ';'), (name, separator) => {
      const [row] = read(`name${separator}role\n"${name.replaceAll('"', '""')}"${separator}player`);
      assert.equal(row?.name, name);
    }),
    { seed: 1 },
  );
});
