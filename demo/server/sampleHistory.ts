import {
  type Actor,
  type Amendment,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type PlanInput,
  type Status,
} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {recordMeter} from '@/features/assets/assetWrites';
import {changeOrder, createOrder} from '@/features/orders/orderWrites';
import {generateOrder} from '@/features/plans/generate';
import {loadPlan} from '@/features/plans/planRows';
import {createPlan} from '@/features/plans/planWrites';
import {
  SAMPLE_ASSETS,
  SAMPLE_ORDERS,
  type SampleAsset,
  type SampleOrder,
  type SamplePart,
  type SamplePerson,
} from './sampleData';

type Cast = Record<SamplePerson | 'manager' | 'tablet', Actor>;
type Step = [by: Actor, change: Amendment, minutesLater?: number];

interface Stage {
  cast: Cast;
  assets: Record<SampleAsset, {id: string}>;
  parts: Record<SamplePart, {id: string}>;
  /** The plant as it is for something done at that time. */
  at(time: number): OrgWrite;
}

function stepsOf({cast, parts}: Stage, sample: SampleOrder): Step[] {
  const {
    status,
    by = 'operator1',
    crew = ['tech1'],
    priority,
    minutes,
    part,
    note,
    comment,
    heldHours,
  } = sample;
  const technician = cast[crew[0] ?? 'tech1'];
  const move = (actor: Actor, to: Status, why?: string): Step => [
    actor,
    {type: 'status', body: {to, note: why}},
  ];
  if (status === 'open' || status === 'cancelled') {
    return status === 'open' ? [] : [move(cast[by], status, note)];
  }
  const started = status !== 'assigned';
  const steps: (Step | false | undefined)[] = [
    sample.taken
      ? [technician, {type: 'take', body: {}}, 4]
      : [
          cast.manager,
          {
            type: 'status',
            body: {to: 'assigned', assigneeIds: crew.map(name => cast[name].id), priority},
          },
        ],
    started && [
      technician,
      {type: 'verify', body: {tag: SAMPLE_ASSETS[sample.asset].tag, method: 'scanned'}},
    ],
    started && move(technician, 'in_progress'),
    minutes !== undefined && [technician, {type: 'addLog', body: {minutes}}],
    heldHours !== undefined && move(technician, 'on_hold', 'Waiting for parts'),
    heldHours !== undefined && [
      technician,
      {type: 'status', body: {to: 'in_progress'}},
      heldHours * 60,
    ],
    part && [technician, {type: 'addPart', body: {partId: parts[part[0]].id, quantity: part[1]}}],
    comment !== undefined && [technician, {type: 'comment', body: {text: comment}}],
    status === 'on_hold' &&
      (sample.handedOver
        ? [technician, {type: 'handover', body: {note}}]
        : move(technician, status, note)),
    (status === 'resolved' || status === 'closed') && move(technician, 'resolved', note),
    status === 'closed' && move(cast[by], status),
  ];
  return steps.filter(step => !!step);
}

async function play(stage: Stage, orderId: string, from: number, steps: Step[]): Promise<void> {
  let time = from;
  for (const [actor, change, minutesLater = 12] of steps) {
    time += (change.type === 'addLog' ? change.body.minutes : minutesLater) * MINUTE_MS;
    await changeOrder(stage.at(time), actor, orderId, change);
  }
}

/** Everything that has happened at the plant, each with the time at which it began. */
export async function history(stage: Stage, now: number): Promise<[number, () => Promise<void>][]> {
  const {cast, assets, at} = stage;
  const latest = new Map<string, string>();
  const requests = SAMPLE_ORDERS.map((sample): [number, () => Promise<void>] => {
    const {title, description, category, by = 'operator1', down: machineDown = false} = sample;
    const time = now - sample.hoursAgo * HOUR_MS;
    const assetId = assets[sample.asset].id;
    const input = {
      assetId,
      title,
      description,
      category,
      machineDown,
      reporterName: 'Sample Packer',
    };
    return [
      time,
      async () => {
        const {id} = await createOrder(at(time), cast[by], input);
        const ofId = sample.duplicate && latest.get(assetId);
        latest.set(assetId, id);
        await play(
          stage,
          id,
          time,
          ofId ? [[cast.manager, {type: 'duplicate', body: {ofId}}]] : stepsOf(stage, sample),
        );
      },
    ];
  });

  const dueIn = (days: number): string => new Date(now + days * DAY_MS).toISOString();
  const plan = (asset: SampleAsset, title: string, checklist: string[], rest: Partial<PlanInput>) =>
    createPlan(at(now), cast.manager.id, {
      assetId: assets[asset].id,
      title,
      checklist,
      priority: 'medium',
      technicianId: cast.tech1.id,
      ...rest,
    });
  const monthly = await plan(
    'press3',
    'Monthly hydraulic check',
    ['Check the oil level', 'Look over hoses and fittings', 'Test the light curtain'],
    {intervalDays: 30, nextDueAt: dueIn(-118)},
  );
  await plan(
    'conveyor',
    'Grease the roller bearings',
    ['Lock out the drive', 'Grease all bearings'],
    {intervalDays: 14, nextDueAt: dueIn(5), technicianId: cast.tech3.id, priority: 'low'},
  );
  await plan(
    'robot',
    'Quarterly safety test',
    ['Test each emergency stop', 'Test the gate interlock'],
    {intervalMonths: 3, nextDueAt: dueIn(24), technicianId: cast.tech2.id, priority: 'high'},
  );
  await plan('compressor', '2,000-hour service', ['Change the oil', 'Change the air filter'], {
    intervalHours: 2000,
    nextDueHours: 8000,
  });
  await recordMeter(at(now), cast.manager, assets.compressor.id, {hours: 7840});

  // Generated so many days ago. The second is finished late, and the last is still to do.
  const checks = [120, 90, 60, 30, 0.5].map((daysAgo): [number, () => Promise<void>] => {
    const time = now - daysAgo * DAY_MS;
    const done: SampleOrder = {
      hoursAgo: 0,
      asset: 'press3',
      title: monthly.title,
      category: 'other',
      status: 'resolved',
      minutes: 35,
      note: 'Checked, with nothing to report.',
    };
    const steps: Step[] = [
      ...monthly.checklist.map((_text, index): Step => [
        cast.tech1,
        {type: 'tick', body: {index, done: true}},
      ]),
      ...stepsOf(stage, done).slice(1),
      [cast.manager, {type: 'status', body: {to: 'closed'}}],
    ];
    return [
      time,
      async () => {
        const order = await generateOrder(at(time), await loadPlan(at(time), monthly.id), null);
        await play(
          stage,
          order.id,
          time + (daysAgo === 90 ? 4 : 1) * DAY_MS,
          daysAgo < 1 ? [] : steps,
        );
      },
    ];
  });
  return [...requests, ...checks].sort(([a], [b]) => a - b);
}
