import {DomainError, unmet} from '../errors';
import {type Cell, isPlaceholder} from './cells';
import {columnReader} from './columns';
import {IMPORT_FIELDS, mainLabels, missingColumns} from './fields';
import {columnNames, type ColumnPlaces, findHeadings, placeColumns, unusable} from './headings';
import {IMPORT_LIMITS, type ImportKind} from './kinds';
import {mergeRepeats} from './repeats';
import {type FileRow, SHAPE_ROW, withoutEmpty} from './rows';
import type {FileLayout, ImportChoices} from './schemas';
import {wallClock} from './wallClock';

export interface TableContext {
  timeZone: string;
  now: string;
  digest(text: string): string;
}

export interface ReadTable extends Pick<FileLayout, 'headings' | 'columns' | 'readings'> {
  rows: FileRow[];
}

/** Nothing, a formula's zero, a currency sign or a ruled line. */
const FILLER = /^[-=_*`.,0\s\p{Sc}]*$/u;
const TOTAL = /^((grand |sub-? ?)?total(s|es|e)?|sum|summe|gesamt(summe)?)\W*$/i;

const isFiller = (cell: Cell = ''): boolean => FILLER.test(String(cell)) || isPlaceholder(cell);

/** Whether a row is a record, and not filler, a sum or the headings again on a new page. */
function isRecord(cells: Cell[], headings: Cell[], places: number[]): boolean {
  const words = cells.filter(cell => /\p{L}{2}/u.test(String(cell)) && !isPlaceholder(cell));
  const sums = TOTAL.test(String(words[0])) && cells.find(cell => cell !== '') === words[0];
  if (sums && words.length === 1) {
    return false;
  }
  return words.length > 0
    ? cells.some((cell, place) => cell !== (headings[place] ?? ''))
    : places.some(place => !isFiller(cells[place]));
}

export function noTable(kind: ImportKind): DomainError {
  const labels = mainLabels(kind);
  return unusable(
    'file',
    `No table was found in this file. It needs a row of headings, such as ${labels.slice(0, 3).join(', ')}, above a row for each record. Save it as .xlsx or CSV.`,
  );
}

export const faultOf = ({fields = {}, message, reason}: DomainError): FileRow['fault'] => ({
  field: Object.keys(fields)[0] ?? '',
  message: reason ?? message,
});

/** Equal rows are told apart by their count. A looser likeness holds only for a row alone in it. */
function giveKeys(likenesses: Map<FileRow, string[]>, {digest}: TableContext): void {
  const counts = new Map<string, number>();
  for (const [row, texts] of likenesses) {
    texts.forEach(text => counts.set(text, (counts.get(text) ?? 0) + 1));
    row.keys = texts.slice(0, 1).map(text => digest(`${text}${counts.get(text)}`));
  }
  for (const [row, [, ...looser]] of likenesses) {
    row.keys.push(...looser.filter(text => counts.get(text) === 1).map(digest));
  }
}

function recordsOf(
  choices: ImportChoices,
  table: Cell[][],
): {headings: string[]; places: ColumnPlaces; rows: FileRow[]} {
  const {place, known} = findHeadings(choices, table);
  const [top = [], ...below] = table.slice(place);
  const filled = below
    .map((cells, offset) => ({row: place + offset + 2, cells, values: {}, keys: []}))
    .filter(({cells}) => cells.some(cell => cell !== ''));
  const isWide = (cells: Cell[]): boolean => cells.filter(cell => cell !== '').length > 1;
  const wide = filled.filter(({cells}) => isWide(cells));
  if (known === 0 && !(isWide(top) && wide.length > filled.length / 2)) {
    throw noTable(choices.kind);
  }
  const lengths = wide.map(({cells}) => cells.length).sort((a, b) => a - b);
  // A last column may lack even an empty heading, but then nearly every row has a cell for it.
  const usual = lengths.length > 1 ? lengths[Math.floor(lengths.length / 10)] : 0;
  const headings = columnNames(top, Math.max(top.length, usual ?? 0));
  const places = placeColumns(choices, headings);
  const read =
    missingColumns(choices.kind, places).length > 0 ? [...top.keys()] : Object.values(places);
  const rows = filled.filter(({cells}) => isRecord(cells, top, read));
  if (rows.length > IMPORT_LIMITS.rows) {
    const most = IMPORT_LIMITS.rows.toLocaleString('en-US');
    throw unusable('file', `A file can have at most ${most} rows. Split it into several.`, 413);
  }
  return {headings, places, rows};
}

/** Finds the records in a sheet's cells, and reads each or says what is wrong with it. */
export function readTable(
  choices: ImportChoices,
  table: Cell[][],
  context: TableContext,
): ReadTable {
  const {kind, conventions} = choices;
  const {headings, places, rows} = recordsOf(choices, table);
  const readers = Object.entries(IMPORT_FIELDS[kind]).flatMap(([field, spec]) => {
    const place = places[field];
    if (place === undefined) {
      return [];
    }
    const cells = rows.map(row => row.cells[place] ?? '');
    const column = headings[place] ?? '';
    return {field, place, column, ...columnReader(field, spec, cells, conventions?.[field])};
  });
  const columns = Object.fromEntries(readers.map(({field, column}) => [field, column]));
  const rowContext = {clock: wallClock(context.timeZone), now: context.now, columns};
  const [missing] = missingColumns(kind, places);

  function valuesIn(cells: Cell[]): object {
    if (missing) {
      throw unmet(missing, `Choose the column for ${IMPORT_FIELDS[kind][missing]?.label}.`);
    }
    if (cells.slice(headings.length).some(cell => cell !== '')) {
      throw unmet(
        '',
        'This row has more cells than there are headings. Put quotes around a text that holds the separator.',
      );
    }
    return Object.fromEntries(
      readers.map(({field, place, read}) => [field, read(cells[place] ?? '')]),
    );
  }

  const groups = new Map<string, [FileRow, ...FileRow[]]>();
  const likenesses = new Map<FileRow, string[]>();
  for (const row of rows) {
    try {
      const {values, identity, likeness} = SHAPE_ROW[kind](valuesIn(row.cells), rowContext);
      Object.assign(row, {values: withoutEmpty(values), identity});
      if (identity && !groups.get(identity.key)?.push(row)) {
        groups.set(identity.key, [row]);
      }
      if (likeness) {
        likenesses.set(
          row,
          likeness.map(traits => JSON.stringify([kind, traits])),
        );
      }
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      row.fault = faultOf(error);
    }
  }
  groups.forEach(([first, ...later]) => mergeRepeats(kind, first, later));
  giveKeys(likenesses, context);

  const readings = readers.flatMap(({field, column, reading}) =>
    reading ? {field, column, ...reading} : [],
  );
  return {headings, columns, readings, rows};
}
