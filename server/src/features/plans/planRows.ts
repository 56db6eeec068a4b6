import {notFound, type Plan} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {flag, type Row} from '@/db/tables';

export const toPlan = ({sortKey: _sortKey, ...row}: Row<'plans'>): Plan => ({
  ...row,
  checklist: JSON.parse(row.checklist),
  active: row.active === 1,
});

export async function loadPlan({db}: OrgContext, id: string): Promise<Plan> {
  const row = await db.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) {
    throw notFound('plan');
  }
  return toPlan(row);
}

export async function savePlan({db, orgId, signals}: OrgWrite, plan: Plan): Promise<Plan> {
  const row = {
    ...plan,
    checklist: JSON.stringify(plan.checklist),
    active: flag(plan.active),
    // Meter plans have no date, and come after those that do.
    sortKey: plan.nextDueAt ?? `~${sortKeyOf(plan.title)}`,
  };
  await db
    .insertInto('plans')
    .values(row)
    .onConflict(conflict => conflict.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  signals.push({kind: 'stale', orgId, topic: 'plans'});
  return plan;
}
