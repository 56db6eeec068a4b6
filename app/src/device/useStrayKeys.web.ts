import {useEffect, type RefObject} from 'react';

/** A handheld scanner types wherever the focus is. This sends its keys to `field`, as new text. */
export function useStrayKeys(field: RefObject<HTMLInputElement | null>, enabled: boolean): void {
  useEffect(() => {
    if (!enabled) {
      return;
    }
    const catchKey = ({key, target, ctrlKey, metaKey}: KeyboardEvent): void => {
      if (/^\S$/u.test(key) && !ctrlKey && !metaKey && !(target instanceof HTMLInputElement)) {
        field.current?.focus();
        field.current?.select();
      }
    };
    document.addEventListener('keydown', catchKey);
    return () => document.removeEventListener('keydown', catchKey);
  }, [field, enabled]);
}
