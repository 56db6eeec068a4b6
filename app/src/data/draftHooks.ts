import type {Amendment, RaiseInput} from '@mmt/domain';
import {useMemo, useState} from 'react';
import {draftChanged, type Drafts, type ResolveDraft} from '@/redux/draftsSlice';
import {sparePhoto} from '@/sync/sparePhotos';
import {
  isBegun,
  latestDraft,
  type RequestDraft,
  requestDraftOf,
  type RequestSubject,
  stillToRaise,
} from './requestDrafts';
import {useStoreSelector, useUserSession} from './sessionHooks';

/** Where a form keeps the values that its user has changed, so that they outlive it. */
export interface DraftSlot<Values> {
  read(): Partial<Values> | undefined;
  /** Undefined empties it. */
  write(edits?: Partial<Values>): void;
}

function useStored<Key extends keyof Drafts>(
  key: Key,
): {read(): Drafts[Key]; write(value?: Drafts[Key]): void} {
  const {store} = useUserSession();
  return {
    read: () => store.getState().drafts[key],
    write: value => void store.dispatch(draftChanged(key, value)),
  };
}

/** `name` tells the form, and the record that it is about, from all others: "asset:new". */
export const useDraft = (name: string): DraftSlot<object> => useStored(`form:${name}`);

export const useHasDraft = (kind: 'comment' | 'resolve', orderId: string): boolean =>
  useStoreSelector(state => state.drafts[`${kind}:${orderId}`] !== undefined);

export function useCommentDraft(orderId: string): DraftSlot<{text: string}> {
  const stored = useStored(`comment:${orderId}`);
  return {
    read: () => (stored.read() ? {text: stored.read()} : undefined),
    write: edits => stored.write(edits?.text?.trim() ? edits.text : undefined),
  };
}

/** Its minutes are dropped once more is logged for the same person, which may well be the same time. */
export function useResolveDraft(
  orderId: string,
  blank: Required<Omit<ResolveDraft, 'logCount'>>,
  logCountOf: (technicianId: string) => number,
): DraftSlot<ResolveDraft> {
  const stored = useStored(`resolve:${orderId}`);
  return {
    read() {
      const {logCount, ...kept}: Partial<ResolveDraft> = stored.read() ?? {};
      return logCount === logCountOf(kept.technicianId ?? blank.technicianId)
        ? kept
        : {...kept, minutes: ''};
    },
    write(edits) {
      const {note, minutes, photoIds, technicianId} = {...blank, ...edits};
      const logCount = logCountOf(technicianId);
      const begun = note || minutes || photoIds.length > 0;
      stored.write(begun ? {note, minutes, photoIds, logCount, technicianId} : undefined);
    },
  };
}

export function useLatestRequestDraft(): RequestDraft | undefined {
  const draft = useStoreSelector(state => latestDraft(state));
  return useMemo(() => draft && requestDraftOf(draft), [draft]);
}

interface RequestSlot extends DraftSlot<RequestDraft> {
  /** The form before anything is entered. */
  blank: RequestDraft;
  /** Queues the request with what follows at once, and answers with its order's id. */
  raise(body: RaiseInput, ...next: Amendment[]): Promise<string>;
}

/** Goes on with the latest draft about `subject`, or else begins one. */
export function useRequestDraft(
  subject: RequestSubject & {reporterName?: string},
  afresh: boolean,
): RequestSlot {
  const {store, queue} = useUserSession();
  const [kept] = useState(() => (afresh ? undefined : latestDraft(store.getState(), subject)));
  const [blank] = useState(() => requestDraftOf({...subject, id: kept?.id}));
  const stored = useStored(`request:${blank.id}`);
  return {
    blank,
    read: () => kept && {...kept, assetId: kept.assetId || blank.assetId},
    write(edits) {
      const draft = {...blank, ...edits};
      stored.write(isBegun(draft) ? {draft, keptAt: Date.now()} : undefined);
    },
    async raise(input, ...next) {
      const body = stillToRaise(store.getState(), {...input, id: blank.id});
      if (body) {
        await queue.submit(body.id, {type: 'raise', body}, ...next);
      }
      return body?.id ?? blank.id;
    },
  };
}

const MOST_RECENT = 6;
const NONE: string[] = [];

/** What was last chosen on this device, newest first, and the call that adds to it. */
export function useRecent(
  key: 'recentAssetIds' | 'recentNames',
): [string[], (value?: string | null) => void] {
  const stored = useStored(key);
  function remember(value?: string | null): void {
    if (value) {
      stored.write([...new Set([value, ...(stored.read() ?? [])])].slice(0, MOST_RECENT));
    }
  }
  return [useStoreSelector(state => state.drafts[key] ?? NONE), remember];
}

/** Lets go of a photo that was taken out of a draft. */
export function useSparePhoto(): (id: string) => void {
  const {store} = useUserSession();
  return id => sparePhoto(store, id);
}
