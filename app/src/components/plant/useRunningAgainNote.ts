import {ACTIVE_STATUSES, keepsAssetDown, LIMITS, nameWithTag, type OrderRow} from '@mmt/domain';
import {useOrderList} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {listed} from '@/format/words';

/** Says which stopped machines will show as Running once these orders are cancelled, if any will. */
export function useRunningAgainNote(orders: readonly OrderRow[]): string | undefined {
  const stopped = new Map(
    orders.filter(keepsAssetDown).map(({assetId, asset}) => [assetId, asset]),
  );
  const [assetId] = stopped.size === 1 ? stopped.keys() : [];
  const active = useOrderList(
    {assetId, status: [...ACTIVE_STATUSES]},
    LIMITS.pageMax,
    stopped.size === 0,
  );
  const seesAll = useMe().role === 'manager' && !active.loadMore;
  for (const other of active.orders) {
    if (keepsAssetDown(other) && !orders.some(({id}) => id === other.id)) {
      stopped.delete(other.assetId);
    }
  }
  const names = [...stopped.values()].map(nameWithTag);
  return names.length === 0
    ? undefined
    : `${listed(names)} will show as Running${seesAll ? '' : ', unless someone else has reported it down'}.`;
}
