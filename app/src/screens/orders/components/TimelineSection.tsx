import {mayComment} from '@mmt/domain';
import {memo, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {IconTile} from '@/components/ui/AppIcon';
import {CircleDot, MessageSquare, Pencil} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {AppText, Caption} from '@/components/ui/AppText';
import {type ShownOrder, useHeldOrder} from '@/data/orderHooks';
import {useMe, useMoney} from '@/data/sessionHooks';
import {STATUS_TONES} from '@/theme/statusTones';
import {colors, radii, space} from '@/theme/tokens';
import {type TimelineEntry, timelineOf} from '@/screens/orders/timeline';
import {useOrderNames} from '@/screens/orders/useOrderNames';
import {CommentBox} from './CommentBox';

const FIRST_SHOWN = 25;

const TimelineRow = memo(({last, ...entry}: TimelineEntry & {last: boolean}): ReactElement => {
  const {status, quote} = entry;
  const shape = status ? CircleDot : quote ? MessageSquare : Pencil;
  return (
    <Row gap="md" style={styles.entry}>
      <View style={styles.rail}>
        <IconTile
          shape={shape}
          tone={status ? STATUS_TONES[status] : quote ? 'blue' : 'grey'}
          size={32}
        />
        {!last && <View style={styles.thread} />}
      </View>
      <Column gap="xs" fill style={!last && styles.words}>
        <AppText kind="small">{entry.sentence}</AppText>
        {quote ? (
          <AppText selectable style={styles.quote}>
            {quote}
          </AppText>
        ) : null}
        <Caption>{entry.when}</Caption>
      </Column>
    </Row>
  );
});

export function TimelineSection({order: given}: {order: ShownOrder}): ReactElement {
  const order = useHeldOrder(given.id) ?? given;
  const [all, setAll] = useState(false);
  const entries = timelineOf(order, {nameOf: useOrderNames(order), money: useMoney()});
  const shown = all ? entries : entries.slice(0, FIRST_SHOWN);
  return (
    <Section ruled title="Timeline">
      {mayComment(order, useMe()) && <CommentBox orderId={order.id} />}
      <View testID="timeline">
        {shown.map((entry, index) => (
          <TimelineRow key={entry.step} {...entry} last={index === shown.length - 1} />
        ))}
      </View>
      {shown.length < entries.length && (
        <Button
          look="link"
          label={`Show ${entries.length - shown.length} earlier`}
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: {alignItems: 'stretch'},
  rail: {alignItems: 'center'},
  thread: {flex: 1, width: 2, backgroundColor: colors.hairline},
  words: {paddingBottom: space.lg},
  quote: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    backgroundColor: colors.white,
  },
});
