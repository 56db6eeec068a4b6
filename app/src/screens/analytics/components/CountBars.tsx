import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '@/components/ui/Flex';
import {AppText} from '@/components/ui/AppText';
import {figureText} from '@/format/numbers';
import {colors, radii} from '@/theme/tokens';

interface Count {
  name: string;
  mark: ReactElement;
  count: number;
}

/** Each count beside its share of the largest. */
export function CountBars({counts}: {counts: Count[]}): ReactElement {
  const most = Math.max(1, ...counts.map(({count}) => count));
  return (
    <Column gap="sm">
      {counts.map(({name, mark, count}) => (
        <Row key={name} gap="md" accessible testID={`count-${name}`}>
          <View style={styles.mark}>{mark}</View>
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${(100 * count) / most}%`}]} />
          </View>
          <AppText kind="strong" style={styles.count}>
            {figureText(count)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: {minWidth: 92},
  track: {flex: 1, borderRadius: radii.round, backgroundColor: colors.placeholder},
  bar: {height: 8, borderRadius: radii.round, backgroundColor: colors.primary},
  count: {minWidth: 48, textAlign: 'right'},
});
