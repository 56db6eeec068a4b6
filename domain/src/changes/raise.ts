import {defaultPriority} from '../lifecycle';
import {notAllowed} from '../errors';
import type {RaiseInput} from '../orders/inputs';
import type {Order} from '../orders/schemas';
import type {Asset} from '../assets/schemas';
import type {ChangeContext} from './change';
import {OrderDraft} from './draft';
import {announcePhotos} from './photos';

export type RaisedOn = Pick<Asset, 'id' | 'orgId' | 'name' | 'tag' | 'location' | 'status'>;

/** Why an asset takes no new request, if it does not. */
export const requestBar = (asset: Pick<Asset, 'name' | 'status'>): string | undefined =>
  asset.status === 'archived' ? `${asset.name} is archived and takes no new requests.` : undefined;

/** A new, open order. `preset` holds what a preventive plan decides for it. */
export function raiseOrder(
  input: RaiseInput,
  asset: RaisedOn,
  number: number,
  context: ChangeContext,
  preset: Partial<Pick<Order, 'source' | 'planId' | 'priority' | 'dueAt' | 'checklist'>> = {},
): Order {
  const barred = requestBar(asset);
  if (barred) {
    throw notAllowed(barred);
  }
  const {occurredAt = context.now} = input;
  const createdAt = occurredAt < context.now ? occurredAt : context.now;
  const blank: Order = {
    id: input.id ?? context.newId(),
    orgId: asset.orgId,
    number,
    version: 0,
    assetId: asset.id,
    asset: {name: asset.name, tag: asset.tag, location: asset.location},
    title: input.title,
    description: input.description ?? null,
    category: input.category,
    machineDown: input.machineDown,
    priority: defaultPriority(input.machineDown),
    status: 'open',
    statusAt: createdAt,
    holdNote: null,
    reopens: 0,
    source: 'request',
    planId: null,
    requesterId: context.actor.id,
    assigneeIds: [],
    dueAt: null,
    assetVerifiedAt: null,
    assetVerifiedById: null,
    assetVerifiedMethod: null,
    resolutionNote: null,
    createdAt,
    startedAt: null,
    resolvedAt: null,
    closedAt: null,
    updatedAt: context.now,
    totals: {minutes: 0, labour: 0, parts: 0, total: 0, resolutionMinutes: null},
    checklist: [],
    events: [],
    activity: [],
    logs: [],
    parts: [],
    attachments: [],
    ...preset,
  };
  const draft = new OrderDraft(blank, context, createdAt);
  draft.moveTo('open', null);
  announcePhotos(draft, 'issue', input.photoIds);
  return draft.finish();
}
