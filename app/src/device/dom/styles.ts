import type {CSSProperties} from 'react';
import {StyleSheet, type StyleProp, unstable_createElement} from 'react-native-web';

/** By then the first screen is drawn, and no tap has to wait for a style. */
const allCreatedAt = performance.now() + 2500;

const keys = new WeakMap<object, string>();
let styleCount = 0;

/** Like `StyleSheet.create`, but a start turns into CSS only the styles that it uses. */
export function createStyles<Styles extends Record<string, object>>(styles: Styles): Styles {
  const sheet = {} as Styles;
  for (const [name, style] of Object.entries(styles)) {
    let created: object | undefined;
    const get = (): object => (created ??= StyleSheet.create({style}).style);
    Object.defineProperty(sheet, name, {enumerable: true, get});
    keys.set(style, `${styleCount++},`);
  }
  setTimeout(() => Object.values(sheet), allCreatedAt - performance.now());
  return sheet;
}

function keyOf(style: unknown): string {
  if (Array.isArray(style)) {
    return style.map(keyOf).join('');
  }
  return style ? (keys.get(style) ?? JSON.stringify(style)) : '';
}

interface StyleAttributes {
  className: string;
  style?: CSSProperties;
}

/** Only styles that move, such as the width of a progress bar, ever make this many. */
const MOST_REMEMBERED = 2000;

const remembered = new Map<string, StyleAttributes>();

/** What react-native-web makes of a style, on top of a class of `page.css`. */
export function styleAttributes(base: string, style: StyleProp<object>): StyleAttributes {
  const key = base + keyOf(style);
  let attributes = remembered.get(key);
  if (!attributes) {
    const {props} = unstable_createElement('div', {style});
    attributes = {className: `${base} ${props.className ?? ''}`, style: props.style};
    if (remembered.size === MOST_REMEMBERED) {
      remembered.clear();
    }
    remembered.set(key, attributes);
  }
  return attributes;
}
