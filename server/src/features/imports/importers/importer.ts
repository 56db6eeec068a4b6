import {type Actor, type Cell, type FileRow, tidyText, unmet, type WallClock} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';

export interface Verdict {
  outcome: 'create' | 'update' | 'same';
  /** The record as it will be, by the import's fields. */
  shown: Record<string, Cell | null | undefined>;
  write?(org: OrgWrite): Promise<unknown>;
}

export interface BatchJudge<Values> {
  /** It throws a row's problem. */
  judge(row: FileRow<Values>): Verdict;
  /** Stores what the rows' writes have held back. */
  flush?(org: OrgWrite): Promise<void>;
}

export interface ImportContext {
  actor: Actor;
  now: string;
  clock: WallClock;
}

/** Reads the records that a batch of rows may be about. The preview and the writing both ask it. */
export type Importer<Values> = (
  org: OrgContext,
  rows: FileRow<Values>[],
  context: ImportContext,
) => Promise<BatchJudge<Values>>;

/** For SQL's `in`, which takes no empty list. */
export const distinct = (texts: (string | undefined)[]): string[] => [
  ...new Set(['', ...texts.filter(text => text !== undefined)]),
];

export function groupBy<T>(items: T[], keyOf: (item: T) => string): (key: string) => T[] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return key => groups.get(key) ?? [];
}

const asCell = (value: unknown): string => tidyText([value].flat().join('\n'));

/** Those of a row's values that the record does not have yet. */
export const changesTo = <Values extends object>(stored: object, values: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        value !== undefined && asCell(value) !== asCell(Reflect.get(stored, field)),
    ),
  ) as Partial<Values>;

export const updateOrSame = (
  changes: object,
  verdict: Required<Omit<Verdict, 'outcome'>>,
): Verdict =>
  Object.keys(changes).length > 0
    ? {outcome: 'update', ...verdict}
    : {outcome: 'same', shown: verdict.shown};

/** The one record that a row is about, if any. `alike` says what several have in common. */
export function onlyOne<T>(found: T[], field: string, alike: string): T | undefined {
  if (found.length > 1) {
    throw unmet(field, `${found.length} ${alike}, so this row could mean any of them.`);
  }
  return found[0];
}
