import {defaultPriority} from '../lifecycle';
import {notAllowed} from '../errors';
import type {RaiseInput} from '../orders/inputs';
import type {Order} from '../orders/schemas';
import type {Asset} from '../assets/schemas';
import type {ChangeContext, RaisedOn} from './change';
import {UNANSWERED} from '../orders/calls';
import {takesWork} from '../permissions';
import {claimedTime} from '../protocol';
import {takeOrder} from './calls';
import {OrderDraft} from './draft';
import {announcePhotos} from './photos';

/** Why an asset takes no new request, if it does not. */
export const requestBar = (asset: Pick<Asset, 'name' | 'status'>): string | undefined =>
  asset.status === 'archived' ? `${asset.name} is archived and takes no new requests.` : undefined;

/** The fields that put an order on an asset. */
export function placedOn(asset: RaisedOn): Pick<Order, 'assetId' | 'asset'> {
  const barred = requestBar(asset);
  if (barred) {
    throw notAllowed(barred);
  }
  return {assetId: asset.id, asset: {name: asset.name, tag: asset.tag, location: asset.location}};
}

type Preset = 'source' | 'planId' | 'priority' | 'dueAt' | 'checklist' | 'imported' | 'reference';

/** A new order. `preset` holds what a preventive plan or an import decides for it. */
export function raiseOrder(
  input: RaiseInput,
  asset: RaisedOn,
  number: number,
  context: ChangeContext,
  preset: Partial<Pick<Order, Preset>> = {},
): Order {
  const createdAt = claimedTime(input, context.now);
  const taken = input.take && takesWork(context.actor);
  const blank: Order = {
    id: input.id ?? context.newId(),
    orgId: asset.orgId,
    number,
    version: 0,
    ...placedOn(asset),
    title: input.title,
    description: input.description ?? null,
    category: input.category,
    machineDown: input.machineDown,
    priority: defaultPriority(input.machineDown),
    prioritySet: preset.priority !== undefined,
    status: 'open',
    statusAt: createdAt,
    holdNote: null,
    holdId: null,
    handedOver: false,
    reopens: 0,
    source: 'request',
    planId: null,
    followsId: input.followsId ?? null,
    imported: false,
    reference: null,
    duplicateOfId: null,
    duplicateOf: null,
    duplicateCount: 0,
    requesterId: context.actor.id,
    reporterName: null,
    fromGuest: context.actor.guest ?? false,
    assigneeIds: [],
    dueAt: null,
    assetVerifiedAt: null,
    assetVerifiedById: null,
    assetVerifiedMethod: null,
    assetVerifiedReason: null,
    checklistTotal: 0,
    checklistDone: 0,
    photoId: null,
    resolutionNote: null,
    createdAt,
    calledAt: input.machineDown && !context.quiet && !taken ? context.now : null,
    seenAt: null,
    seenById: null,
    seenByName: null,
    ...UNANSWERED,
    answerSeconds: null,
    startedAt: null,
    resolvedAt: null,
    closedAt: null,
    updatedAt: context.now,
    totals: {minutes: 0, labour: 0, parts: 0, total: 0, resolutionMinutes: null},
    checklist: [],
    duplicates: [],
    events: [],
    activity: [],
    logs: [],
    parts: [],
    attachments: [],
    ...preset,
  };
  const draft = new OrderDraft(blank, context, input);
  draft.set({reporterName: draft.reporterName(input.reporterName)});
  draft.moveTo('open', null);
  announcePhotos(draft, 'issue', input.photoIds);
  if (!taken) {
    return draft.finish();
  }
  const next = new OrderDraft(draft.finish(), context, input);
  takeOrder(next);
  return next.finish();
}
