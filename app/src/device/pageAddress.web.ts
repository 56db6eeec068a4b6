import {useEffect} from 'react';

/** The navigator's next start is then at Home, or at the path given instead. */
export function forgetAddress(instead = ''): void {
  history.replaceState(null, '', import.meta.env.BASE_URL + instead);
}

export const pageUrl = (): string => location.href;

/** A link that differs from the open page only in its fragment loads nothing anew. */
export function watchFragment(onChange: () => void): () => void {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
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
