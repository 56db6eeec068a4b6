import {draftsChanged, type KeptRequest, type ResolveDraft} from '@/redux/draftsSlice';
import type {DevicePorts} from './devicePorts';
import type {UserStore} from './userStore';

/** Deletes all that was begun on this device, with its photos. Spare photos go with their sweep. */
export function dropDrafts(store: UserStore, ports: DevicePorts): void {
  const drafts = Object.entries(store.getState().drafts).filter(
    ([key]) => !key.startsWith('sparePhoto:'),
  ) as [string, Partial<KeptRequest & ResolveDraft> | undefined][];
  store.dispatch(draftsChanged(Object.fromEntries(drafts.map(([key]) => [key, undefined]))));
  const photoIds = drafts.flatMap(([, kept]) => (kept?.draft ?? kept)?.photoIds ?? []);
  void Promise.allSettled(photoIds.map(id => ports.dropPhoto(id)));
}
