import {type Asset, MINUTE_MS, type Order, type Status} from '@mmt/domain';
import {dice} from '../../../testing/dice';
import {type ApiCaller, createPlant} from '../../../testing/harness';
import type {Bed} from './bed';

/** An order as it is now, with what each accepted change did to it, and when. */
export interface Diary {
  order: Order;
  statuses: [at: number, status: Status][];
  downs: [at: number, down: boolean][];
  costs: [at: number, cents: number][];
}

export interface Machine extends Asset {
  archivedAt?: number;
}

export const centsOf = (order: Order) => Math.round((order.totals.total ?? 0) * 100);

/** A plant in which seeded things happen on whole minutes, a third of them sent hours late. */
export async function randomHistory(bed: Bed, seed: number, timeZone: string) {
  const {below, chance, pick} = dice(seed);
  const plant = await createPlant(bed, {timeZone});
  const {manager, requester} = plant;
  const technician = await plant.addPerson('technician', {hourlyRate: 37.77});
  const machines: Machine[] = [plant.press, plant.otherPress];
  const diaries = new Map<string, Diary>();

  async function addMachine(location: string) {
    machines.push(
      await manager.post('/assets', {name: 'Saw', tag: `S${machines.length}`, location}),
    );
  }
  const anyMachine = () => pick(machines.filter(machine => !machine.archivedAt)).id;
  const inMinutes = (minutes: number) =>
    new Date(Date.parse(bed.now()) + minutes * MINUTE_MS).toISOString();
  const maybeLate = () => inMinutes(chance(33) ? -below(300) : 0);

  async function note(id: string) {
    const order: Order = await manager.get(`/workorders/${id}`);
    const diary = diaries.get(id) ?? {order, statuses: [], downs: [], costs: []};
    const at = Date.parse(order.activity.at(-1)?.at ?? order.createdAt);
    if (order.status !== diary.statuses.at(-1)?.[1]) {
      diary.statuses.push([Date.parse(order.statusAt), order.status]);
    }
    if (order.machineDown !== diary.downs.at(-1)?.[1]) {
      diary.downs.push([at, order.machineDown]);
    }
    diary.costs.push([at, centsOf(order) - centsOf(diary.order)]);
    diaries.set(id, {...diary, order});
    for (const duplicate of order.duplicates) {
      await note(duplicate.id);
    }
  }

  async function raise() {
    const assetId = anyMachine();
    if (chance(80)) {
      return plant.raise({assetId, machineDown: chance(65), occurredAt: maybeLate()}, requester);
    }
    const plan = await manager.post('/plans', {
      assetId,
      title: 'Check',
      checklist: [],
      priority: 'low',
      intervalMonths: 6,
      nextDueAt: inMinutes(below(1500)),
    });
    return manager.post<Order>(`/plans/${plan.id}/generate`);
  }

  /** Tries something that may well be refused, as stale devices do. */
  async function change(order: Order, active: Order[]) {
    const send = (by: ApiCaller, method: string, path: string, body: object) => () =>
      by.send(method, `/workorders/${order.id}${path}`, {...body, occurredAt: maybeLate()});
    const move = (by: ApiCaller, to: Status) =>
      send(by, 'POST', '/status', {to, note: 'For good reasons.', assigneeIds: [technician.id]});
    const log = send(technician, 'POST', '/logs', {minutes: 1 + below(200)});
    const price = {quantity: (1 + below(999)) / 100, unitCost: below(1e6) / 1e4};
    const original = active.find(other => other !== order && other.assetId === order.assetId);
    const ends = [
      move(manager, 'cancelled'),
      send(manager, 'POST', '/duplicate', {ofId: original?.id}),
    ];
    const corrections = [
      send(manager, 'PATCH', `/logs/${order.logs[0]?.id}`, {minutes: 1 + below(200)}),
      send(manager, 'PATCH', `/parts/${order.parts[0]?.id}`, price),
      send(manager, 'POST', '/parts', {name: 'Seal', ...price}),
      () => manager.send('DELETE', `/workorders/${order.id}/parts/${order.parts[0]?.id}`),
    ];
    const [usual, ...others] = {
      open: [move(manager, 'assigned'), ...ends, ...ends],
      assigned: [move(technician, 'in_progress'), ...ends],
      in_progress: [
        order.logs[0] ? move(technician, 'resolved') : log,
        move(technician, 'on_hold'),
        move(manager, 'on_hold'),
        ...corrections,
      ],
      on_hold: [move(technician, 'in_progress'), log],
      resolved: [
        move(manager, 'closed'),
        move(manager, 'in_progress'),
        move(technician, 'in_progress'),
        ...corrections,
      ],
    }[order.status as 'open'];
    const edits = [
      {machineDown: !order.machineDown},
      {machineDown: !order.machineDown},
      {assetId: anyMachine()},
    ];
    const act = chance(55)
      ? usual
      : pick([...others, ...edits.map(edit => send(manager, 'PATCH', '', edit))]);
    const {status, body} = await act!();
    if (status >= 500) {
      throw new Error(`The server failed with ${status}.`);
    }
    await note(body?.duplicateOfId ?? order.id);
  }

  return {
    ...plant,
    machines,
    addMachine,
    diaries: () => [...diaries.values()],
    async run(steps: number) {
      for (let step = 0; step < steps; step++) {
        bed.pass(below(80) * MINUTE_MS);
        const orders = [...diaries.values()].map(diary => diary.order);
        const live = orders.filter(({status}) => status !== 'closed' && status !== 'cancelled');
        await (below(8) >= live.length + 3 || !live[0]
          ? note((await raise()).id)
          : change(pick(live), live));
      }
    },
  };
}
