import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AnimatedView} from '@/device/AnimatedView';
import {colors, radii, space} from '@/theme/tokens';
import {Row} from './Flex';
import {GlassPanel} from './Glass';

/** Card-shaped stand-ins for content on its way, with one shimmer between them. */
export function SkeletonCards({count = 3}: {count?: number}): ReactElement {
  return (
    <AnimatedView role="progressbar" aria-label="Loading" style={styles.list} motion="shimmer">
      {Array.from({length: count}, (_, index) => (
        <GlassPanel key={index}>
          <Row spread>
            <View style={[styles.bar, styles.short]} />
            <View style={[styles.bar, styles.short]} />
          </Row>
          <View style={styles.bar} />
          <View style={[styles.bar, styles.long]} />
        </GlassPanel>
      ))}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.md},
  bar: {height: 16, borderRadius: radii.round, backgroundColor: colors.placeholder},
  short: {width: '22%'},
  long: {width: '60%'},
});
