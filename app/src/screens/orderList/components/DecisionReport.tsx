import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {type DecisionResult, ordersName} from '@/components/plant/triage/decisions';
import {AppText, Caption} from '@/components/ui/AppText';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {useQueued} from '@/data/queueHooks';
import {subjectOf} from '@/format/words';
import {colors, space, tones} from '@/theme/tokens';

interface DecisionReportProps {
  /** The list's own line of counts, which the report shares so that no row moves. */
  counts: string;
  result: DecisionResult;
  onDismiss(): void;
}

/** What became of the last decision: on this device at once, and at the server as it answers. */
export function DecisionReport({counts, result, onDismiss}: DecisionReportProps): ReactElement {
  const entries = useQueued().filter(entry => !result.earlierEntryIds.includes(entry.id));
  const entryOf = (id: string, state: string): {reason?: string} | undefined =>
    entries.find(entry => entry.orderId === id && entry.state === state);
  const done = result.queued.filter(({id}) => !entryOf(id, 'refused'));
  const waiting = done.some(({id}) => entryOf(id, 'waiting'));
  const refused = [
    ...result.refused,
    ...result.queued
      .filter(order => !done.includes(order))
      .map(order => ({order, reason: entryOf(order.id, 'refused')?.reason})),
  ];
  return (
    <>
      <Caption numberOfLines={1} aria-live="polite">
        {done.length > 0 && (
          <AppText kind="pill" color={waiting ? colors.pending : tones.green.text}>
            {`${ordersName(done)} ${result.past} · `}
          </AppText>
        )}
        {counts}
      </Caption>
      {refused.length > 0 && (
        <Banner
          tone="red"
          title={`${refused.length} of ${refused.length + done.length} could not be ${result.past}`}
        >
          <ScrollView tabIndex={0} style={styles.reasons} contentContainerStyle={styles.spaced}>
            {refused.map(({order, reason}) => (
              <AppText key={order.id} kind="small">
                {subjectOf(order)}: {reason}
              </AppText>
            ))}
          </ScrollView>
          <Row>
            <Button look="white" label="Got it" onPress={onDismiss} />
          </Row>
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({reasons: {maxHeight: 140}, spaced: {gap: space.xs}});
