import {colors, fonts} from '@/theme/tokens';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  /** What `value` is made of, one amount for each of the chart's `partColors`. */
  parts?: number[];
}

export interface BarChartProps {
  bars: Bar[];
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  partColors?: string[];
}

/** Everything that drawing needs, as plain data that can cross into a WebView. */
export interface BarPicture {
  bars: Bar[];
  look: {fills: string[]; text: string; axis: string; font: string};
}

export const barPicture = ({bars, partColors = [colors.primary]}: BarChartProps): BarPicture => ({
  bars,
  look: {fills: partColors, text: colors.ink, axis: colors.hairline, font: fonts.bold},
});
