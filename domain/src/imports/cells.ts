/** A workbook's dates arrive as text, such as "2027-03-01 08:00:00". An empty cell is "". */
export type Cell = string | number;

/** What people and programs write where there is no value. */
const PLACEHOLDER = /^(#?n\/a|n\.a\.|none|null|[-–—]+)$/i;

/** Apostrophes before a character that would start a formula. */
const ESCAPED = /^'+[-=+@－＝＋＠]/;

export const isPlaceholder = (cell: Cell): boolean => PLACEHOLDER.test(String(cell));

/** Without padding, and with one spelling of accents and line breaks. */
export const tidyText = (text: string): string =>
  text.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim().normalize('NFC');

/** Names, titles and part numbers match whatever their letter case and spacing. */
export const matchKey = (text: string): string => tidyText(text).toLowerCase().replace(/\s+/g, ' ');

/** A CSV export puts an apostrophe before what looks like a formula, and an import takes one off. */
export const unescapeCell = (text: string): string => (ESCAPED.test(text) ? text.slice(1) : text);

/** So a text that already starts that way is exported with one more. */
export const keepApostrophe = (text: string): string => (ESCAPED.test(text) ? `'${text}` : text);

/** For a message. */
export function quoted(cell: Cell): string {
  const letters = [...String(cell).slice(0, 200).replace(/\s+/g, ' ')];
  return `“${letters.slice(0, 60).join('')}${letters.length > 60 ? '…' : ''}”`;
}
