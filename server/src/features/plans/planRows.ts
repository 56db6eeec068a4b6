import {notFound, type StoredPlan} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {flag, type Row} from '@/db/tables';
import {recordChanges} from '@/features/sync/changeLog';

export const toPlan = ({sortKey: _sortKey, ...row}: Row<'plans'>): StoredPlan => ({
  ...row,
  checklist: JSON.parse(row.checklist),
  active: row.active === 1,
});

export async function findPlan({db}: OrgContext, id: string): Promise<StoredPlan | undefined> {
  const row = await db.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toPlan(row);
}

export async function loadPlan(org: OrgContext, id: string): Promise<StoredPlan> {
  const plan = await findPlan(org, id);
  if (!plan) {
    throw notFound('plan');
  }
  return plan;
}

export async function savePlan(org: OrgWrite, plan: StoredPlan): Promise<StoredPlan> {
  const row = {
    ...plan,
    checklist: JSON.stringify(plan.checklist),
    active: flag(plan.active),
    // Meter plans have no date, and come after those that do.
    sortKey: plan.nextDueAt ?? `~${sortKeyOf(plan.title)}`,
  };
  await org.db
    .insertInto('plans')
    .values(row)
    .onConflict(conflict => conflict.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  await recordChanges(org, 'plans', [plan.id]);
  return plan;
}
