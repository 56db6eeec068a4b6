import {isActive, isOverdue} from '@mmt/domain';
import {useWindowDimensions} from 'react-native';
import {useNameOf} from '../../data/directoryHooks';
import {ageText, whenText} from '../../format/dates';
import {orderName} from '../../format/words';
import type {ShownOrder} from '../../sync/replay';
import {colors} from '../../theme/tokens';
import type {TableColumn} from '../ui/DataTable';
import {Txt} from '../ui/Txt';
import {PendingMark, PeopleMark, PriorityMark, StatusMark} from './Marks';
import {standingLine} from './standing';

const columnsOf = (nameOf: (id: string) => string, now: string): TableColumn<ShownOrder>[] => [
  {title: 'Number', flex: 1.6, cell: order => <Txt kind="strong">{orderName(order)}</Txt>},
  {
    title: 'Request',
    flex: 6,
    cell: order => (
      <>
        <Txt numberOfLines={1}>{order.title}</Txt>
        <Txt kind="meta" quiet numberOfLines={1}>
          {standingLine(order, nameOf, now)}
        </Txt>
        {order.pending && <PendingMark />}
      </>
    ),
  },
  {
    title: 'Asset',
    flex: 3.4,
    cell: order => (
      <>
        <Txt kind="small" numberOfLines={1}>
          {order.asset.name}
        </Txt>
        <Txt kind="meta" quiet numberOfLines={1}>
          {order.asset.tag}
          {order.machineDown && isActive(order.status) && (
            <Txt kind="pill" color={colors.error}>
              {' · Machine down'}
            </Txt>
          )}
        </Txt>
      </>
    ),
  },
  {title: 'Priority', flex: 1.8, cell: order => <PriorityMark priority={order.priority} />},
  {title: 'Status', flex: 2.2, cell: order => <StatusMark status={order.status} />},
  {
    title: 'Assignee',
    flex: 3.5,
    cell: order => <PeopleMark names={order.assigneeIds.map(nameOf)} />,
  },
  {
    title: 'Due',
    flex: 2.6,
    cell: order =>
      order.dueAt && (
        <Txt kind="small" color={isOverdue(order, now) ? colors.error : colors.ink}>
          {isOverdue(order, now) && 'Overdue\n'}
          {whenText(order.dueAt, now)}
        </Txt>
      ),
  },
  {title: 'Age', flex: 1.1, cell: order => ageText(order.createdAt, now)},
];

/** Under this width there is no room for the last three. The line under the title covers for them. */
const ALL_COLUMNS_FROM = 1280;

/** An order as a row of the table that a wide screen shows in place of cards. */
export function useOrderColumns(now: string): TableColumn<ShownOrder>[] {
  const columns = columnsOf(useNameOf(), now);
  return useWindowDimensions().width >= ALL_COLUMNS_FROM ? columns : columns.slice(0, -3);
}
