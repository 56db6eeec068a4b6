import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Text} from 'react-native';
import {colors, type} from '@/theme/tokens';
import {barPicture, type Bar, type BarChartProps} from './chart/barPicture';

export type {Bar};

export function BarChart(chart: BarChartProps): ReactElement {
  const {label, height} = chart;
  const element = useRef<HTMLDivElement>(null);
  const [unreachable, setUnreachable] = useState(false);
  // Compared as text, so that a caller's fresh array of the same bars draws nothing anew.
  const picture = JSON.stringify(barPicture(chart));

  useEffect(() => {
    const drawn = import('./chart/drawBars').then(
      ({drawBars}) => element.current && drawBars(element.current, JSON.parse(picture)),
      () => setUnreachable(true),
    );
    return () => {
      void drawn.then(undo => undo?.());
    };
  }, [picture]);

  return unreachable ? (
    <Text style={[type.small, {color: colors.secondary}]}>{label}</Text>
  ) : (
    <div ref={element} role="img" aria-label={label} style={{...CLIPPED, height}} />
  );
}

const CLIPPED = {overflow: 'hidden', contain: 'inline-size'};
