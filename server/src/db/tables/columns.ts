import type {Generated} from 'kysely';

/** SQLite has no booleans, so both databases store 0 and 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type Json = string;

/** A scoped handle fills `orgId` in by itself. */
export type Owned<Fields> = Omit<Fields, 'orgId'> & {orgId: Generated<string>};

/** An entry in one of an order's lists. */
export type Entry<Fields> = Owned<Omit<Fields, 'workOrderId'> & {number: number; position: number}>;

export interface Sorted {
  sortKey: string;
}

export interface Searched extends Sorted {
  words: string;
}
