import {useEffect} from 'react';

/** The app's next start is then at Home. */
export function forgetAddress(): void {
  history.replaceState(null, '', import.meta.env.BASE_URL);
}

/** Has the browser ask before the page is reloaded or closed. */
export function useReloadWarning(unsaved: boolean): void {
  useEffect(() => {
    const stop = new AbortController();
    if (unsaved) {
      addEventListener('beforeunload', event => event.preventDefault(), stop);
    }
    return () => stop.abort();
  }, [unsaved]);
}
