import {
  afterGenerating,
  type Asset,
  canTakeWork,
  checked,
  firstDueHours,
  intervalCell,
  isRetired,
  matchKey,
  nameWithTag,
  patchedPlan,
  type Plan,
  planFromInput,
  planInput,
  type PlanPatch,
  quoted,
  type RowValues,
  type StoredPlan,
  unmet,
  type UserRecord,
  withoutEmpty,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {toPlan} from '@/features/plans/planRows';
import {changePlan, createPlan} from '@/features/plans/planWrites';
import {selectMembers, toUser} from '@/features/users/userRows';
import {
  changesTo,
  distinct,
  groupBy,
  type Importer,
  onlyOne,
  updateOrSame,
  type Verdict,
} from './importer';
import {machineFinder} from './machines';

type Values = RowValues['plans'];

/** When a plan is due on a day that comes with no time, as in the plan form. */
const USUAL_TIME = '08:00:00';

/** Finds someone who can take work by their address, or else by their name. */
async function technicianFinder({db}: OrgContext): Promise<(text: string) => UserRecord> {
  const users = (await selectMembers(db).where('role', '!=', 'requester').execute()).map(row =>
    toUser(row),
  );
  const withEmail = groupBy(users, user => user.email ?? '');
  const withName = groupBy(users, user => matchKey(user.name));
  return text => {
    const user =
      withEmail(matchKey(text))[0] ??
      onlyOne(withName(matchKey(text)), 'technician', 'people have this name');
    if (!user) {
      throw unmet(
        'technician',
        `No technician has the address or name ${quoted(text)}. Someone who is invited must sign in first.`,
      );
    }
    return user;
  };
}

export const planImporter: Importer<Values> = async (org, rows, {actor, now, clock}) => {
  const machines = await machineFinder(org, rows);
  const technicianNamed = await technicianFinder(org);
  const found = await org.db
    .selectFrom('plans')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('orders')
        .select(({fn}) => fn.max('orders.dueAt').as('dueAt'))
        .whereRef('orders.planId', '=', 'plans.id')
        .as('raisedUpTo'),
    )
    .where('assetId', 'in', distinct(rows.map(({values}) => machines.find(values)?.id)))
    .execute();
  const withKey = groupBy(found, plan => `${plan.assetId} ${matchKey(plan.title)}`);
  const dueOn = (text: string): string =>
    clock.instantOf(text.includes(' ') ? text : `${text} ${USUAL_TIME}`);

  /** For a plan with no due point: the day that its row names, or else one interval from now. */
  function firstDue(plan: StoredPlan, {meterHours}: Asset, {firstDay}: Values): PlanPatch {
    if (plan.nextDueAt !== null || plan.nextDueHours !== null) {
      return {};
    }
    if (firstDay && !plan.intervalHours) {
      return {nextDueAt: dueOn(firstDay)};
    }
    const today = {...plan, nextDueAt: dueOn(clock.show(now).slice(0, 10))};
    return plan.intervalHours
      ? {nextDueHours: firstDueHours(meterHours, plan.intervalHours)}
      : {nextDueAt: afterGenerating(today, null, now, org.timeZone).nextDueAt};
  }

  const rowOfPlan = new Map<string, number>();

  return {
    judge({row: number, values, repeat}) {
      const {title, interval, checklist, priority, leadDays, nextDueHours} = values;
      const asset = machines.named(values);
      const key = `${asset.id} ${matchKey(title)}`;
      if (rowOfPlan.has(key) && !repeat) {
        throw unmet('title', `Row ${rowOfPlan.get(key)} has the same machine and title.`);
      }
      rowOfPlan.set(key, number);
      const technician = values.technician ? technicianNamed(values.technician) : undefined;
      const nextDueAt = values.nextDueAt && dueOn(values.nextDueAt);
      const fields = {...interval, checklist, priority, leadDays, technicianId: technician?.id};
      const match = onlyOne(withKey(key), 'title', 'plans of this machine have this title');
      if (technician && technician.id !== match?.technicianId && !canTakeWork(technician)) {
        throw unmet('technician', `${technician.name} is deactivated, and takes no work.`);
      }
      const shown = (plan: Plan): Verdict['shown'] => ({
        asset: nameWithTag(asset),
        title: plan.title,
        interval: intervalCell(plan),
        nextDueAt: plan.nextDueAt && clock.show(plan.nextDueAt),
        nextDueHours: plan.nextDueHours,
        checklist: plan.checklist.join('\n'),
        technician: technician?.name,
        priority: plan.priority,
        leadDays: plan.leadDays,
        status: plan.active ? undefined : 'Paused',
      });

      if (match) {
        const {raisedUpTo, ...row} = match;
        const stored = toPlan(row);
        // A file that is imported again must not take a plan back to work that it has raised since.
        const dateStands =
          (nextDueAt && raisedUpTo && nextDueAt <= raisedUpTo) ||
          (stored.nextDueAt && clock.show(stored.nextDueAt).startsWith(values.nextDueAt ?? ''));
        const readingStands =
          stored.lastGeneratedAt && (nextDueHours ?? 0) <= (asset.meterHours ?? 0);
        const patch = changesTo(stored, {
          ...fields,
          nextDueAt: dateStands ? undefined : nextDueAt,
          nextDueHours: readingStands ? undefined : nextDueHours,
        });
        Object.assign(patch, firstDue(patchedPlan(stored, patch), asset, values));
        const plan = patchedPlan(stored, patch);
        return updateOrSame(changesTo(stored, plan), {
          shown: shown(plan),
          write: writing => changePlan(writing, stored.id, patch),
        });
      }

      if (!interval) {
        throw unmet('interval', 'A new plan needs an interval, such as Weekly, 3 months or 500 h.');
      }
      if (asset.status === 'archived') {
        throw unmet('asset', `${asset.name} is archived and takes no new plans.`);
      }
      const said: object = withoutEmpty({
        ...fields,
        assetId: asset.id,
        title,
        nextDueAt,
        nextDueHours,
        active: !isRetired(values.status ?? ''),
      });
      const input = checked(planInput, {checklist: [], priority: 'medium', ...said});
      const planned = (): StoredPlan =>
        planFromInput(input, {id: '', orgId: org.orgId, createdById: actor.id});
      Object.assign(input, firstDue(planned(), asset, values));
      return {
        outcome: 'create',
        shown: shown(planned()),
        write: writing => createPlan(writing, actor.id, input),
      };
    },
  };
};
