import {isActive, isOverdue} from '@mmt/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useNameOf} from '@/data/directoryHooks';
import {ageText, whenText} from '@/format/dates';
import {orderName} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {colors} from '@/theme/tokens';
import type {TableColumn} from '@/components/ui/DataTable';
import {AppText} from '@/components/ui/AppText';
import {PendingBadge, AssigneesBadge, PriorityBadge, OrderStatusBadge} from './Badges';
import {useStandingLine} from './standing';

/** Under this width the asset and the age move under the title and the number. */
const ALL_COLUMNS_FROM = 1280;

function Aside({alarm, children}: {alarm?: string | false; children: string}): ReactElement {
  return (
    <AppText kind="meta" quiet numberOfLines={1}>
      {alarm && <AppText kind="pill" color={colors.error}>{`${alarm} · `}</AppText>}
      {children}
    </AppText>
  );
}

const downMark = (order: ShownOrder): string | false =>
  order.machineDown && isActive(order.status) && 'Machine down';

/** An order as a row of the table that a wide screen shows in place of cards. */
export function useOrderColumns(now: string): TableColumn<ShownOrder>[] {
  const nameOf = useNameOf();
  const standingLine = useStandingLine();
  const roomy = useWindowDimensions().width >= ALL_COLUMNS_FROM;
  const columns: (TableColumn<ShownOrder> | false)[] = [
    {
      title: 'Number',
      flex: 1.7,
      cell: order => (
        <>
          <AppText kind="strong">{orderName(order)}</AppText>
          {!roomy && <Aside>{ageText(order.createdAt, now)}</Aside>}
        </>
      ),
    },
    {
      title: 'Request',
      flex: 6,
      cell: order => (
        <>
          <AppText numberOfLines={1}>
            {order.source === 'preventive' && <AppText quiet>Preventive · </AppText>}
            {order.title}
          </AppText>
          {!roomy && <Aside alarm={downMark(order)}>{order.asset.name}</Aside>}
          <Aside alarm={!roomy && isOverdue(order, now) && 'Overdue'}>
            {standingLine(order, now)}
          </Aside>
          {order.pending && <PendingBadge />}
        </>
      ),
    },
    roomy && {
      title: 'Asset',
      flex: 3.4,
      cell: order => (
        <>
          <AppText kind="small" numberOfLines={1}>
            {order.asset.name}
          </AppText>
          <Aside alarm={downMark(order)}>{order.asset.tag}</Aside>
        </>
      ),
    },
    {title: 'Priority', flex: 2, cell: order => <PriorityBadge priority={order.priority} />},
    {title: 'Status', flex: 2.5, cell: order => <OrderStatusBadge status={order.status} />},
    {
      title: 'Assignee',
      flex: 3.5,
      cell: order => <AssigneesBadge names={order.assigneeIds.map(nameOf)} />,
    },
    roomy && {
      title: 'Due',
      flex: 2.6,
      cell: order =>
        order.dueAt && (
          <AppText kind="small" color={isOverdue(order, now) ? colors.error : colors.ink}>
            {isOverdue(order, now) && 'Overdue\n'}
            {whenText(order.dueAt, now)}
          </AppText>
        ),
    },
    roomy && {title: 'Age', flex: 1.1, cell: order => ageText(order.createdAt, now)},
  ];
  return columns.filter(column => column !== false);
}
