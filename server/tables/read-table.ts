import { readFileSync, statSync } from 'node:fs';
import { parse, type Info } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import type { z } from 'zod';
import { messageOf, OperatorError } from '../operator-error';

const MAX_BYTES = 16 * 1024 * 1024;
const MAX_TITLE_LINES = 50;
const DELIMITERS = ['\t', ',', ';'];
const NOTE_COLUMNS = ['note', 'notes', 'comment', 'comments'];

interface TableOptions<Row> {
  /** Two rows with the same key are refused. */
  uniqueBy?: (row: Row) => string;
}

interface Header {
  line: number;
  delimiter: string;
  labels: string[];
}

const columnKey = (label: string): string => label.toLowerCase().replace(/[\s_-]/g, '');
const labelOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();
const tidy = (cell: string): string => cell.replace(/[^\S\n]+/g, ' ').trim();

/**
 * Reads a table that an operator edits. The schema's field `timeZone` is the column `time_zone`,
 * in any letter case. Each cell reaches the schema as trimmed text, or as undefined when empty.
 */
export function readTable<Schema extends z.ZodObject>(
  file: string,
  schema: Schema,
  { uniqueBy }: TableOptions<z.output<Schema>> = {},
): z.output<Schema>[] {
  const lines = readLines(file);
  const header = findHeader(file, lines, schema);
  const fields = fieldsOf(file, header, schema);
  const firstLines = new Map<string, number>();

  return readRecords(file, lines, header).map(({ line, cells }) => {
    const place = `${file}, line ${line}`;
    if (header.labels.every((label, index) => label === (cells[index] ?? ''))) {
      throw new OperatorError(`${place}: the header is repeated`);
    }
    const row = readRow(place, cells, header, fields, schema);
    if (!uniqueBy) return row;
    const key = uniqueBy(row);
    const first = firstLines.get(key);
    if (first) throw new OperatorError(`${place}: "${key}" is already on line ${first}`);
    firstLines.set(key, line);
    return row;
  });
}

function readLines(file: string): string[] {
  let bytes: Buffer;
  try {
    if (statSync(file).size > MAX_BYTES) throw new Error('it is larger than 16 MB');
    bytes = readFileSync(file);
  } catch (error) {
    throw new OperatorError(`Cannot read ${file}: ${messageOf(error)}`);
  }
  const lines = decodeBuffer(bytes, { defaultEncoding: 'utf-8' })
    .normalize('NFC')
    .split(/\r\n?|\n/);
  const garbled = lines.findIndex((line) => line.includes('\uFFFD') || line.includes('\0'));
  if (garbled >= 0) {
    throw new OperatorError(`${file}, line ${garbled + 1}: not UTF-8. Save the file as UTF-8 text`);
  }
  return lines;
}

function findHeader(file: string, lines: string[], schema: z.ZodObject): Header {
  const fields = Object.keys(schema.shape);
  const known = new Set(fields.map(columnKey));
  let best: Header | null = null;
  let mostKnown = 0;
  for (const [index, text] of lines.slice(0, MAX_TITLE_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const labels = text.split(delimiter).map((label) => tidy(label.replaceAll('"', '')));
      const count = new Set(labels.map(columnKey).filter((key) => known.has(key))).size;
      if (count <= mostKnown) continue;
      best = { line: index + 1, delimiter, labels };
      mostKnown = count;
    }
  }
  if (best) return best;
  throw new OperatorError(
    `${file}: no header row. Expected these columns, separated by tabs, commas or semicolons: ` +
      fields.map(labelOf).join(', '),
  );
}

/** The schema's field for each column, or null for a column that is not read. */
function fieldsOf(file: string, header: Header, schema: z.ZodObject): (string | null)[] {
  const place = `${file}, line ${header.line}`;
  const known = Object.keys(schema.shape);
  // While a column is absent, an unknown heading may be its name misspelt.
  const keys = header.labels.map(columnKey);
  const hasEveryColumn = known.every((name) => keys.includes(columnKey(name)));
  const fields = header.labels.map((label) => {
    const key = columnKey(label);
    const field = known.find((name) => columnKey(name) === key) ?? null;
    if (field || !key || NOTE_COLUMNS.includes(key) || hasEveryColumn) return field;
    throw new OperatorError(
      `${place}: unknown column "${label}". The columns are ${known.map(labelOf).join(', ')}, notes`,
    );
  });
  for (const [field, rule] of Object.entries<z.ZodType>(schema.shape)) {
    const count = fields.filter((name) => name === field).length;
    if (count > 1) throw new OperatorError(`${place}: the column ${labelOf(field)} appears twice`);
    if (count === 0 && !rule.safeParse(undefined).success) {
      throw new OperatorError(`${place}: the column ${labelOf(field)} is missing`);
    }
  }
  return fields;
}

function readRecords(
  file: string,
  lines: string[],
  header: Header,
): { line: number; cells: string[] }[] {
  // Blanking the title keeps the parser's line numbers those of the file.
  const body = lines.map((line, index) => (index < header.line ? '' : line)).join('\n');
  try {
    const records = parse(body, {
      delimiter: header.delimiter,
      record_delimiter: '\n',
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: header.delimiter !== '\t',
    }) as unknown as { record: string[]; info: Info }[];
    return records
      .map(({ record, info }) => ({ line: info.lines, cells: record.map(tidy) }))
      .filter(({ cells }) => cells.some(Boolean));
  } catch (error) {
    throw new OperatorError(`${file}: ${messageOf(error)}`);
  }
}

function readRow<Schema extends z.ZodObject>(
  place: string,
  cells: string[],
  header: Header,
  fields: (string | null)[],
  schema: Schema,
): z.output<Schema> {
  const values: Record<string, string> = {};
  for (const [index, cell] of cells.entries()) {
    if (!cell) continue;
    if (!header.labels[index]) {
      throw new OperatorError(`${place}, column ${index + 1}: "${cell}" is under no heading`);
    }
    const field = fields[index];
    if (!field) continue;
    if (cell.includes('\n')) {
      throw new OperatorError(
        `${place}, column ${labelOf(field)}: the cell holds a line break. Is a quotation mark left open?`,
      );
    }
    values[field] = cell;
  }

  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path[0];
  if (typeof field !== 'string') throw new OperatorError(`${place}: ${issue?.message}`);
  const value = values[field];
  const missing = value === undefined && issue?.code !== 'custom';
  const fault = missing ? 'a value is needed' : `"${value ?? ''}": ${issue?.message}`;
  throw new OperatorError(`${place}, column ${labelOf(field)}: ${fault}`);
}
