import type {OrderRow} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {machineLine} from '@/components/plant/orderWords';
import {Column} from '@/components/ui/Flex';
import {AppText, Caption} from '@/components/ui/AppText';
import {subjectOf} from '@/format/words';
import {colors, radii, space} from '@/theme/tokens';

interface DecidedOrdersProps {
  orders: readonly OrderRow[];
  most?: number;
  /** More under each order. */
  children?(order: OrderRow): ReactNode;
}

/** The orders that a sheet is about. */
export function DecidedOrders({orders, most = 3, children}: DecidedOrdersProps): ReactElement {
  return (
    <Column gap="sm" style={styles.box}>
      {orders.slice(0, most).map(order => (
        <Column key={order.id} gap="none">
          <AppText kind="strong">{subjectOf(order)}</AppText>
          <Caption>{machineLine(order)}</Caption>
          {children?.(order)}
        </Column>
      ))}
      {orders.length > most && (
        <Caption>And {(orders.length - most).toLocaleString()} more.</Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {padding: space.md, borderRadius: radii.zone, backgroundColor: colors.field},
});
