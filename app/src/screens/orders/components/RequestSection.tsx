import type {ReactElement} from 'react';
import {AssigneesBadge} from '@/components/plant/Badges';
import {AppText, Caption} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Flex';
import {Pill} from '@/components/ui/Pill';
import {Facts, Section} from '@/components/ui/Section';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {capitalized} from '@/format/words';
import {useOrderNames} from '@/screens/orders/useOrderNames';
import {OrderLink} from './OrderLink';

function Requester({order, account}: {order: ShownOrder; account: string}): ReactElement {
  const {guest} = useMe();
  return (
    <Row wrap gap="xs">
      <AssigneesBadge names={[order.reporterName ?? account]} />
      {order.fromGuest && !guest && <Pill label="Guest" tone="grey" />}
      {order.reporterName !== null && !order.fromGuest && <Caption>on {account}</Caption>}
    </Row>
  );
}

export function RequestSection({order}: {order: ShownOrder}): ReactElement {
  const nameOf = useOrderNames(order);
  const crew = [...new Set(order.assigneeIds.map(nameOf))].map(name => (
    <AssigneesBadge key={name} names={[capitalized(name)]} />
  ));
  const origin = order.imported ? 'Imported' : order.source === 'preventive' && 'A preventive plan';
  return (
    <Section ruled title="Details">
      {order.description ? <AppText selectable>{order.description}</AppText> : null}
      <Facts
        facts={[
          {
            label: 'Requested by',
            value: origin || <Requester order={order} account={nameOf(order.requesterId)} />,
          },
          {label: 'Assigned to', value: crew.length > 0 ? crew : 'No one'},
          {label: 'Raised', value: whenText(order.createdAt)},
          {label: 'Due', value: order.dueAt ? whenText(order.dueAt) : 'Not set'},
          {label: 'Category', value: capitalized(order.category)},
          {label: 'Reference', value: order.reference},
        ]}
      />
      {order.followsId && <OrderLink id={order.followsId} relation="Follows up" />}
    </Section>
  );
}
