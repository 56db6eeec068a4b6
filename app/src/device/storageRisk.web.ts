import {useEffect, useState} from 'react';

let asked: Promise<boolean> | undefined;

/** Asks the browser, once, never to clear this site's storage. Only HTTPS and localhost may ask. */
export const askToKeepStorage = (): Promise<boolean> =>
  (asked ??= Promise.resolve(navigator.storage?.persist?.() ?? false).catch(() => false));

/** Whether the browser may clear unsent work, as Safari does after seven days unless the app is installed. */
export function useStorageAtRisk(): boolean {
  const [atRisk, setAtRisk] = useState(false);
  useEffect(() => {
    void askToKeepStorage().then(kept =>
      setAtRisk(!kept && !matchMedia('(display-mode: standalone)').matches),
    );
  }, []);
  return atRisk;
}
