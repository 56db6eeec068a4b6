import {isActive, isOverdue} from '@mmt/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useNameOf} from '../../data/directoryHooks';
import {ageText, whenText} from '../../format/dates';
import {orderName} from '../../format/words';
import type {ShownOrder} from '../../sync/replay';
import {colors} from '../../theme/tokens';
import type {TableColumn} from '../ui/DataTable';
import {Txt} from '../ui/Txt';
import {PendingMark, PeopleMark, PriorityMark, StatusMark} from './Marks';
import {useStandingLine} from './standing';

/** Under this width the asset and the age move under the title and the number. */
const ALL_COLUMNS_FROM = 1280;

function Aside({alarm, children}: {alarm?: string | false; children: string}): ReactElement {
  return (
    <Txt kind="meta" quiet numberOfLines={1}>
      {alarm && <Txt kind="pill" color={colors.error}>{`${alarm} · `}</Txt>}
      {children}
    </Txt>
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
          <Txt kind="strong">{orderName(order)}</Txt>
          {!roomy && <Aside>{ageText(order.createdAt, now)}</Aside>}
        </>
      ),
    },
    {
      title: 'Request',
      flex: 6,
      cell: order => (
        <>
          <Txt numberOfLines={1}>
            {order.source === 'preventive' && <Txt quiet>Preventive · </Txt>}
            {order.title}
          </Txt>
          {!roomy && <Aside alarm={downMark(order)}>{order.asset.name}</Aside>}
          <Aside alarm={!roomy && isOverdue(order, now) && 'Overdue'}>
            {standingLine(order, now)}
          </Aside>
          {order.pending && <PendingMark />}
        </>
      ),
    },
    roomy && {
      title: 'Asset',
      flex: 3.4,
      cell: order => (
        <>
          <Txt kind="small" numberOfLines={1}>
            {order.asset.name}
          </Txt>
          <Aside alarm={downMark(order)}>{order.asset.tag}</Aside>
        </>
      ),
    },
    {title: 'Priority', flex: 2, cell: order => <PriorityMark priority={order.priority} />},
    {title: 'Status', flex: 2.5, cell: order => <StatusMark status={order.status} />},
    {
      title: 'Assignee',
      flex: 3.5,
      cell: order => <PeopleMark names={order.assigneeIds.map(nameOf)} />,
    },
    roomy && {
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
    roomy && {title: 'Age', flex: 1.1, cell: order => ageText(order.createdAt, now)},
  ];
  return columns.filter(column => column !== false);
}
