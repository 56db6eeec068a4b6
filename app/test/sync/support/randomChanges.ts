import {
  actionsFor,
  isFinal,
  mayEditEntry,
  mayEditRequest,
  mayReassign,
  photoRoom,
  PRIORITIES,
} from '@mmt/domain';
import {statusChange} from '@/data/statusChange';
import {currentActor} from '@/sync/lookups';
import {keepPhotos} from './changes';

/** So few orders are worked on at a time that people keep getting in each other's way. */
const BUSY_ORDERS = 3;

const WEIGHTS = {
  assign: 9,
  start: 9,
  hold: 4,
  resume: 4,
  resolve: 1,
  reopen: 2,
  close: 2,
  cancel: 1,
};

/** Something that the device's person may do to an order as they see it. `serial` makes it unique. */
export function randomChange(device, {assetId, crews, serial}, {pick, chance}) {
  const me = currentActor(device.state);
  const [id, mark] = [`id-${serial}`, `mark number ${serial}.`];
  const order = pick(
    device.orders
      .filter(each => each.whole && !isFinal(each.status))
      .sort((a, b) => a.id.localeCompare(b.id, 'en', {numeric: true}))
      .slice(0, BUSY_ORDERS),
  );
  if (!order || chance(3)) {
    const photoIds = keepPhotos(device, pick([0, 0, 1, 2]));
    const body = {id, assetId, title: mark, category: 'other', machineDown: chance(30), photoIds};
    return {orderId: id, change: {type: 'raise', body}};
  }
  const status = action => () =>
    statusChange(order, action, {
      note: mark,
      ...(action === 'assign' && {assigneeIds: crews[0]}),
      photoIds: keepPhotos(
        device,
        action === 'resolve' ? Math.min(1, photoRoom(order, 'after')) : 0,
      ),
    });
  const log = pick(
    order.logs.filter(each => mayEditEntry(order, me, each.technicianId)).slice(0, 2),
  );
  const part = pick(
    order.parts.filter(each => mayEditEntry(order, me, each.addedById)).slice(0, 2),
  );
  const replan = () =>
    pick([
      {assigneeIds: pick(crews), replaces: order.assigneeIds},
      {priority: pick(PRIORITIES), replacesPriority: order.priority},
    ]);
  const options = [
    () => ({type: 'comment', body: {id, text: mark}}),
    ...actionsFor(order, me)
      .filter(action => action !== 'resolve' || order.logs.length > 0)
      .flatMap(action => Array(WEIGHTS[action]).fill(status(action))),
    mayEditRequest(order, me) &&
      (() => ({type: 'edit', body: pick([{title: mark}, {description: mark}])})),
    mayReassign(order, me) && order.status !== 'open' && (() => ({type: 'edit', body: replan()})),
    mayEditEntry(order, me) && (() => ({type: 'addLog', body: {id, minutes: 5, note: mark}})),
    mayEditEntry(order, me) &&
      (() => ({type: 'addPart', body: {id, name: mark, quantity: 1, unitCost: 2}})),
    log &&
      (() => ({
        type: 'editLog',
        entryId: log.id,
        body: pick([{minutes: 1 + (serial % 720)}, {note: mark}]),
      })),
    part &&
      (() => ({
        type: 'editPart',
        entryId: part.id,
        body: pick([{quantity: serial}, {unitCost: serial}]),
      })),
  ];
  return {orderId: order.id, seen: order, change: pick(options.filter(Boolean))()};
}
