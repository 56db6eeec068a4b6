import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

const ACTIVE = ['open', 'assigned', 'in_progress', 'on_hold'];
const ANY = [...ACTIVE, 'resolved', 'closed', 'cancelled'];
/** Mostly a step that can work, so that runs get deep into the lifecycle. */
const LIKELY: Record<string, string[]> = {
  open: ['assigned', 'assigned', 'assigned', 'cancelled'],
  assigned: ['in_progress'],
  in_progress: ['on_hold', 'resolved', 'resolved'],
  on_hold: ['in_progress'],
  resolved: ['in_progress', 'closed'],
};

const step = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      'onward',
      'onward',
      'onward',
      'onward',
      'jump',
      'log',
      'log',
      'part',
      'editLog',
      'dropLog',
      'dropPart',
      'down',
      'crew',
      'duplicate',
      'duplicate',
      'move',
      'take',
      'take',
      'handover',
      'answer',
      'raise',
    ),
    who: fc.constantFrom(0, 0, 1, 1, 1, 2, 3, 4),
    which: fc.nat(2),
    n: fc.nat(99_999),
  }),
);

/** In cents, from integers alone: rates and costs in ten-thousandths, quantities in hundredths. */
function exactTotals(order: any) {
  const whole = (value: number, scale: number) => BigInt(Math.round(value * scale));
  const sum = (values: bigint[]) => values.reduce((all, one) => all + one, 0n);
  const perCent = 600_000n;
  const labour = sum(
    order.logs.map((log: any) => BigInt(log.minutes) * whole(log.rateSnapshot, 1e4) * 100n),
  );
  const parts = sum(
    order.parts.map(
      (used: any) => whole(used.quantity, 100) * whole(used.unitCostSnapshot, 1e4) * 60n,
    ),
  );
  const rounded = (amount: bigint) => Number((amount + perCent / 2n) / perCent) / 100;
  return {labour: rounded(labour), parts: rounded(parts), total: rounded(labour + parts)};
}

test('random actions by random people keep every rule', async () => {
  bed.pass(0);
  const today = bed.now().slice(0, 10);
  const reached = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 150, maxLength: 150}), async steps => {
      const plant = await createPlant(bed, {
        settings: {techniciansTakeWork: true, requestersSeeCosts: true},
      });
      const machines = [plant.press, plant.otherPress];
      const {manager, technician} = plant;
      const mate = await plant.addPerson('technician', {hourlyRate: 33.3333});
      const people = [
        manager,
        technician,
        mate,
        plant.requester,
        await plant.addPerson('requester'),
      ];
      const orders: any[] = [
        await plant.raise({machineDown: true}),
        await plant.raise(),
        await plant.raise({machineDown: true}),
      ];

      for (const {kind, who, which, n} of steps) {
        if (kind === 'raise') {
          if (!LIKELY[orders[which].status]) {
            orders[which] = await plant.raise({machineDown: n % 2 === 0});
          }
          continue;
        }
        const before = await manager.get(`/workorders/${orders[which].id}`);
        const path = `/workorders/${before.id}`;
        const pick = (choices: any[]) => choices[n % choices.length];
        const assigneeIds = n % 3 ? [technician.id, mate.id] : [technician.id];
        const status = (to: string) =>
          ['POST', '/status', {to, assigneeIds, note: n % 7 ? 'A long enough note' : ''}] as const;
        const [method, rest, body] = {
          onward: status(pick(LIKELY[before.status] ?? ANY)),
          jump: status(pick(ANY)),
          log: ['POST', '/logs', {minutes: 1 + (n % 720)}] as const,
          part: [
            'POST',
            '/parts',
            {name: 'Seal', quantity: (1 + (n % 999)) / 100, unitCost: n / 1e4},
          ] as const,
          editLog: ['PATCH', `/logs/${pick(before.logs)?.id}`, {minutes: 1 + (n % 720)}] as const,
          dropLog: ['DELETE', `/logs/${pick(before.logs)?.id}`, undefined] as const,
          dropPart: ['DELETE', `/parts/${pick(before.parts)?.id}`, undefined] as const,
          down: ['PATCH', '', {machineDown: n % 2 === 0}] as const,
          crew: ['PATCH', '', {assigneeIds}] as const,
          duplicate: ['POST', '/duplicate', {ofId: pick(orders).id}] as const,
          move: ['PATCH', '', {assetId: pick(machines).id}] as const,
          take: ['POST', '/take', {}] as const,
          handover: ['POST', '/handover', {note: 'End of shift'}] as const,
          answer: ['POST', '/answer', {}] as const,
        }[kind];

        const answer = await people[who]!.send(method, path + rest, body);
        const after = await manager.get(path);
        orders[which] = after;
        reached.add(after.status).add(after.version > before.version ? kind : after.status);

        expect(answer.status).toBeLessThan(500);
        if (answer.status >= 400 || !LIKELY[before.status]) {
          expect(after).toEqual(before);
        } else if (answer.body?.events) {
          expect(after).toEqual({...answer.body, duplicates: after.duplicates});
        }
        const chain = [null, ...after.events.map((event: any) => event.to)];
        expect([...after.events.map((event: any) => event.from), after.status]).toEqual(chain);
        expect(after.events.slice(0, before.events.length)).toEqual(before.events);
        expect(after.totals).toMatchObject(exactTotals(after));
        const urgent = ACTIVE.includes(after.status) && after.machineDown;
        expect(after.calledAt !== null).toBe(urgent && !after.answeredAt);
        const all = await manager.all('/workorders');
        const {byAsset} = await manager.get(`/analytics?from=${today}&to=${today}`);
        const assets = await manager.all('/assets');
        for (const asset of assets) {
          const own = all.filter(order => order.assetId === asset.id);
          const active = own.filter(order => ACTIVE.includes(order.status));
          expect(asset).toMatchObject({
            status: active.some(order => order.machineDown) ? 'down' : 'running',
            hasActiveOrder: active.length > 0,
          });
          const cents = own.reduce((sum, order) => sum + Math.round(order.totals.total * 100), 0);
          expect(byAsset.find((each: any) => each.assetId === asset.id)?.cost ?? 0).toBe(
            cents / 100,
          );
        }
        for (const twin of all.filter(order => order.duplicateOfId)) {
          expect(all.find(order => order.id === twin.duplicateOfId)).toMatchObject({
            assetId: twin.assetId,
            duplicateOfId: null,
          });
        }
        if (kind === 'duplicate' && answer.status === 200 && before.machineDown) {
          expect(assets.find(asset => asset.id === after.assetId).status).toBe('down');
        }
      }
      const all = await manager.all('/workorders');
      const counts = ANY.map(status => [
        status,
        all.filter(order => order.status === status).length,
      ]);
      expect((await manager.get('/overview')).byStatus).toEqual(Object.fromEntries(counts));
    }),
    {seed: 20270106, numRuns: 3, endOnFailure: true},
  );
  expect([...reached]).toEqual(
    expect.arrayContaining([...ANY, 'duplicate', 'move', 'take', 'handover', 'answer']),
  );
});
