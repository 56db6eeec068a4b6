import {type ReactElement, useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../theme/tokens';
import {Row} from './Flex';
import {GlassPanel} from './Glass';
import {useNativeDriver} from './motion';

/** Card-shaped stand-ins for content on its way, with one shimmer between them. */
export function Placeholders({count = 3}: {count?: number}): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fades = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {toValue, duration: 700, useNativeDriver}),
    );
    const shimmer = Animated.loop(Animated.sequence(fades));
    shimmer.start();
    return () => shimmer.stop();
  }, [opacity]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.list, {opacity}]}>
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.md},
  bar: {height: 16, borderRadius: radii.round, backgroundColor: colors.placeholder},
  short: {width: '22%'},
  long: {width: '60%'},
});
