import type {ReactElement} from 'react';
import {AssigneesBadge} from '@/components/plant/Badges';
import {Facts, Section} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {useNameOf} from '@/data/directoryHooks';
import {whenText} from '@/format/dates';
import {capitalized} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';

export function RequestSection({order}: {order: ShownOrder}): ReactElement {
  const nameOf = useNameOf();
  const crew = order.assigneeIds.map(id => <AssigneesBadge key={id} names={[nameOf(id)]} />);
  return (
    <Section ruled title="Details">
      {order.description ? <AppText selectable>{order.description}</AppText> : null}
      <Facts
        facts={[
          {label: 'Requested by', value: <AssigneesBadge names={[nameOf(order.requesterId)]} />},
          {label: 'Assigned to', value: crew.length > 0 ? crew : 'No one yet'},
          {label: 'Raised', value: whenText(order.createdAt)},
          {label: 'Due', value: order.dueAt ? whenText(order.dueAt) : 'Not set'},
          {label: 'Category', value: capitalized(order.category)},
        ]}
      />
    </Section>
  );
}
