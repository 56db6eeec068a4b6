import {
  intervalCell,
  type Page,
  pageQuery,
  searchParam,
  type UserRecord,
  userSearcher,
} from '@mmt/domain';
import {sortedPage} from '@/db/paging';
import {usersById} from '@/db/users';
import {assetQuery, listAssets} from '@/features/assets/listAssets';
import {assetsWith} from '@/features/imports/importers/machines';
import {listParts, partQuery} from '@/features/parts/catalogue';
import {listPlans, planQuery} from '@/features/plans/listPlans';
import {pendingInvites} from '@/features/users/invites';
import {selectMembers} from '@/features/users/userRows';
import {capitalized, exporter, MACHINE_COLUMNS} from './exporter';

export const assetExport = exporter({
  query: assetQuery,
  page: listAssets,
  columns: [
    {heading: 'Name', cell: asset => asset.name},
    {heading: 'Tag', cell: asset => asset.tag},
    {heading: 'Location', cell: asset => asset.location},
    {heading: 'Model', cell: asset => asset.model},
    {heading: 'Serial', cell: asset => asset.serial},
    {heading: 'Notes', cell: asset => asset.notes},
    {heading: 'Status', cell: asset => capitalized(asset.status)},
    {heading: 'Meter hours', cell: asset => asset.meterHours},
  ],
});

export const partExport = exporter({
  query: partQuery,
  page: listParts,
  columns: [
    {heading: 'Name', cell: part => part.name},
    {heading: 'Part number', cell: part => part.partNumber},
    {heading: 'Unit', cell: part => part.unit},
    {heading: 'Unit cost', cell: part => part.unitCost},
  ],
});

type Listed = Pick<UserRecord, 'email' | 'role' | 'hourlyRate'> & {
  name: string | null;
  status: string;
};

/** Starts the cursors of the invites, which follow the members. No other cursor has a space. */
const INVITES = 'invites ';

export const userExport = exporter({
  query: pageQuery.extend({q: searchParam}),
  async page({db}, {limit, cursor, q}): Promise<Page<Listed>> {
    const matches = userSearcher(q);
    if (!cursor?.startsWith(INVITES)) {
      const {items, nextCursor} = await sortedPage(selectMembers(db), {limit, cursor}, user => ({
        ...user,
        name: user.named ? user.name : null,
        shared: user.shared === 1,
        status: user.active ? 'Active' : 'Deactivated',
      }));
      return {items: items.filter(matches), nextCursor: nextCursor ?? INVITES};
    }
    const {items, nextCursor} = await sortedPage(
      pendingInvites(db),
      {limit, cursor: cursor.slice(INVITES.length)},
      invite => ({...invite, status: 'Invited'}),
    );
    return {items: items.filter(matches), nextCursor: nextCursor && INVITES + nextCursor};
  },
  columns: [
    {heading: 'Name', cell: user => user.name},
    {heading: 'E-mail', cell: user => user.email},
    {heading: 'Role', cell: user => capitalized(user.role)},
    {heading: 'Hourly rate', cell: user => user.hourlyRate},
    {heading: 'Status', cell: user => user.status},
  ],
});

export const planExport = exporter({
  query: planQuery,
  async page(org, query) {
    const {items, nextCursor} = await listPlans(org, query);
    const withId = await assetsWith(
      org,
      'id',
      items.map(plan => plan.assetId),
    );
    const users = await usersById(
      org,
      items.flatMap(plan => plan.technicianId ?? []),
    );
    return {
      nextCursor,
      items: items.map(plan => ({
        ...plan,
        asset: withId(plan.assetId)[0],
        technician: users.get(plan.technicianId ?? ''),
      })),
    };
  },
  columns: [
    ...MACHINE_COLUMNS,
    {heading: 'Title', cell: plan => plan.title},
    {heading: 'Interval', cell: plan => intervalCell(plan)},
    {heading: 'Next due', cell: plan => plan.nextDueAt, time: true},
    {heading: 'Due at meter reading', cell: plan => plan.nextDueHours},
    {heading: 'Checklist', cell: plan => plan.checklist.join('\n')},
    {heading: 'Technician', cell: ({technician}) => technician?.email ?? technician?.name},
    {heading: 'Priority', cell: plan => capitalized(plan.priority)},
    {heading: 'Lead days', cell: plan => plan.leadDays},
    {heading: 'Status', cell: plan => (plan.active ? 'Active' : 'Paused')},
  ],
});
