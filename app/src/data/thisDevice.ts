import {showToast} from '@/components/ui/toasts';
import {newId} from '@/device/ids';
import {watchNetwork} from '@/device/network';
import {findNewerVersion} from '@/device/newerVersion';
import {tellOtherTabs, watchOtherTabs} from '@/device/otherTabs';
import {storageOf, readWholeStorage} from '@/device/userStorage';
import {dropPhoto, photoPart} from '@/device/photoFiles';
import type {DevicePorts} from '@/sync/devicePorts';

export const thisDevice: DevicePorts = {
  storageOf,
  readWholeStorage,
  newId,
  photoPart,
  dropPhoto,
  toast: showToast,
  openSocket: url => new WebSocket(url),
  watchNetwork,
  tellOtherTabs,
  watchOtherTabs,
  findNewerVersion,
  firstRetryMs: 1000,
};
