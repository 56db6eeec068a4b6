/** A sheet of 30 labels, 3 across and 10 down, centred on the page. Lengths are millimetres. */
export interface Paper {
  width: number;
  height: number;
  label: {width: number; height: number};
  /** Between two columns. Rows touch. */
  gap: number;
}

export const PAPERS = {
  A4: {width: 210, height: 297, label: {width: 64, height: 26.7}, gap: 2.5},
  Letter: {width: 215.9, height: 279.4, label: {width: 66.675, height: 25.4}, gap: 3.175},
} as const satisfies Record<string, Paper>;
export type PaperName = keyof typeof PAPERS;

/** Millimetres in CSS pixels. Print keeps its own sizes, whatever the screen's text size. */
export const mm = (length: number): number => (length * 96) / 25.4;

const COLUMNS = 3;
const ROWS = 10;
export const LABELS_A_SHEET = COLUMNS * ROWS;
export const MOST_LABELS = 20 * LABELS_A_SHEET;

/** Each label is placed from the page's corner, so no label's content can push another. */
export function labelCorner(paper: Paper, place: number): {left: number; top: number} {
  const {label, gap} = paper;
  const left = (paper.width - COLUMNS * label.width - (COLUMNS - 1) * gap) / 2;
  const top = (paper.height - ROWS * label.height) / 2;
  return {
    left: left + (place % COLUMNS) * (label.width + gap),
    top: top + Math.floor(place / COLUMNS) * label.height,
  };
}

export const inSheets = <T>(items: T[]): T[][] =>
  Array.from({length: Math.ceil(items.length / LABELS_A_SHEET)}, (_, sheet) =>
    items.slice(sheet * LABELS_A_SHEET, (sheet + 1) * LABELS_A_SHEET),
  );

/** A plant that pays in one of these most likely buys Letter paper. */
export const usualPaper = (currency: string): PaperName =>
  ['USD', 'CAD', 'MXN'].includes(currency) ? 'Letter' : 'A4';
