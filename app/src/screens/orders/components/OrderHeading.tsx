import {isActive, isOverdue} from '@mmt/domain';
import type {ReactElement} from 'react';
import {PendingMark, PriorityMark, StatusMark} from '../../../components/plant/Marks';
import {Column, Row} from '../../../components/ui/Flex';
import {CalendarClock, Clock} from '../../../components/ui/glyphs';
import {Pill} from '../../../components/ui/Pill';
import {Txt} from '../../../components/ui/Txt';
import {useNow} from '../../../data/useNow';
import {orderName} from '../../../format/words';
import type {ShownOrder} from '../../../sync/replay';
import {ProgressTrack} from './ProgressTrack';

export function OrderHeading({order}: {order: ShownOrder}): ReactElement {
  const overdue = isOverdue(order, useNow());
  return (
    <Column gap="lg">
      <Column gap="sm" testID="order-heading">
        <Row wrap spread>
          <Txt kind="title">{orderName(order)}</Txt>
          {order.pending && <PendingMark />}
        </Row>
        <Txt kind="section" heading={2} selectable>
          {order.title}
        </Txt>
        <Row wrap>
          <StatusMark status={order.status} />
          <PriorityMark priority={order.priority} />
          {order.machineDown && isActive(order.status) && <Pill label="Machine down" tone="red" />}
          {overdue && <Pill label="Overdue" tone="red" glyph={Clock} />}
          {order.source === 'preventive' && (
            <Pill label="Preventive" tone="blue" glyph={CalendarClock} />
          )}
        </Row>
      </Column>
      {order.status !== 'cancelled' && <ProgressTrack status={order.status} />}
    </Column>
  );
}
