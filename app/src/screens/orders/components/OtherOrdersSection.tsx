import {ACTIVE_STATUSES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {OrderStatusBadge} from '@/components/plant/Badges';
import {Button} from '@/components/ui/Buttons';
import {Column} from '@/components/ui/Flex';
import {OptionRow} from '@/components/ui/OptionRow';
import {Section} from '@/components/ui/Section';
import {type ShownOrder, useOrderList} from '@/data/orderHooks';
import {whenText} from '@/format/dates';
import {subjectOf} from '@/format/words';
import {useOpenOther} from './OrderLink';

const PAGE = 10;

/** The other active orders on this order's machine that this person may see. */
export function OtherOrdersSection({order}: {order: ShownOrder}): ReactElement | null {
  const open = useOpenOther();
  const {orders, loadMore} = useOrderList(
    {assetId: order.assetId, status: [...ACTIVE_STATUSES]},
    PAGE,
  );
  const others = orders.filter(({id}) => id !== order.id);
  return others.length === 0 ? null : (
    <Section ruled title="Also on this machine">
      {others.map(other => (
        <Column key={other.id} gap="xs">
          <OptionRow
            flush
            label={subjectOf(other)}
            detail={`Raised ${whenText(other.createdAt)}${other.machineDown ? ' · Machine down' : ''}`}
            trailing={<OrderStatusBadge status={other.status} />}
            onPress={() => open(other.id)}
          />
        </Column>
      ))}
      {loadMore && <Button look="link" label="Show more" onPress={loadMore} />}
    </Section>
  );
}
