import type {Asset, Changes, SyncCursor, SyncKind, SyncRecords} from '@mmt/domain';
import {createAction, type Reducer} from '@reduxjs/toolkit';
import {copiesDropped} from './profileSlice';

export type ListKind = Exclude<SyncKind, 'orders'>;

type PageName = `page${number}`;

/** A list that the device keeps whole. Its pages are stored one by one, so a change rewrites few. */
export interface Copy<Item> {
  cursor?: SyncCursor;
  /** Undefined until the first download has ended. */
  complete?: true;
  [page: PageName]: Item[];
}

const PAGE_LENGTH = 250;

export const changesReceived = createAction<{kind: SyncKind; changes: Changes; at: number}>(
  'changesReceived',
);

/** Assets that came with a sign-in, ahead of the copy's own download. */
export const assetsKnown = createAction<Asset[]>('assetsKnown');

export const pagesOf = <Item>(copy: Copy<Item>): [PageName, Item[]][] =>
  Object.entries(copy).filter(([key]) => key.startsWith('page')) as [PageName, Item[]][];

/** Known records change in place, and new ones fill the pages up. */
export function withRecords<Item extends {id: string}>(
  copy: Copy<Item>,
  items: Item[],
  deletedIds: string[] = [],
): Copy<Item> {
  const next = {...copy};
  const incoming = new Map(items.map(item => [item.id, item]));
  const deleted = new Set(deletedIds);
  for (const [name, page] of pagesOf(copy)) {
    if (page.some(({id}) => incoming.has(id) || deleted.has(id))) {
      next[name] = page.filter(({id}) => !deleted.has(id)).map(old => incoming.get(old.id) ?? old);
      page.forEach(({id}) => incoming.delete(id));
    }
  }
  const added = [...incoming.values()];
  for (let index = 0; added.length > 0; index++) {
    const page = next[`page${index}`] ?? [];
    if (page.length < PAGE_LENGTH) {
      next[`page${index}`] = [...page, ...added.splice(0, PAGE_LENGTH - page.length)];
    }
  }
  return next;
}

/** A plain reducer, since Immer would walk and freeze every one of thousands of records. */
export const copySlice = <Kind extends ListKind>(
  name: Kind,
): {name: Kind; reducer: Reducer<Copy<SyncRecords[Kind]>>} => ({
  name,
  reducer(state = {}, action) {
    if (assetsKnown.match(action) && name === 'assets') {
      return withRecords(state, action.payload as SyncRecords[Kind][]);
    }
    if (!changesReceived.match(action) || action.payload.kind !== name) {
      return copiesDropped.match(action) ? {} : state;
    }
    const {items, deletedIds, scope, revision, more, reset} = action.payload.changes;
    return {
      ...withRecords(reset ? {} : state, items as SyncRecords[Kind][], deletedIds),
      ...(!more && {complete: true}),
      cursor: {scope, revision},
    };
  },
});
