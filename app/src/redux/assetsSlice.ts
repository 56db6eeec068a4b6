import type {Asset, AssetChanges} from '@mmt/domain';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copiesDropped} from './profileSlice';

type ShelfName = `shelf${number}`;

/** Assets lie on shelves that are stored one by one, so a change does not rewrite all of them. */
export interface AssetShelves {
  /** Undefined until the first download is complete. */
  complete?: true;
  revision?: number;
  [shelf: ShelfName]: Record<string, Asset> | undefined;
}

const SHELVES = 32;

const shelfOf = (id: string): ShelfName =>
  `shelf${[...id.slice(-4)].reduce((sum, char) => sum * 7 + char.charCodeAt(0), 0) % SHELVES}`;

export const shelvedAsset = (shelves: AssetShelves, id: string): Asset | undefined =>
  shelves[shelfOf(id)]?.[id];

export const allShelved = (shelves: AssetShelves): Asset[] =>
  Array.from({length: SHELVES}, (_, index) => Object.values(shelves[`shelf${index}`] ?? {})).flat();

function restocked(shelves: AssetShelves, items: Asset[], deletedIds: string[]): AssetShelves {
  const next = {...shelves};
  const shelfFor = (id: string): Record<string, Asset> => {
    const name = shelfOf(id);
    const copy = next[name] === shelves[name] ? undefined : next[name];
    return (next[name] = copy ?? {...shelves[name]});
  };
  for (const asset of items) {
    if (asset.revision >= (shelvedAsset(shelves, asset.id)?.revision ?? 0)) {
      shelfFor(asset.id)[asset.id] = asset;
    }
  }
  deletedIds.forEach(id => delete shelfFor(id)[id]);
  return next;
}

export const assetsSlice = createSlice({
  name: 'assets',
  initialState: {} as AssetShelves,
  reducers: {
    assetsSeen: (state, {payload}: PayloadAction<Asset[]>) =>
      restocked(original(state) ?? {}, payload, []),
    assetDeleted: (state, {payload}: PayloadAction<string>) =>
      restocked(original(state) ?? {}, [], [payload]),
    assetChangesSeen: (state, {payload}: PayloadAction<AssetChanges>) => ({
      ...restocked((!payload.reset && original(state)) || {}, payload.items, payload.deletedIds),
      ...(!payload.more && {complete: true as const}),
      revision: payload.revision,
    }),
  },
  extraReducers: builder => builder.addCase(copiesDropped, () => ({})),
});

export const {assetsSeen, assetDeleted, assetChangesSeen} = assetsSlice.actions;
