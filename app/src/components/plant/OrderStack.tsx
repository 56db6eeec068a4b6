import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useDeferredValue} from 'react';
import type {OrderList} from '@/data/orderHooks';
import {useNow} from '@/data/useNow';
import {LoadFailed} from '@/components/ui/EmptyView';
import {TableHead, TableRow} from '@/components/ui/DataTable';
import {Column, useWide} from '@/components/ui/Flex';
import {SkeletonCards} from '@/components/ui/SkeletonCards';
import {OrderCard} from './OrderCard';
import {useOrderColumns} from './orderColumns';

const FIRST_PAINTED = 2;

interface OrderStackProps {
  list: OrderList;
  most: number;
  empty?: ReactNode;
}

/** The first few orders of a list, inside a page that scrolls. */
export function OrderStack({list, most, empty}: OrderStackProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const columns = useOrderColumns(now);
  const wide = useWide();
  // A phone shows about two cards, so the rest are drawn after those have been painted.
  const drawn = useDeferredValue(list.orders.length > 0 && most, false) || FIRST_PAINTED;
  const orders = list.orders.slice(0, wide ? most : Math.min(most, drawn));
  if (orders.length === 0) {
    if (list.error) {
      return <LoadFailed message={list.error} onRetry={list.refresh} />;
    }
    return list.loading ? <SkeletonCards count={2} /> : <>{empty}</>;
  }
  if (!wide) {
    return (
      <Column>
        {orders.map(order => (
          <OrderCard key={order.id} order={order} now={now} />
        ))}
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <TableHead columns={columns} />
      {orders.map(order => (
        <TableRow
          key={order.id}
          testID="order-card"
          item={order}
          columns={columns}
          onPress={() => navigation.navigate('Order', {id: order.id})}
        />
      ))}
    </Column>
  );
}
