import {isActive} from '@mmt/domain';
import {useEffect, useRef} from 'react';
import {photoUrl} from '@/api/photoUrl';
import {cachePhoto} from '@/device/photoFiles';
import {heldOrders} from '@/redux/ordersSlice';
import {useMe, useOnline, useStoreSelector, useUserSession} from './sessionHooks';

/** Fetches the photos of a person's jobs ahead, one at a time, for when they are in a dead zone. */
export function useJobPhotos(): void {
  const {address, token = ''} = useUserSession().client;
  const {id} = useMe();
  const online = useOnline();
  const urls = useStoreSelector(state =>
    heldOrders(state.orders)
      .filter(({order}) => isActive(order.status) && order.assigneeIds.includes(id))
      .flatMap(({order}) => order.attachments.filter(photo => photo.uploadState === 'uploaded'))
      .flatMap(photo => [photoUrl(address, photo, false), photoUrl(address, photo, true)])
      .join(' '),
  );
  const cached = useRef(new Set(['']));
  useEffect(() => {
    let wanted = online;
    void (async () => {
      for (const url of urls.split(' ')) {
        if (wanted && !cached.current.has(url)) {
          await cachePhoto(url, token).then(
            () => cached.current.add(url),
            () => undefined,
          );
        }
      }
    })();
    return () => void (wanted = false);
  }, [urls, online, token]);
}
