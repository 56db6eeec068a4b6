import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column} from '@/components/ui/Flex';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {figureText} from '@/format/numbers';
import {colors, radii, space} from '@/theme/tokens';

interface Count {
  name: string;
  mark: ReactElement;
  count: number;
  onPress(): void;
}

/** Each count beside its share of the largest. */
export function CountBars({counts}: {counts: Count[]}): ReactElement {
  const most = Math.max(1, ...counts.map(({count}) => count));
  return (
    <Column gap="none">
      {counts.map(({name, mark, count, onPress}) => (
        <Touchable key={name} style={styles.row} onPress={onPress} testID={`count-${name}`}>
          <View style={styles.mark}>{mark}</View>
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${(100 * count) / most}%`}]} />
          </View>
          <AppText kind="strong" style={styles.count}>
            {figureText(count)}
          </AppText>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  mark: {minWidth: 96},
  track: {flex: 1, borderRadius: radii.round, backgroundColor: colors.placeholder},
  bar: {height: 8, borderRadius: radii.round, backgroundColor: colors.primary},
  count: {minWidth: 48, textAlign: 'right'},
});
