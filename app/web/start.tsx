import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {askToKeepStorage} from '@/device/storageRisk.web';
import {MaintenanceApp} from '@/MaintenanceApp';
import {preloadScreenAt} from '@/navigation/routeTable';

/** The service worker fetches the whole app, so it waits until the first screen has loaded. */
const INSTALL_AFTER_MS = 3000;

/** Lets the app start offline, and asks the browser not to evict the queue when space runs low. */
function install(): void {
  void Promise.allSettled([
    navigator.serviceWorker.register('/app/sw.js', {scope: '/'}),
    askToKeepStorage(),
  ]);
}

export function start(): void {
  preloadScreenAt(location.pathname.slice(import.meta.env.BASE_URL.length));
  const root = createRoot(document.getElementById('root') as HTMLElement);
  // Drawn at once, and without waiting for the insets, it comes before the browser's own chores.
  flushSync(() =>
    root.render(
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <MaintenanceApp />
      </SafeAreaInsetsContext>,
    ),
  );

  // Browsers offer these only on HTTPS and localhost.
  if (isSecureContext && import.meta.env.PROD) {
    setTimeout(install, INSTALL_AFTER_MS);
  }
}
