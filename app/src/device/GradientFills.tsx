import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, RadialGradient, Rect, Stop} from 'react-native-svg';
import {GLOW_OPACITY} from '@/theme/tokens';
import type {GlowProps, RampProps} from './twinProps';

function Wash({children}: {children: ReactNode}): ReactElement {
  return (
    <View aria-hidden style={styles.wash}>
      <Svg width="100%" height="100%">
        <Defs>{children}</Defs>
        <Rect width="100%" height="100%" fill="url(#wash)" />
      </Svg>
    </View>
  );
}

/** Paints its parent, top to bottom or corner to corner. */
export function RampFill({ramp, diagonal}: RampProps): ReactElement {
  return (
    <Wash>
      <LinearGradient id="wash" x1={0} y1={0} x2={diagonal ? 1 : 0} y2={1}>
        {ramp.map(([offset, color]) => (
          <Stop key={offset} offset={offset} stopColor={color} />
        ))}
      </LinearGradient>
    </Wash>
  );
}

export function Glow({color, x, y}: GlowProps): ReactElement {
  return (
    <Wash>
      <RadialGradient id="wash" cx={x} cy={y} r="50%">
        <Stop offset={0} stopColor={color} stopOpacity={GLOW_OPACITY} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Wash>
  );
}

const styles = StyleSheet.create({
  wash: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
