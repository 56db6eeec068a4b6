import type {Asset} from '@mmt/domain';
import type {Flag, Owned, Searched} from './columns';

interface AssetsTable extends Omit<Asset, 'hasActiveOrder'>, Searched {
  hasActiveOrder: Flag;
  tagKey: string;
}

export interface AssetTables {
  assets: Owned<AssetsTable>;
  deletedAssets: Owned<{id: string; revision: number}>;
}
