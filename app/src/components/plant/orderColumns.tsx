import {isActive, isOverdue, keepsAssetDown} from '@mmt/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {AppText, Caption} from '@/components/ui/AppText';
import type {TableColumn} from '@/components/ui/DataTable';
import {Column, Row} from '@/components/ui/Flex';
import {useNameOf} from '@/data/directoryHooks';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {ageText, whenText} from '@/format/dates';
import {assetLine, orderName} from '@/format/words';
import {colors} from '@/theme/tokens';
import {AssigneesBadge, DownMark, OrderStatusBadge, PendingBadge, PriorityBadge} from './Badges';
import {noteOn, OrderNote} from './OrderNote';
import {OrderThumb} from './OrderThumb';
import {machineLine, useReporterOf} from './orderWords';

/** Under this width the age, the asset and the priority move under their neighbours. */
const ALL_COLUMNS_FROM = 1280;

/** An order as a row of the table that a wide screen shows in place of cards. */
export function useOrderColumns(now: string): TableColumn<ShownOrder>[] {
  const me = useMe();
  const nameOf = useNameOf();
  const reporterOf = useReporterOf();
  const roomy = useWindowDimensions().width >= ALL_COLUMNS_FROM;

  function request(order: ShownOrder): ReactElement {
    const note = noteOn(order, me, now);
    return (
      <Row>
        <Column gap="none" fill>
          <AppText numberOfLines={1}>{order.title}</AppText>
          {!roomy && <Caption numberOfLines={1}>{machineLine(order)}</Caption>}
          <Caption numberOfLines={1}>
            {keepsAssetDown(order) && <DownMark followed />}
            {reporterOf(order)}
          </Caption>
          {note && <OrderNote note={note} />}
          {order.pending && <PendingBadge />}
        </Column>
        <OrderThumb order={order} />
      </Row>
    );
  }

  const columns: (TableColumn<ShownOrder> | false)[] = [
    {
      title: 'Number',
      flex: 1.8,
      cell: order => (
        <>
          <AppText kind="strong" color={colors.primary}>
            {orderName(order)}
          </AppText>
          {!roomy && <Caption numberOfLines={1}>{ageText(order.createdAt, now)}</Caption>}
        </>
      ),
    },
    {title: 'Request', flex: 7.6, cell: request},
    roomy && {
      title: 'Asset',
      flex: 3.8,
      cell: ({asset}) => (
        <>
          <AppText kind="small" numberOfLines={1}>
            {asset.name}
          </AppText>
          <Caption numberOfLines={1}>{assetLine(asset)}</Caption>
        </>
      ),
    },
    roomy && {
      title: 'Priority',
      flex: 1.9,
      cell: order => <PriorityBadge priority={order.priority} />,
    },
    {
      title: 'Status',
      flex: roomy ? 2.4 : 3,
      cell: order => (
        <Column gap="xs">
          <OrderStatusBadge status={order.status} />
          {!roomy && <PriorityBadge priority={order.priority} />}
        </Column>
      ),
    },
    {
      title: 'Assignee',
      flex: 3.8,
      cell: order => (
        <>
          {order.assigneeIds.length > 0 && <AssigneesBadge names={order.assigneeIds.map(nameOf)} />}
          {order.dueAt && isActive(order.status) && !isOverdue(order, now) && (
            <Caption numberOfLines={1}>Due {whenText(order.dueAt, now)}</Caption>
          )}
        </>
      ),
    },
    roomy && {title: 'Age', flex: 1.4, cell: order => ageText(order.createdAt, now)},
  ];
  return columns.filter(column => column !== false);
}
