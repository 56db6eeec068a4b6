import './jitless';
import {createRoot} from 'react-dom/client';
import {MaintenanceApp} from '../src/MaintenanceApp';

/** The service worker fetches the whole app, so it waits until the first screen has loaded. */
const INSTALL_AFTER_MS = 3000;

createRoot(document.getElementById('root') as HTMLElement).render(<MaintenanceApp />);

// Browsers offer service workers and lasting storage only on HTTPS and localhost.
if (isSecureContext && import.meta.env.PROD) {
  setTimeout(
    () => void navigator.serviceWorker.register('/app/sw.js').catch(() => undefined),
    INSTALL_AFTER_MS,
  );
}
