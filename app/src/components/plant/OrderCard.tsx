import {isActive, isCall, isOverdue, keepsAssetDown, nameOnOrder, stands} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {rowLook} from '@/components/ui/DataTable';
import {Column, Row} from '@/components/ui/Flex';
import {glass} from '@/components/ui/Glass';
import {Touchable} from '@/components/ui/Touchable';
import {useNameOf} from '@/data/directoryHooks';
import type {ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {ageText, whenText} from '@/format/dates';
import {dotted, orderName} from '@/format/words';
import {colors, radii, space, textWidth} from '@/theme/tokens';
import {AssigneesBadge, DownMark, OrderStatusBadge, PendingBadge, PriorityBadge} from './Badges';
import {noteOn, OrderNote} from './OrderNote';
import {OrderThumb} from './OrderThumb';
import {machineLine, useReporterOf} from './orderWords';

interface SummaryProps {
  order: ShownOrder;
  now: string;
}

const Summary = memo(({order, now}: SummaryProps): ReactElement => {
  const me = useMe();
  const nameOf = useNameOf();
  const reporterOf = useReporterOf();
  const note = noteOn(order, me, now);
  const down = keepsAssetDown(order);
  const own = stands(order, me, 'requester') && !me.shared;
  const dueAt = isActive(order.status) && !isOverdue(order, now) && order.dueAt;
  const origin = dotted(!own && reporterOf(order), dueAt && `Due ${whenText(dueAt, now)}`);
  // A guest has no list of users.
  const crew = order.assigneeIds.flatMap(id =>
    me.guest ? (nameOnOrder(order, id) ?? []) : nameOf(id),
  );
  return (
    <>
      <Row top>
        <AppText kind="strong" numberOfLines={2} fill>
          <AppText kind="strong" color={colors.primary}>
            {orderName(order)}
          </AppText>{' '}
          {order.title}
        </AppText>
        <AppText kind="meta" quiet>
          {ageText(order.createdAt, now)}
        </AppText>
      </Row>
      <AppText kind="meta" numberOfLines={2}>
        {machineLine(order)}
      </AppText>
      <Row>
        <Column gap="none" fill style={styles.lines}>
          {(down || origin !== '') && (
            <AppText kind="meta" quiet numberOfLines={1}>
              {down && <DownMark followed={origin !== ''} />}
              {origin}
            </AppText>
          )}
          {(note || order.pending) && (
            <Row wrap style={styles.notes}>
              {note && <OrderNote note={note} lines={own ? 2 : 1} />}
              {order.pending && <PendingBadge />}
            </Row>
          )}
          <Row wrap gap="xs" style={styles.pills}>
            <OrderStatusBadge status={order.status} />
            <PriorityBadge priority={order.priority} />
            {crew.length > 0 && (
              <View style={styles.crew}>
                <AssigneesBadge plain names={crew} />
              </View>
            )}
          </Row>
        </Column>
        <OrderThumb order={order} />
      </Row>
    </>
  );
});

interface OrderCardProps extends SummaryProps {
  /** Without it, the order's own screen opens. */
  onOpen?(): void;
  selected?: boolean;
  /** Controls down its right edge. */
  aside?: ReactNode;
  /** A button under it. */
  footer?: ReactNode;
}

export function OrderCard({
  order,
  now,
  onOpen,
  selected,
  aside,
  footer,
}: OrderCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View
      style={[
        glass.surface,
        styles.card,
        isCall(order) && styles.call,
        selected && rowLook.selected,
      ]}
    >
      <View style={styles.across}>
        <Touchable
          testID="order-card"
          onPress={onOpen ?? (() => navigation.navigate('Order', {id: order.id}))}
          style={[styles.summary, Boolean(aside) && styles.beside]}
        >
          <Summary order={order} now={now} />
        </Touchable>
        {aside ? <View style={styles.aside}>{aside}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.button},
  call: {borderColor: colors.error},
  across: {flexDirection: 'row'},
  summary: {flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm},
  beside: {paddingRight: 0},
  lines: {gap: 2},
  pills: {marginTop: 2},
  notes: {rowGap: 0},
  crew: {flex: 1, minWidth: textWidth(40)},
  aside: {justifyContent: 'space-between'},
  footer: {paddingHorizontal: space.md, paddingBottom: space.md},
});
