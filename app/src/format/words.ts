import {type OrderRow, UNNUMBERED} from '@mmt/domain';

export const capitalized = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** Most counts need no separator, and so spare the first screen the locale's slow start. */
const countText = (count: number): string =>
  count < 1000 ? String(count) : count.toLocaleString();

export const counted = (count: number, noun: string): string =>
  `${countText(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "A", "A and B", "A, B and C". */
export const listed = (words: readonly string[]): string =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

/** "A · B", without the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const assetLine = (asset: OrderRow['asset']): string => dotted(asset.tag, asset.location);

/** The values of an enum as the choices of a picker or sheet. */
export const choicesOf = <T extends string>(
  values: readonly T[],
  name: (value: T) => string = capitalized,
): {value: T; label: string}[] => values.map(value => ({value, label: name(value)}));

export const orderName = ({number}: Pick<OrderRow, 'number'>): string =>
  number === UNNUMBERED ? 'New request' : `#${number}`;

export const subjectOf = (order: Pick<OrderRow, 'number' | 'title' | 'asset'>): string =>
  order.number === UNNUMBERED
    ? `${order.title} (${order.asset.name})`
    : `#${order.number} ${order.title}`;
