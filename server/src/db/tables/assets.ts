import type {Asset, WarningEvent} from '@mmt/domain';
import type {Flag, Json, Owned, Searched} from './columns';

type Nested = 'warning' | 'progress' | 'work';

interface AssetsTable
  extends Omit<Asset, 'hasActiveOrder' | Nested>, Record<Nested, Json | null>, Searched {
  hasActiveOrder: Flag;
  tagKey: string;
  tagSkeleton: string;
  locationKey: string;
}

export interface AssetTables {
  assets: Owned<AssetsTable>;
  warningEvents: Owned<WarningEvent & {assetId: string; revision: number}>;
}
