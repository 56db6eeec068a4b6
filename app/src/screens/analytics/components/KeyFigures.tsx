import {type Analytics, durationText} from '@mmt/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row, useWide} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {AppText} from '@/components/ui/AppText';
import {useMoney} from '@/data/sessionHooks';
import {figureText} from '@/format/numbers';
import {colors, textWidth} from '@/theme/tokens';

const NONE = '—';

export function KeyFigures({figures}: {figures: Analytics}): ReactElement {
  const money = useMoney();
  const wide = useWide();
  const {meanResolutionMinutes: mean, compliance, preventiveDue, preventiveOnTime} = figures;
  const tiles = [
    ['orders', 'Work orders', figureText(figures.orderCount), 'Raised in this range'],
    ['cost', 'Total cost', money(figures.totalCost), 'Labour and parts'],
    [
      'mean',
      'Mean resolution time',
      mean === null ? NONE : durationText(mean),
      'Raised to resolved',
    ],
    [
      'compliance',
      'Preventive compliance',
      compliance === null ? NONE : `${figureText(compliance)}%`,
      compliance === null ? 'None were due' : `${preventiveOnTime} of ${preventiveDue} on time`,
    ],
  ];
  return (
    <Row wrap gap="md" style={styles.grid}>
      {tiles.map(([id, label, value, note]) => (
        <GlassPanel
          key={id}
          testID={`figure-${id}`}
          gap="xs"
          style={wide ? styles.quarter : styles.half}
        >
          <AppText kind="meta" color={colors.label}>
            {label}
          </AppText>
          <AppText kind={wide ? 'title' : 'bar'} selectable>
            {value}
          </AppText>
          <AppText kind="meta" quiet>
            {note}
          </AppText>
        </GlassPanel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  half: {flexGrow: 1, flexBasis: '45%', minWidth: textWidth(140)},
  quarter: {flexGrow: 1, flexBasis: '20%', minWidth: 200},
});
