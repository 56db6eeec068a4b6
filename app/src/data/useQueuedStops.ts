import {type Asset, keepsAssetDown} from '@mmt/domain';
import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';
import {queueOf, recordOf} from '@/sync/lookups';
import {useStoreSelector, useUserSession} from './sessionHooks';

/**
 * Shows a machine as down once a change that stops it is queued. Only the server says that one runs
 * again, since a device may not have all of its orders.
 */
export function useQueuedStops(): (asset: Asset) => Asset {
  const {replayer} = useUserSession();
  const ids = useStoreSelector(
    state =>
      queueOf(state)
        .flatMap(({orderId}) => replayer.orders(state).get(orderId) ?? [])
        .filter(order => order.pending && keepsAssetDown(order))
        .map(order => order.assetId)
        .filter(id => recordOf(state, 'assets', id)?.status === 'running'),
    shallowEqual,
  );
  return useCallback(asset => (ids.includes(asset.id) ? {...asset, status: 'down'} : asset), [ids]);
}
