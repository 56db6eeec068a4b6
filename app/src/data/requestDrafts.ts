import type {RaiseInput} from '@mmt/domain';
import {newId} from '@/device/ids';
import type {KeptRequest, RequestDraft} from '@/redux/draftsSlice';
import {queueOf} from '@/sync/lookups';
import type {StoreState} from '@/sync/userStore';

export type {RequestDraft};

/** What a request form was opened for. */
export type RequestSubject = Partial<Pick<RaiseInput, 'assetId' | 'followsId'>>;

export const requestDraftOf = (some: Partial<RaiseInput>): RequestDraft => ({
  id: some.id ?? newId(),
  assetId: some.assetId ?? '',
  title: some.title ?? '',
  reporterName: some.reporterName ?? '',
  description: some.description ?? '',
  category: some.category ?? 'other',
  machineDown: some.machineDown ?? false,
  photoIds: some.photoIds ?? [],
  followsId: some.followsId ?? '',
  take: some.take ?? false,
});

export const isBegun = (draft: RequestDraft): boolean =>
  Boolean(draft.title || draft.description || draft.machineDown || draft.photoIds.length);

/** What a draft became when it was submitted, here or in another browser tab. */
function raisedAs(state: StoreState, id = ''): Partial<RaiseInput> | undefined {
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

/** The latest draft, but never one about another machine or another order than `subject` names. */
export function latestDraft(
  state: StoreState,
  {assetId, followsId}: RequestSubject = {},
): KeptRequest['draft'] | undefined {
  return (
    Object.entries(state.drafts)
      .flatMap(([key, kept]) => (key.startsWith('request:') && kept ? (kept as KeptRequest) : []))
      .sort((a, b) => b.keptAt - a.keptAt)
      .map(kept => kept.draft)
      .filter(draft => !assetId || !draft.assetId || draft.assetId === assetId)
      .filter(draft => !followsId || draft.followsId === followsId)
      // The app can be stopped between queuing a request and clearing its draft.
      .find(draft => !raisedAs(state, draft.id))
  );
}

/** Whether a draft says nothing that the request made from it does not. */
const isAllIn = (raised: Partial<RaiseInput>, body: RaiseInput): boolean =>
  (['assetId', 'title', 'description', 'category', 'machineDown'] as const).every(
    name => (raised[name] ?? null) === (body[name] ?? null),
  ) && (body.photoIds ?? []).every(id => raised.photoIds?.includes(id));

/** Another tab may have submitted this draft. What has been changed since is a request of its own. */
export function stillToRaise(
  state: StoreState,
  body: RaiseInput & {id: string},
): (RaiseInput & {id: string}) | undefined {
  const raised = raisedAs(state, body.id);
  if (!raised) {
    return body;
  }
  const photoIds = body.photoIds?.filter(id => !raised.photoIds?.includes(id));
  return isAllIn(raised, body) ? undefined : {...body, id: newId(), photoIds};
}
