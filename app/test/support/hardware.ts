import {randomUUID} from 'node:crypto';
import type {Code} from 'react-native-vision-camera';

const factoryState = () => ({
  camera: {
    /** What the person answers when asked. */
    allowed: true,
    granted: false,
    fitted: true,
    sendsFrames: true,
    /** The camera that is running, if any. */
    running: undefined as {torch: boolean; zoom?: number; deliver(codes: Code[]): void} | undefined,
    /** What the shutter captures. Without it, a plain picture. */
    shot: undefined as Buffer | undefined,
  },
  /** What the next visit to the gallery gives. No files is a cancel. */
  gallery: [] as Buffer[] | 'denied',
  online: true,
  files: new Map<string, Buffer>(),
  keychain: new Map<string, string>(),
  databases: new Map<string, Map<string, string>>(),
});

/** The state behind every fake. A test sets and reads it, and each test starts with a new phone. */
export const phone = factoryState();

export const resetPhone = () => Object.assign(phone, factoryState());

export const networkWatchers = new Set<() => void>();

export function setOnline(online: boolean) {
  phone.online = online;
  [...networkWatchers].forEach(watcher => watcher());
}

export function writeTemporary(bytes: Buffer) {
  const path = `/cache/${randomUUID()}.jpg`;
  phone.files.set(path, bytes);
  return path;
}

export function readFile(pathOrUri: string) {
  const bytes = phone.files.get(pathOrUri.replace(/^file:\/\//, ''));
  if (!bytes) {
    throw new Error(`No such file: ${pathOrUri}`);
  }
  return bytes;
}
