import {showToast} from '../components/ui/toasts';
import {newId} from '../device/ids';
import {watchNetwork} from '../device/network';
import {tellOtherTabs, watchOtherTabs} from '../device/otherTabs';
import {diskOf, readWholeDisk} from '../device/personDisk';
import {dropPhoto, photoPart} from '../device/photoFiles';
import type {DevicePorts} from '../sync/devicePorts';

export const thisDevice: DevicePorts = {
  diskOf,
  readWholeDisk,
  newId,
  photoPart,
  dropPhoto,
  toast: showToast,
  openSocket: url => new WebSocket(url),
  watchNetwork,
  tellOtherTabs,
  watchOtherTabs,
  firstRetryMs: 1000,
};
