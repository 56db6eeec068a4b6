import './jitless';
import {createRoot} from 'react-dom/client';
import {MaintenanceApp} from '../src/MaintenanceApp';
import {preloadScreenAt} from '../src/navigation/routeTable';

/** The service worker fetches the whole app, so it waits until the first screen has loaded. */
const INSTALL_AFTER_MS = 3000;

function start(): void {
  // Asked for now, the fonts are there for the first layout, which is then not done twice.
  for (const font of ['Lato-Bold', 'Lato-Black']) {
    document.fonts.load(`1em ${font}`).catch(() => undefined);
  }
  preloadScreenAt(location.pathname.slice(import.meta.env.BASE_URL.length));
  createRoot(document.getElementById('root') as HTMLElement).render(<MaintenanceApp />);

  // Browsers offer service workers only on HTTPS and localhost.
  if (isSecureContext && import.meta.env.PROD) {
    setTimeout(
      () => void navigator.serviceWorker.register('/app/sw.js').catch(() => undefined),
      INSTALL_AFTER_MS,
    );
  }
}

// A request made from a file's top level can make Chromium parse all of that file again.
queueMicrotask(start);
