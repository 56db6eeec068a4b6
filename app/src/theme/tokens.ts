import {PixelRatio, Platform, type TextStyle} from 'react-native';

export const colors = {
  primary: '#0066B2',
  primaryBright: '#0092FF',
  tint: '#E6F4FF',
  tintBorder: '#99D3FF',
  paleBlue: '#EFF6FF',
  ink: '#181B1F',
  secondary: '#5B5F66',
  label: '#667085',
  hairline: '#DADFE6',
  white: '#FFFFFF',
  black: '#000000',
  page: '#F5F6F8',
  pageFoot: '#EDF4EC',
  field: '#F4F5F7',
  fieldBorder: '#858C97',
  glass: 'rgba(255,255,255,0.62)',
  glassStrong: 'rgba(255,255,255,0.72)',
  glassBorder: 'rgba(255,255,255,0.75)',
  onHero: 'rgba(0,40,80,0.28)',
  onHeroBorder: 'rgba(255,255,255,0.32)',
  scrim: 'rgba(0,0,0,0.4)',
  halo: 'rgba(0,146,255,0.12)',
  placeholder: '#E1E6EC',
  viewfinder: '#0C0E12',
  onViewfinder: '#D5D9E0',
  error: '#CF1322',
  pending: '#9A4F00',
  success: '#15803D',
  clear: 'transparent',
} as const;

export interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

/** Each pair of text and fill has a contrast of at least 4.5. */
export const tones = {
  grey: {text: '#475467', fill: '#F1F3F5', border: '#D9DEE4'},
  blue: {text: colors.primary, fill: colors.tint, border: colors.tintBorder},
  violet: {text: '#5B21B6', fill: '#EDE9FE', border: '#C4B5FD'},
  amber: {text: '#B45309', fill: '#FEF3C7', border: '#FCD34D'},
  green: {text: '#166534', fill: '#DCFCE7', border: '#86EFAC'},
  lime: {text: '#237804', fill: '#F6FFED', border: '#B7EB8F'},
  yellow: {text: '#7A6200', fill: '#FFFBE6', border: '#FFE58F'},
  red: {text: colors.error, fill: '#FFF2F0', border: '#FFCCC7'},
  alarm: {text: colors.white, fill: colors.error, border: colors.error},
} as const satisfies Record<string, ToneColors>;
export type Tone = keyof typeof tones;

export type Ramp = readonly (readonly [offset: number, color: string])[];

export const ramps = {
  page: [
    [0, '#E2E9F2'],
    [0.34, colors.page],
    [1, colors.pageFoot],
  ],
  hero: [
    [0, '#1F9DFF'],
    [0.32, colors.primary],
    [1, '#014A82'],
  ],
  button: [
    [0, colors.primaryBright],
    [1, colors.primary],
  ],
} as const satisfies Record<string, Ramp>;

export const glows = {blue: '#D2E0F0', green: '#E8F4E4'} as const;

export const GLOW_OPACITY = 0.55;

export const shadows = {
  glass: '0px 1px 2px rgba(16,24,40,0.05), 0px 6px 18px rgba(16,24,40,0.05)',
  raised: '0px 2px 6px rgba(16,24,40,0.08), 0px 10px 30px rgba(16,24,40,0.14)',
  upward: '0px -4px 20px rgba(16,24,40,0.08)',
  hero: '0px 12px 24px rgba(1,74,130,0.24)',
  focus: `0px 0px 0px 3px ${colors.tintBorder}`,
} as const;

const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {bold: family('Lato-Bold'), black: family('Lato-Black')} as const;

/** On the web sizes are in rem, so that they follow the browser's text size as a phone's do. */
export const fontSize = (points: number): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

/** A width that grows with the text size, so that what would be squeezed wraps instead. */
export const textWidth = (points: number): number =>
  Platform.OS === 'web' ? fontSize(points) : points * PixelRatio.getFontScale();

/** Text inside a fixed shape, which repeats what larger text nearby says. It does not grow. */
export const fixedType = {
  small: {fontSize: 12.5, lineHeight: 16},
  large: {fontSize: 16.5, lineHeight: 21},
} as const;

const face = (
  fontFamily: string,
  points: number,
  leading: number,
  letterSpacing = 0,
): TextStyle => ({
  fontFamily,
  fontSize: fontSize(points),
  lineHeight: fontSize(Math.round(points * leading)),
  letterSpacing,
});

export const type = {
  display: face(fonts.black, 32, 1.2, -0.5),
  title: face(fonts.black, 26, 1.2, -0.5),
  greeting: face(fonts.black, 22, 1.25, -0.3),
  bar: face(fonts.black, 20, 1.25, -0.3),
  section: face(fonts.black, 18, 1.3),
  lead: face(fonts.black, 16.5, 1.3),
  input: face(fonts.bold, 16, 1.35),
  body: face(fonts.bold, 15, 1.4),
  strong: face(fonts.black, 14, 1.35),
  small: face(fonts.bold, 13.5, 1.4),
  meta: face(fonts.bold, 12.5, 1.35),
  pill: face(fonts.black, 12.5, 1.3),
} as const;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radii = {
  field: 12,
  control: 13,
  zone: 14,
  button: 16,
  toast: 18,
  card: 20,
  viewfinder: 22,
  sheet: 24,
  bar: 28,
  round: 999,
} as const;

export const sizes = {
  /** The smallest thing that a gloved finger can hit. */
  touch: 48,
  mainButton: 56,
  wideFrom: 900,
  sidebar: 248,
  form: 640,
  page: 1160,
  dialog: 480,
  iconStroke: 1.75,
} as const;
