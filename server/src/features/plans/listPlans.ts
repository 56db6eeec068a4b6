import {
  canTakeWork,
  flagParam,
  idField,
  instantField,
  type Page,
  pageQuery,
  type Plan,
  planSearch,
  searcher,
  searchParam,
} from '@mmt/domain';
import type * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {machineNames, sortedPage} from '@/db/paging';
import {usersById} from '@/db/users';
import {toUser} from '@/features/users/userRows';
import {toPlan} from './planRows';

export const planQuery = pageQuery.extend({
  assetId: idField.optional(),
  dueBy: instantField.optional().describe('Leaves out the plans whose date is later'),
  q: searchParam.describe('Thins each page out, so follow the cursor past short ones'),
  stranded: flagParam.optional().describe('Their technician cannot take work. It thins as q does'),
});
type PlanQuery = z.infer<typeof planQuery>;

async function matching(
  org: OrgContext,
  plans: Plan[],
  {q = '', stranded}: PlanQuery,
): Promise<Plan[]> {
  const assets = await org.db
    .selectFrom('assets')
    .select(['id', 'name', 'tag', 'location'])
    .where(
      'id',
      'in',
      plans.map(plan => plan.assetId),
    )
    .execute();
  const users = await usersById(
    org,
    plans.flatMap(plan => plan.technicianId ?? []),
  );
  const matches = searcher(q, await machineNames(org.db, q));
  return plans.filter(({title, assetId, technicianId}) => {
    const asset = assets.find(({id}) => id === assetId);
    const technician = users.get(technicianId ?? '');
    return (
      (!stranded || (technician && !canTakeWork(toUser(technician)))) &&
      (!q || matches(planSearch.keyOf({title, asset, technicianName: technician?.name})))
    );
  });
}

export async function listPlans(org: OrgContext, query: PlanQuery): Promise<Page<Plan>> {
  const {assetId, dueBy, q, stranded} = query;
  const plans = org.db
    .selectFrom('plans')
    .selectAll()
    .where(eb =>
      eb.and([
        ...(assetId ? [eb('assetId', '=', assetId)] : []),
        ...(dueBy ? [eb('nextDueAt', '<=', dueBy).or('nextDueAt', 'is', null)] : []),
      ]),
    );
  const page = await sortedPage(plans, query, toPlan);
  const thins = (q || stranded) && page.items.length > 0;
  return thins ? {...page, items: await matching(org, page.items, query)} : page;
}
