import {DomainError} from '../errors';
import {type Cell, matchKey, quoted} from './cells';
import {IMPORT_FIELDS} from './fields';
import type {ImportKind} from './kinds';
import {KNOWN_HEADINGS} from './knownHeadings';
import type {ImportChoices} from './schemas';
import {bareWords} from './words';

/** For each field, the place of its column. */
export type ColumnPlaces = Record<string, number>;

/** Titles and dates above the headings take fewer rows than this. */
export const HEADINGS_WITHIN = 30;

const LONGEST_HEADING = 200;

/** "Serial No.", "Serial #" and "SERIAL_NUMBER (old)" are one heading. */
const headingKey = (heading: Cell): string =>
  bareWords(
    String(heading)
      .slice(0, LONGEST_HEADING)
      .trim()
      .replace(/[([].*/s, '')
      .replace(/(\p{L})\.?(?:[-_ ]+(?:no|nr|num|n[°º])\.?| ?#)\W*$/iu, '$1 number'),
  );

const keysOf = new Map<string, string[]>();

function guessPlaces(kind: ImportKind, headings: Cell[]): ColumnPlaces {
  const free = headings.map(headingKey);
  const places: ColumnPlaces = {};
  for (const [field, known] of Object.entries(KNOWN_HEADINGS[kind])) {
    const keys = keysOf.get(known) ?? known.split(',').map(headingKey);
    keysOf.set(known, keys);
    const place = keys.map(key => free.indexOf(key)).find(found => found >= 0);
    if (place !== undefined) {
      places[field] = place;
      free[place] = '';
    }
  }
  return places;
}

export interface HeadingRow {
  place: number;
  /** How many of its cells are known or chosen headings. */
  known: number;
}

/** The row that reads most like headings: by those that we know, and then by being wide and early. */
export function findHeadings({kind, columns = {}}: ImportChoices, rows: Cell[][]): HeadingRow {
  const chosen = Object.values(columns).flatMap(heading => (heading ? matchKey(heading) : []));
  const candidates = rows.slice(0, HEADINGS_WITHIN).map((cells, place) => ({
    place,
    filled: cells.filter(cell => cell !== '').length,
    known:
      Object.keys(guessPlaces(kind, cells)).length +
      2 * cells.filter(cell => chosen.includes(matchKey(String(cell)))).length,
  }));
  const widest = Math.max(...candidates.map(({filled}) => filled));
  const [first = {place: 0, filled: 0, known: 0}, second] = candidates.filter(
    ({filled}) => filled > widest / 2,
  );
  const best = candidates.reduce((most, each) => (each.known > most.known ? each : most), first);
  // A title or a record can hold one known word by chance.
  const underTitle = widest === 1 || (best === second && best.filled > first.filled);
  return best.known > 1 || underTitle ? best : first;
}

const columnLetters = (place: number): string =>
  (place < 26 ? '' : columnLetters(Math.floor(place / 26) - 1)) +
  String.fromCharCode('A'.charCodeAt(0) + (place % 26));

/** A name for each column, also where its heading is empty or repeats another. */
export function columnNames(cells: Cell[], width: number): string[] {
  const used = new Set(['']);
  return Array.from({length: width}, (_, place) => {
    const heading = String(cells[place] ?? '')
      .slice(0, LONGEST_HEADING)
      .replace(/\s+/g, ' ');
    const letters = `Column ${columnLetters(place)}`;
    const name = used.has(heading) ? (heading && `${heading} (${letters})`) || letters : heading;
    used.add(name);
    return name;
  });
}

/** A file, or something said about it, that cannot be used at all. */
export const unusable = (field: string, message: string, status = 400): DomainError =>
  new DomainError(status, status === 413 ? 'too_large' : 'bad_input', message, {
    fields: {[field]: message},
  });

function placeOf(heading: string, headings: string[]): number {
  const exact = headings.indexOf(heading);
  const place = exact >= 0 ? exact : headings.map(matchKey).indexOf(matchKey(heading));
  if (place < 0) {
    throw unusable('columns', `The file has no column headed ${quoted(heading)}.`);
  }
  return place;
}

/** The chosen columns, or else the guessed ones. A guessed column that is chosen keeps its helper. */
export function placeColumns({kind, columns}: ImportChoices, headings: string[]): ColumnPlaces {
  const guessed = guessPlaces(kind, headings);
  if (!columns) {
    return guessed;
  }
  const fields = Object.keys(IMPORT_FIELDS[kind]);
  const stray = Object.keys(columns).find(field => !fields.includes(field));
  if (stray !== undefined) {
    throw unusable('columns', `${quoted(stray)} is not a field. Use ${fields.join(', ')}.`);
  }
  const places: ColumnPlaces = {};
  for (const [field, {helps}] of Object.entries(IMPORT_FIELDS[kind])) {
    const heading = columns[field];
    const kept = heading === undefined && helps && places[helps] === guessed[helps];
    const place = heading ? placeOf(heading, headings) : kept ? guessed[field] : undefined;
    if (place !== undefined) {
      places[field] = place;
    }
  }
  return places;
}
