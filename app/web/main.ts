import './jitless';
import {withStoragePreloaded} from '@/device/userStorage.web';
import {readSecret} from '@/device/secureStore';
import type {SignInKeys} from '@/sync/UserSession';
import {headStartForPoster} from './headStart';
import {beginNextDownloads} from './nextDownloads';

// This file is small, so it runs while the browser is still fetching and compiling the app.
// With the disk read by then, the app starts and draws its first screen without a pause.

/** An app that has not started by then is waiting for the network. */
const IDLE_AFTER_MS = 500;

async function loadApp(): Promise<() => void> {
  // The first use of the locale's data is slow, so it is made while there is nothing else to do.
  const idle = setTimeout(() => new Date().toLocaleString(), IDLE_AFTER_MS);
  await import('react-dom/client');
  clearTimeout(idle);
  // The rest has nearly come by now, and the network would stand idle for as long as that runs.
  beginNextDownloads();
  return (await import('./start')).start;
}

async function main(): Promise<void> {
  const loading = loadApp();
  const startApp = async (): Promise<void> => (await loading)();
  await headStartForPoster().catch(() => undefined);
  const secret = await readSecret().catch(() => null);
  await (secret
    ? withStoragePreloaded((JSON.parse(secret) as SignInKeys).userId, startApp)
    : startApp());
}

void main();
