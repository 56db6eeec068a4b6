import type {RaiseInput} from '@mmt/domain';
import type {KeptRequest, RequestDraft} from '@/redux/draftsSlice';
import {queueOf} from '@/sync/lookups';
import type {StoreState} from '@/sync/userStore';

export const blankDraft = (id: string): RequestDraft => ({
  id,
  assetId: '',
  title: '',
  description: '',
  category: 'other',
  machineDown: false,
  photoIds: [],
});

export const isBegun = (draft: RequestDraft): boolean =>
  Boolean(draft.title || draft.description || draft.machineDown || draft.photoIds.length);

/** What a draft became when it was submitted, here or in another browser tab. */
export function raisedAs(state: StoreState, id: string): Partial<RaiseInput> | undefined {
  const order = state.orders[id]?.order;
  const change = queueOf(state).find(entry => entry.orderId === id)?.change;
  if (change?.type === 'raise') {
    return change.body;
  }
  return (
    order && {
      ...order,
      followsId: order.followsId ?? undefined,
      photoIds: order.attachments.map(photo => photo.id),
    }
  );
}

/** The latest draft, but never one about another machine than the one that is being reported. */
export function draftFor(state: StoreState, assetId?: string): RequestDraft | undefined {
  return Object.entries(state.drafts)
    .flatMap(([key, kept]) => (key.startsWith('request:') && kept ? (kept as KeptRequest) : []))
    .sort((a, b) => b.keptAt - a.keptAt)
    .map(kept => kept.draft)
    .find(
      // The app can be stopped between queuing a request and clearing its draft.
      draft => !raisedAs(state, draft.id) && (!assetId || [assetId, ''].includes(draft.assetId)),
    );
}

/** Whether a draft says nothing that the request made from it does not. */
export const isAllIn = (raised: Partial<RaiseInput>, body: RaiseInput): boolean =>
  (['assetId', 'title', 'description', 'category', 'machineDown'] as const).every(
    name => (raised[name] ?? null) === (body[name] ?? null),
  ) && (body.photoIds ?? []).every(id => raised.photoIds?.includes(id));
