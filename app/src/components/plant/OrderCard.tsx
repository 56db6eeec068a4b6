import {isActive, isOverdue} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNameOf} from '@/data/directoryHooks';
import {ageText, whenText} from '@/format/dates';
import {orderName} from '@/format/words';
import type {ShownOrder} from '@/sync/replay';
import {colors} from '@/theme/tokens';
import {Column, Row} from '@/components/ui/Flex';
import {GlassTouchable} from '@/components/ui/Glass';
import {Clock} from '@/components/ui/icons';
import {IconLine, Pill} from '@/components/ui/Pill';
import {Facts} from '@/components/ui/Section';
import {AppText} from '@/components/ui/AppText';
import {PendingBadge, AssigneesBadge, PriorityBadge, OrderStatusBadge} from './Badges';
import {useStandingLine} from './standing';

export const OrderCard = memo(({order, now}: {order: ShownOrder; now: string}): ReactElement => {
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const standingLine = useStandingLine();
  return (
    <GlassTouchable
      testID="order-card"
      onPress={() => navigation.navigate('Order', {id: order.id})}
    >
      <Column gap="xs">
        <Row wrap spread>
          <AppText kind="lead">{orderName(order)}</AppText>
          <Row wrap gap="xs">
            {order.machineDown && isActive(order.status) && (
              <Pill label="Machine down" tone="red" />
            )}
            {order.source === 'preventive' && <Pill label="Preventive" tone="grey" />}
            <OrderStatusBadge status={order.status} />
          </Row>
        </Row>
        <AppText numberOfLines={2}>{order.title}</AppText>
        <AppText kind="meta" color={colors.label}>
          {order.asset.name} · {order.asset.tag}
        </AppText>
        {order.pending && <PendingBadge />}
        {order.dueAt && isOverdue(order, now) && (
          <IconLine icon={Clock} color={colors.error}>
            Overdue since {whenText(order.dueAt, now)}
          </IconLine>
        )}
      </Column>
      <View style={styles.divider} />
      <Facts
        columns={3}
        facts={[
          {snug: true, label: 'Priority', value: <PriorityBadge priority={order.priority} />},
          {snug: true, label: 'Age', value: ageText(order.createdAt, now)},
          {label: 'Assignee', value: <AssigneesBadge names={order.assigneeIds.map(nameOf)} />},
        ]}
      />
      <AppText kind="small" quiet numberOfLines={2}>
        {standingLine(order, now)}
      </AppText>
    </GlassTouchable>
  );
});

const styles = StyleSheet.create({divider: {height: 1, backgroundColor: colors.divider}});
