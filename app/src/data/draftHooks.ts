import {useMemo} from 'react';
import {draftChanged} from '@/redux/draftsSlice';
import {useUserSession} from './sessionHooks';

/** Where a form keeps the values that its user has changed, so that they outlive it. */
export interface DraftSlot<Values> {
  read(): Partial<Values> | undefined;
  /** Undefined empties it. */
  write(edits?: Partial<Values>): void;
}

/** `name` tells the form, and the record that it is about, from all others: "asset:new". */
export function useDraft(name: string): DraftSlot<object> {
  const {store} = useUserSession();
  return useMemo(
    () => ({
      read: () => store.getState().drafts[`form:${name}`],
      write: edits => void store.dispatch(draftChanged(`form:${name}`, edits)),
    }),
    [store, name],
  );
}
