import {isActive, isOverdue} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNameOf} from '../../data/directoryHooks';
import {ageText, whenText} from '../../format/dates';
import {orderName} from '../../format/words';
import type {ShownOrder} from '../../sync/replay';
import {colors} from '../../theme/tokens';
import {Column, Row} from '../ui/Flex';
import {GlassTap} from '../ui/Glass';
import {Clock} from '../ui/glyphs';
import {GlyphLine, Pill} from '../ui/Pill';
import {Facts} from '../ui/Section';
import {Txt} from '../ui/Txt';
import {PendingMark, PeopleMark, PriorityMark, StatusMark} from './Marks';
import {useStandingLine} from './standing';

export const OrderCard = memo(({order, now}: {order: ShownOrder; now: string}): ReactElement => {
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const standingLine = useStandingLine();
  return (
    <GlassTap testID="order-card" onPress={() => navigation.navigate('Order', {id: order.id})}>
      <Column gap="xs">
        <Row wrap spread>
          <Txt kind="lead">{orderName(order)}</Txt>
          <Row wrap gap="xs">
            {order.machineDown && isActive(order.status) && (
              <Pill label="Machine down" tone="red" />
            )}
            {order.source === 'preventive' && <Pill label="Preventive" tone="grey" />}
            <StatusMark status={order.status} />
          </Row>
        </Row>
        <Txt numberOfLines={2}>{order.title}</Txt>
        <Txt kind="meta" color={colors.label}>
          {order.asset.name} · {order.asset.tag}
        </Txt>
        {order.pending && <PendingMark />}
        {order.dueAt && isOverdue(order, now) && (
          <GlyphLine glyph={Clock} color={colors.error}>
            Overdue since {whenText(order.dueAt, now)}
          </GlyphLine>
        )}
      </Column>
      <View style={styles.divider} />
      <Facts
        columns={3}
        facts={[
          {snug: true, label: 'Priority', value: <PriorityMark priority={order.priority} />},
          {snug: true, label: 'Age', value: ageText(order.createdAt, now)},
          {label: 'Assignee', value: <PeopleMark names={order.assigneeIds.map(nameOf)} />},
        ]}
      />
      <Txt kind="small" quiet numberOfLines={2}>
        {standingLine(order, now)}
      </Txt>
    </GlassTap>
  );
});

const styles = StyleSheet.create({divider: {height: 1, backgroundColor: colors.divider}});
