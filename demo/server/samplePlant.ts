import {
  type Actor,
  type Amendment,
  type AssetInput,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type PlanInput,
  type Status,
} from '@mmt/domain';
import {type Backend, type OrgWrite, writeAccounts, writeOrg} from '../../server/src/db/orgContext';
import {foundOrganization} from '../../server/src/features/accounts/membership';
import {accountFor} from '../../server/src/features/accounts/profiles';
import {createAsset, recordMeter} from '../../server/src/features/assets/assetWrites';
import {changeOrder, createOrder} from '../../server/src/features/orders/orderWrites';
import {createPart} from '../../server/src/features/parts/catalogue';
import {namedAs} from '../../server/src/features/users/userRows';
import {generateOrder} from '../../server/src/features/plans/generate';
import {loadPlan} from '../../server/src/features/plans/planRows';
import {createPlan} from '../../server/src/features/plans/planWrites';
import {
  SAMPLE_ASSETS,
  SAMPLE_ORDERS,
  SAMPLE_PARTS,
  SAMPLE_PEOPLE,
  SAMPLE_SIGN_INS,
  type SampleAsset,
  type SampleOrder,
  type SamplePart,
  type SamplePerson,
} from './sampleData';

type Cast = Record<SamplePerson | 'manager', Actor>;
type Step = [Actor, Amendment];

interface Stage {
  cast: Cast;
  assets: Record<SampleAsset, {id: string}>;
  parts: Record<SamplePart, {id: string}>;
  /** The plant as it is for something done at that time. */
  at(time: number): OrgWrite;
}

async function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  make: (value: From) => Promise<To>,
): Promise<Record<Key, To>> {
  const made: Partial<Record<Key, To>> = {};
  for (const key of Object.keys(record) as Key[]) {
    made[key] = await make(record[key]);
  }
  return made as Record<Key, To>;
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
    [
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
    part && [technician, {type: 'addPart', body: {partId: parts[part[0]].id, quantity: part[1]}}],
    comment !== undefined && [technician, {type: 'comment', body: {text: comment}}],
    status === 'on_hold' && move(technician, status, note),
    (status === 'resolved' || status === 'closed') && move(technician, 'resolved', note),
    status === 'closed' && move(cast[by], status),
  ];
  return steps.filter(step => !!step);
}

async function play(stage: Stage, orderId: string, from: number, steps: Step[]): Promise<void> {
  let time = from;
  for (const [actor, change] of steps) {
    time += (change.type === 'addLog' ? change.body.minutes : 12) * MINUTE_MS;
    await changeOrder(stage.at(time), actor, orderId, change);
  }
}

/** Everything that has happened at the plant, each with the time at which it began. */
async function history(stage: Stage, now: number): Promise<[number, () => Promise<void>][]> {
  const {cast, assets, at} = stage;
  const requests = SAMPLE_ORDERS.map((sample): [number, () => Promise<void>] => {
    const {title, description, category, by = 'operator1', down: machineDown = false} = sample;
    const time = now - sample.hoursAgo * HOUR_MS;
    const input = {assetId: assets[sample.asset].id, title, description, category, machineDown};
    return [
      time,
      async () =>
        play(
          stage,
          (await createOrder(at(time), cast[by], input)).id,
          time,
          stepsOf(stage, sample),
        ),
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
    {intervalDays: 90, nextDueAt: dueIn(24), technicianId: cast.tech2.id, priority: 'high'},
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

/** Fills an empty database with a small plant, through the same code as any other change. */
export async function fillSamplePlant(backend: Backend): Promise<void> {
  const now = backend.clock().getTime();
  const {orgId, cast} = await writeAccounts(backend, async write => {
    const founder = await accountFor(write, SAMPLE_SIGN_INS.manager);
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    const org = await foundOrganization(write, founder.id, {
      name: 'Sample Plant',
      currency: 'EUR',
      timeZone,
    });
    const manager = {
      name: 'Sample Manager',
      email: founder.email,
      role: 'manager',
      hourlyRate: 55,
    } as const;
    const everyone = {...SAMPLE_PEOPLE, manager};
    const actors = await mapValues<keyof Cast, (typeof everyone)[keyof Cast], Actor>(
      everyone,
      async ({name, email, role, hourlyRate}) => {
        const {id} = await accountFor(write, email);
        await write.db
          .updateTable('users')
          .set({...namedAs(name), orgId: org.id, role, hourlyRate})
          .where('id', '=', id)
          .execute();
        return {id, role, settings: org};
      },
    );
    return {orgId: org.id, cast: actors};
  });

  await writeOrg(backend, orgId, async plant => {
    const at = (time: number): OrgWrite => ({
      ...plant,
      now: new Date(time).toISOString(),
      signals: [],
      pushes: [],
    });
    const opening = at(now - 200 * DAY_MS);
    const assets = await mapValues(SAMPLE_ASSETS, (input: AssetInput) =>
      createAsset(opening, input),
    );
    const parts = await mapValues(SAMPLE_PARTS, input => createPart(opening, input));
    for (const [, happen] of await history({cast, assets, parts, at}, now)) {
      await happen();
    }
    const yesterday = at(now - DAY_MS).now;
    await plant.db.updateTable('notices').set({read: 1}).where('at', '<', yesterday).execute();
  });
}
