export type DecimalMark = '.' | ',';

export interface TypedNumber {
  value: number;
  /** "1.234" is a thousand to some and one to others: the locale decided, so show it back. */
  ambiguous: boolean;
}

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Reads a number as people type it. Anything that is not wholly a number gives null. */
export function readNumber(text: string, localMark: DecimalMark): TypedNumber | null {
  const clean = text.normalize('NFKC').trim().replace(/’/g, "'");
  const sign = /^[-−]/.test(clean) ? -1 : 1;
  const body = clean.replace(/^[-−+]/, '');
  if (!/\d/.test(body)) {
    return null;
  }
  const mark = EITHER_WAY.exec(body)?.[1];
  const plain = mark && mark !== localMark ? null : PLAIN.exec(body);
  const grouped = GROUPED.exec(body);
  if (!plain && !grouped) {
    return null;
  }
  const [whole, fraction] = plain ? [plain[1], plain[2]] : [grouped?.[1], grouped?.[3]];
  const value = Number(`0${whole?.replace(/\D/g, '')}.${fraction ?? ''}0`);
  return {value: sign * value || 0, ambiguous: mark !== undefined};
}

/** Writes a number into a field, so that `readNumber` gives it back unchanged. */
export const writeNumber = (value: number, localMark: DecimalMark): string =>
  String(value).replace('.', localMark);
