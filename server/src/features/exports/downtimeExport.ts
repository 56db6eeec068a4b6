import {dayField, RANGE_BACKWARDS, runsForward, stopQuery} from '@mmt/domain';
import * as z from 'zod';
import {readCursor} from '@/db/paging';
import {stopPlace} from '@/features/analytics/cursors';
import {listStops} from '@/features/analytics/stopList';
import {exporter, MACHINE_COLUMNS} from './exporter';

const ALL_TIME = {from: dayField.default('1970-01-01'), to: dayField.default('2199-12-31')};

export const downtimeExport = exporter({
  query: z.object({...stopQuery.shape, ...ALL_TIME}).refine(runsForward, RANGE_BACKWARDS),
  page: (org, {cursor, ...query}, {now}) =>
    listStops({...org, now}, {...query, after: cursor ? readCursor(cursor, stopPlace) : undefined}),
  columns: [
    ...MACHINE_COLUMNS,
    {heading: 'Stopped', cell: stop => stop.startedAt, time: true},
    {heading: 'Running again', cell: stop => stop.endedAt, time: true},
    {heading: 'Minutes down', cell: stop => stop.minutes},
    {heading: 'Minutes waiting', cell: stop => stop.waitingMinutes},
    {heading: 'Minutes repairing', cell: stop => stop.repairMinutes},
    {heading: 'Minutes on hold', cell: stop => stop.holdMinutes},
    {
      heading: 'Orders',
      cell: ({orders}) => orders.map(({number, title}) => `#${number} ${title}`).join('\n'),
    },
  ],
});
