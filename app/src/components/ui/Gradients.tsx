import {memo, type ReactElement, type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, RadialGradient, Rect, Stop} from 'react-native-svg';
import {glows, type Ramp, ramps} from '../../theme/tokens';

function Wash({gradient}: {gradient(id: string): ReactNode}): ReactElement {
  // On the web all drawings share one document, and a hidden screen's gradient paints nothing.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.wash}>
      <Svg width="100%" height="100%">
        <Defs>{gradient(id)}</Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Paints its parent, top to bottom or corner to corner. */
export function RampFill({ramp, diagonal}: {ramp: Ramp; diagonal?: boolean}): ReactElement {
  return (
    <Wash
      gradient={id => (
        <LinearGradient id={id} x1={0} y1={0} x2={diagonal ? 1 : 0} y2={1}>
          {ramp.map(([offset, color]) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      )}
    />
  );
}

function Glow({color, x, y}: {color: string; x: string; y: string}): ReactElement {
  return (
    <Wash
      gradient={id => (
        <RadialGradient id={id} cx={x} cy={y} r="50%">
          <Stop offset={0} stopColor={color} stopOpacity={0.55} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      )}
    />
  );
}

export const Backdrop = memo((): ReactElement => (
  <>
    <RampFill ramp={ramps.page} />
    <Glow color={glows.blue} x="104%" y="40%" />
    <Glow color={glows.green} x="40%" y="110%" />
  </>
));

const styles = StyleSheet.create({
  wash: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
