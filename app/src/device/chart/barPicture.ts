import {colors, fonts} from '@/theme/tokens';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
}

export interface BarChartProps {
  bars: Bar[];
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
}

/** Everything that drawing needs, as plain data that can cross into a WebView. */
export interface BarPicture {
  bars: Bar[];
  look: {bar: string; text: string; axis: string; font: string};
}

export const barPicture = (bars: Bar[]): BarPicture => ({
  bars,
  look: {bar: colors.primary, text: colors.ink, axis: colors.hairline, font: fonts.bold},
});
