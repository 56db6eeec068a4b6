import {DAY_MS} from '@mmt/domain';
import {draftChanged} from '@/redux/draftsSlice';
import type {DevicePorts} from './devicePorts';
import type {UserStore} from './userStore';

const PREFIX = 'sparePhoto:';

/** For a photo taken out of a draft. Its file stays for now: another tab may yet submit it. */
export const sparePhoto = (store: UserStore, id: string): void =>
  void store.dispatch(draftChanged(`${PREFIX}${id}`, Date.now()));

/** Deletes those that have been spare for a day, unless a draft or the queue names them again. */
export async function sweepSparePhotos(store: UserStore, ports: DevicePorts): Promise<void> {
  const {drafts, queue} = store.getState();
  const old = Object.entries(drafts)
    .filter(([key, since]) => key.startsWith(PREFIX) && Date.now() - since > DAY_MS)
    .map(([key]) => key.slice(PREFIX.length));
  for (const id of old) {
    if (!JSON.stringify([Object.values(drafts), queue]).includes(id)) {
      await ports.dropPhoto(id);
    }
    store.dispatch(draftChanged(`${PREFIX}${id}`, undefined));
  }
}
