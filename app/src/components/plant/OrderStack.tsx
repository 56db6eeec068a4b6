import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useDeferredValue} from 'react';
import {TableHead, TableRow} from '@/components/ui/DataTable';
import {LoadState} from '@/components/ui/EmptyView';
import {Column, useWide} from '@/components/ui/Flex';
import type {OrderList, ShownOrder} from '@/data/orderHooks';
import {useNow} from '@/data/useNow';
import {OrderCard} from './OrderCard';
import {useOrderColumns} from './orderColumns';

export const FIRST_PAINTED = 3;

export interface OrderStackProps {
  list: OrderList;
  most: number;
  empty?: ReactNode;
  /** An icon button at the end of each order. */
  menuOf?(order: ShownOrder): ReactNode;
  /** A button under each order. They then stay cards on a wide screen. */
  footerOf?(order: ShownOrder): ReactNode;
}

/** The first few orders of a list, inside a page that scrolls. */
export function OrderStack({list, most, empty, menuOf, footerOf}: OrderStackProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const table = {columns: useOrderColumns(now), trailing: menuOf};
  const wide = useWide() && !footerOf;
  // Cards below the fold are drawn after the first have been painted.
  const drawn = useDeferredValue(list.orders.length > 0 && most, false) || FIRST_PAINTED;
  const orders = list.orders.slice(0, wide ? most : Math.min(most, drawn));
  if (orders.length === 0) {
    return (
      <LoadState {...list} cards={2}>
        {empty}
      </LoadState>
    );
  }
  if (!wide) {
    return (
      <Column gap="sm">
        {orders.map(order => (
          <OrderCard
            key={order.id}
            order={order}
            now={now}
            aside={menuOf?.(order)}
            footer={footerOf?.(order)}
          />
        ))}
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <TableHead {...table} />
      {orders.map(order => (
        <TableRow
          {...table}
          key={order.id}
          testID="order-card"
          item={order}
          onPress={() => navigation.navigate('Order', {id: order.id})}
        />
      ))}
    </Column>
  );
}
