import {
  type Asset,
  DEFAULT_SETTINGS,
  MAILED_BY_DEFAULT,
  type Order,
  type Profile,
  redactFor,
  summaryOf,
  type SyncRecords,
  UNANSWERED,
} from '@mmt/domain';
import type {KeyValueStorage, StoredTexts} from '@/device/keyValueStorage';
import {type Copy, withRecords} from '@/redux/copySlices';
import type {HeldOrder} from '@/redux/ordersSlice';
import type {QueueEntry} from '@/redux/queueSlice';
import {STORED_FORMAT} from '@/redux/StorePersistor';
import {withCorrections} from './corrections';

/** The slices of release 1.0.0. Its records lack the fields that are filled in below. */
interface Format2 {
  profile?: {current?: Profile};
  orders?: Record<string, HeldOrder>;
  assets?: {complete?: true; [shelf: `shelf${number}`]: Record<string, Asset>};
  directory?: {people?: SyncRecords['users'][]; parts?: SyncRecords['parts'][]};
  queue?: Record<string, QueueEntry>;
  drafts?: object;
}

const filled = <T>(defaults: Partial<T>, record: T): T => ({...defaults, ...record});

const NEW_ON_USERS = {shared: false, guest: false, onShift: false, shiftEndsAt: null};

// prettier-ignore
const NEW_ON_ASSETS: Partial<Asset> = {
  notes: null, warning: null, downSince: null, progress: null, work: null, meterReadAt: null,
  archivedAt: null,
};

// prettier-ignore
const NEW_ON_ORDERS: Partial<Order> = {
  prioritySet: false, handedOver: false, followsId: null, imported: false, reference: null,
  duplicateOfId: null, duplicateOf: null, duplicateCount: 0, duplicates: [], reporterName: null,
  fromGuest: false, assetVerifiedReason: null, calledAt: null, seenAt: null, seenById: null,
  seenByName: null, ...UNANSWERED, answerSeconds: null,
};

function upgradedOrder({order, ...held}: HeldOrder): HeldOrder {
  const last = held.detailVersion === order.version ? order.events.at(-1) : undefined;
  const derived = {
    ...summaryOf(order),
    holdId: last?.to === 'on_hold' ? last.id : null,
    answeredAt: order.startedAt,
  };
  return {...held, order: filled({...NEW_ON_ORDERS, ...derived}, order)};
}

const upgradedProfile = ({user, organization, invites}: Profile): Profile => ({
  user: filled({...NEW_ON_USERS, mailedNotices: [...MAILED_BY_DEFAULT]}, user),
  organization: organization && {...DEFAULT_SETTINGS, ...organization},
  invites,
});

const actionOf = ({change}: QueueEntry): string | undefined =>
  change.type === 'status' ? change.body.action : undefined;

/** The hold that the author of a Resume saw: their own, or one that the device had by then. */
function holdLiftedBy(resume: QueueEntry, queue: QueueEntry[], order?: Order): string | undefined {
  const [own] = queue
    .filter(each => each.orderId === resume.orderId && each.place < resume.place)
    .filter(each => actionOf(each) === 'hold')
    .sort((a, b) => b.place - a.place);
  const known = order && order.statusAt <= (resume.change.body.occurredAt ?? '') && order.holdId;
  return own?.id ?? (known || undefined);
}

/** A queued hold gets an id, and a queued Resume names the hold that it lifts. */
function upgradedQueue(queue: QueueEntry[], orders: Record<string, HeldOrder>): QueueEntry[] {
  const named = queue.map(entry => {
    const {id, orderId, change} = entry;
    const lifts = actionOf(entry) === 'resume' && {
      holdId: holdLiftedBy(entry, queue, orders[orderId]?.order),
    };
    return change.type === 'status'
      ? {...entry, change: {...change, body: {id, ...lifts, ...change.body}}}
      : entry;
  });
  return [
    ...named.filter(entry => entry.state !== 'refused'),
    ...withCorrections(named.filter(entry => entry.state === 'refused')),
  ];
}

/** With no cursor, it serves until the server is next reached, and is then fetched afresh. */
const copyOf = <Item extends {id: string}>(items: Item[] = [], complete: unknown): Copy<Item> =>
  withRecords(complete ? {complete: true} : {}, items);

function toFormat3({
  profile,
  orders = {},
  assets = {},
  directory = {},
  queue = {},
  drafts = {},
}: Format2): Record<string, object> {
  const current = profile?.current && upgradedProfile(profile.current);
  const shelved = Object.entries(assets).flatMap(([key, shelf]) =>
    key.startsWith('shelf') ? Object.values<Asset>(shelf as Record<string, Asset>) : [],
  );
  const {people, parts} = directory;
  const copies = {
    profile: {current},
    orders: Object.fromEntries(
      Object.entries(orders).map(([id, held]) => [id, upgradedOrder(held)]),
    ),
    assets: copyOf(
      shelved.map(asset => filled(NEW_ON_ASSETS, asset)),
      assets.complete,
    ),
    users: copyOf(
      people?.map(user => ('role' in user ? {...NEW_ON_USERS, ...user} : user)),
      people,
    ),
    parts: copyOf(parts, parts),
  };
  return {
    ...(current ? redactFor({...current.user, settings: DEFAULT_SETTINGS}, copies) : {}),
    queue: Object.fromEntries(
      upgradedQueue(Object.values(queue), copies.orders).map(entry => [entry.id, entry]),
    ),
    drafts,
  };
}

/** Rewrites what an earlier release stored, and gives the result. */
export async function upgradeStorage(
  disk: KeyValueStorage,
  stored: StoredTexts,
): Promise<StoredTexts> {
  const old: Record<string, Record<string, unknown>> = {};
  for (const [place, text] of Object.entries(stored)) {
    const [, slice = '', key = ''] = /^(\w+)\/(.*)/s.exec(place) ?? [];
    if (text && !key.startsWith('_')) {
      (old[slice] ??= {})[key] = JSON.parse(text);
    }
  }
  const slices = Object.entries(toFormat3(old));
  const mark = JSON.stringify({version: STORED_FORMAT, rehydrated: true});
  // The marks go last, so that an upgrade which is cut short is made again.
  const texts: Record<string, string> = Object.fromEntries([
    ...slices.flatMap(([slice, entries]) =>
      Object.entries(entries).map(([key, value]) => [`${slice}/${key}`, JSON.stringify(value)]),
    ),
    ...slices.map(([slice]) => [`${slice}/_persist`, mark]),
  ]);
  const gone = Object.keys(stored).filter(place => !(place in texts));
  await disk.setMany({...texts, ...Object.fromEntries(gone.map(place => [place, '']))});
  await disk.removeMany(gone);
  return texts;
}
