import type {ToastMessage} from '@/components/ui/toasts';
import type {KeyValueStorage, StoredTexts} from '@/device/keyValueStorage';

/** All that syncing needs from the device that it runs on. */
export interface DevicePorts {
  /** One person's own storage. */
  storageOf(userId: string): KeyValueStorage;
  readWholeStorage(userId: string): Promise<StoredTexts>;
  newId(): string;
  /** A kept photo as a part of a form; null when it is no longer on the device. */
  photoPart(id: string): Promise<unknown>;
  dropPhoto(id: string): Promise<void>;
  toast(toast: ToastMessage): void;
  openSocket(url: string): WebSocket;
  /** Calls back when the network changes or the app comes to the front. */
  watchNetwork(listener: () => void): () => void;
  /** If the server was upgraded under this app, gives the way to load the new one. */
  findNewerVersion(): Promise<(() => void) | undefined>;
  tellOtherTabs(topic: string): void;
  watchOtherTabs(topic: string, listener: () => void): () => void;
  /** The wait before the first retry. Each later one is twice as long. */
  firstRetryMs: number;
}

const MOST_DOUBLINGS = 4;

/** Jitter keeps a plant's phones from all calling at once when the server comes back. */
export const retryDelay = (ports: DevicePorts, failures: number): number =>
  ports.firstRetryMs * 2 ** Math.min(failures - 1, MOST_DOUBLINGS) * (0.75 + Math.random() / 2);
