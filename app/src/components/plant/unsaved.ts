import {createContext, use, useEffect} from 'react';

/** A screen that would give way to "not available" counts the forms that it must wait for. */
export const UnsavedForms = createContext<(change: 1 | -1) => void>(() => undefined);

export function useStayOpen(unsaved: boolean): void {
  const count = use(UnsavedForms);
  useEffect(() => {
    if (unsaved) {
      count(1);
      return () => count(-1);
    }
    return undefined;
  }, [count, unsaved]);
}
