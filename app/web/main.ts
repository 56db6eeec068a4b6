import './jitless';
import {withStoragePreloaded} from '@/device/userStorage.web';
import {readSecret} from '@/device/secureStore';
import type {SignInKeys} from '@/sync/UserSession';
import {headStartForPoster} from './headStart';

// This file is small, so it runs while the browser is still fetching and compiling the app.
// With the disk read by then, the app starts and draws its first screen without a pause.

const startApp = async (): Promise<void> => (await import('./start')).start();

async function main(): Promise<void> {
  await headStartForPoster().catch(() => undefined);
  const secret = await readSecret().catch(() => null);
  const started = secret
    ? withStoragePreloaded((JSON.parse(secret) as SignInKeys).userId, startApp)
    : startApp();
  // The first use of the locale's data is slow, so it is made while the disk opens.
  (0).toLocaleString();
  await started;
}

void main();
