import {isFinal} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {NoRequests} from '@/components/plant/NoRequests';
import {OrderCard} from '@/components/plant/OrderCard';
import {useOrderColumns} from '@/components/plant/orderColumns';
import {Checkbox} from '@/components/ui/Checkbox';
import {PagedList} from '@/components/ui/PagedList';
import type {OrderList, ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {orderName} from '@/format/words';
import type {Selection} from '@/screens/orderList/useSelection';

const ONLY_THE_DEVICE = {
  title: 'No match on this device',
  message: 'Only the orders kept here were searched. Try again once you are online.',
};

interface OrderRowsProps {
  list: OrderList;
  selection: Selection;
  /** The order that is open beside the list, which leaves no room for a table. */
  openId?: string;
  menuOf(order: ShownOrder): ReactNode;
  onOpen(order: ShownOrder): void;
  onClearFilters?(): void;
}

export function OrderRows({
  list,
  selection,
  openId,
  menuOf,
  onOpen,
  onClearFilters,
}: OrderRowsProps): ReactElement {
  const decides = useMe().role === 'manager';
  const now = useNow();
  const columns = useOrderColumns(now);
  const {orders, local, ...progress} = list;
  const tickOf = (order: ShownOrder): ReactNode =>
    (!isFinal(order.status) || selection.has(order)) && (
      <Checkbox
        label={`Select ${orderName(order)}`}
        checked={selection.has(order)}
        onPress={() => selection.toggle(order)}
      />
    );
  const controls = decides && {leading: tickOf, trailing: menuOf, isSelected: selection.has};

  function card(order: ShownOrder): ReactElement {
    const tick = decides && tickOf(order);
    return (
      <OrderCard
        order={order}
        now={now}
        selected={order.id === openId || selection.has(order)}
        onOpen={() => onOpen(order)}
        aside={
          tick && (
            <>
              {tick}
              {menuOf(order)}
            </>
          )
        }
      />
    );
  }

  return (
    <PagedList
      {...progress}
      items={orders}
      card={card}
      table={openId ? undefined : {columns, onOpen, rowTestID: 'order-card', ...controls}}
      empty={<NoRequests />}
      noMatch={local ? ONLY_THE_DEVICE : undefined}
      onClearFilters={onClearFilters}
    />
  );
}
