import './jitless';
import {loadAxios} from '@/api/loadAxios';
import {withStoragePreloaded} from '@/device/userStorage.web';
import {readSecret} from '@/device/secureStore';
import type {SignInKeys} from '@/sync/UserSession';
import {headStartForPoster} from './headStart';
import {beginNextDownloads, opensRequestForm} from './nextDownloads';

// This file is small, so it runs while the browser is still fetching and compiling the app.
// With the disk read by then, the app starts and draws its first screen without a pause.

/** An app that has not started by then is waiting for the network. */
const IDLE_AFTER_MS = 300;

/** What is slow the first time is done while there is nothing else to do. */
function warmUp(): void {
  new Date().toLocaleString();
  // The request form asks the server nothing before it shows.
  if (!opensRequestForm()) {
    loadAxios().catch(() => undefined);
  }
}

async function loadApp(): Promise<() => void> {
  const idle = setTimeout(warmUp, IDLE_AFTER_MS);
  await import('react');
  clearTimeout(idle);
  // The rest has nearly come by now, and the network would stand idle for as long as that runs.
  beginNextDownloads();
  await import('react-dom/client');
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
