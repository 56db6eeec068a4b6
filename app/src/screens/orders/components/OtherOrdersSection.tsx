import {ACTIVE_STATUSES, mayMarkDuplicate, UNNUMBERED} from '@mmt/domain';
import {memo, type ReactElement, useState} from 'react';
import {OrderStatusBadge} from '@/components/plant/Badges';
import {DuplicateSheet} from '@/components/plant/triage/DuplicateSheet';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {Copy} from '@/components/ui/icons';
import {OptionRow} from '@/components/ui/OptionRow';
import {Section} from '@/components/ui/Section';
import {type ShownOrder, useOrderList} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {orderName, subjectOf} from '@/format/words';
import {useOpenOther} from './OrderLink';

const PAGE = 10;

interface Joining {
  duplicate: ShownOrder;
  original: ShownOrder;
}

interface OtherOrderProps {
  order: ShownOrder;
  other: ShownOrder;
  onJoin(joining: Joining): void;
}

const OtherOrder = memo(({order, other, onJoin}: OtherOrderProps): ReactElement => {
  const me = useMe();
  const open = useOpenOther();
  // This order gives way to the other. If its work has begun, the other gives way to it.
  const yields = mayMarkDuplicate(order, me);
  const [duplicate, original] = yields ? [order, other] : [other, order];
  return (
    <Column gap="xs">
      <OptionRow
        flush
        label={subjectOf(other)}
        detail={`Raised ${whenText(other.createdAt)}${other.machineDown ? ' · Machine down' : ''}`}
        trailing={<OrderStatusBadge status={other.status} />}
        onPress={() => open(other.id)}
      />
      {mayMarkDuplicate(duplicate, me) && original.number !== UNNUMBERED && (
        <Row>
          <Button
            look="white"
            icon={Copy}
            label={
              yields
                ? `Mark as duplicate of ${orderName(other)}`
                : `Mark ${orderName(other)} as duplicate`
            }
            onPress={() => onJoin({duplicate, original})}
          />
        </Row>
      )}
    </Column>
  );
});

/** The other active orders on this order's machine that this person may see. */
export function OtherOrdersSection({order}: {order: ShownOrder}): ReactElement | null {
  const [joining, setJoining] = useState<Joining>();
  const {orders, loadMore} = useOrderList(
    {assetId: order.assetId, status: [...ACTIVE_STATUSES]},
    PAGE,
  );
  const others = orders.filter(({id}) => id !== order.id);

  return others.length === 0 ? null : (
    <Section ruled title="Also on this machine">
      {others.map(other => (
        <OtherOrder key={other.id} order={order} other={other} onJoin={setJoining} />
      ))}
      {loadMore && <Button look="link" label="Show more" onPress={loadMore} />}
      {joining && (
        <DuplicateSheet
          orders={[joining.duplicate]}
          original={joining.original}
          onClose={() => setJoining(undefined)}
        />
      )}
    </Section>
  );
}
