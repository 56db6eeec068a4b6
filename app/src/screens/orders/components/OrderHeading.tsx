import {isActive, isOverdue} from '@mmt/domain';
import type {ReactElement} from 'react';
import {PendingBadge, PriorityBadge, OrderStatusBadge} from '@/components/plant/Badges';
import {Column, Row} from '@/components/ui/Flex';
import {CalendarClock, Clock, Phone} from '@/components/ui/icons';
import {Pill} from '@/components/ui/Pill';
import {AppText} from '@/components/ui/AppText';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {ageText} from '@/format/dates';
import {orderName} from '@/format/words';
import type {ShownOrder} from '@/data/orderHooks';
import {ProgressTrack} from './ProgressTrack';

export function OrderHeading({order}: {order: ShownOrder}): ReactElement {
  const now = useNow();
  const overdue = isOverdue(order, now);
  // A requester has the receipt for this.
  const calledAt = useMe().role !== 'requester' && order.calledAt;
  return (
    <Column gap="lg">
      <Column gap="sm" testID="order-heading">
        <Row wrap spread>
          <AppText kind="title">{orderName(order)}</AppText>
          {order.pending && <PendingBadge />}
        </Row>
        <AppText kind="section" heading={2} selectable>
          {order.title}
        </AppText>
        <Row wrap>
          <OrderStatusBadge status={order.status} />
          <PriorityBadge priority={order.priority} />
          {order.machineDown && isActive(order.status) && <Pill label="Machine down" tone="red" />}
          {calledAt && (
            <Pill label={`Not answered for ${ageText(calledAt, now)}`} tone="alarm" icon={Phone} />
          )}
          {order.duplicateOf && <Pill label="Duplicate" tone="blue" />}
          {overdue && <Pill label="Overdue" tone="red" icon={Clock} />}
          {order.source === 'preventive' && (
            <Pill label="Preventive" tone="blue" icon={CalendarClock} />
          )}
        </Row>
      </Column>
      {order.status !== 'cancelled' && <ProgressTrack status={order.status} />}
    </Column>
  );
}
