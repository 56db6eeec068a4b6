/** What the same keys type in each layout, row by row, without Shift and then with it. */
const US = [
  "`1234567890-=qwertyuiop[]\\asdfghjkl;'zxcvbnm,./",
  '~!@#$%^&*()_+QWERTYUIOP{}|ASDFGHJKL:"ZXCVBNM<>?',
].join('');
const GERMAN = [
  '^1234567890ß´qwertzuiopü+#asdfghjklöäyxcvbnm,.-',
  '°!"§$%&/()=?`QWERTZUIOPÜ*\'ASDFGHJKLÖÄYXCVBNM;:_',
].join('');
const FRENCH = [
  '²&é"\'(-è_çà)=azertyuiop^$*qsdfghjklmùwxcvbn,;:!',
  '³1234567890°+AZERTYUIOP¨£µQSDFGHJKLM%WXCVBN?./§',
].join('');
const RUSSIAN = [
  'ё1234567890-=йцукенгшщзхъ\\фывапролджэячсмитьбю.',
  'Ё!"№;%:?*()_+ЙЦУКЕНГШЩЗХЪ/ФЫВАПРОЛДЖЭЯЧСМИТЬБЮ,',
].join('');

const named = (prefix: string, keys: string): string[] => [...keys].map(key => prefix + key);

/** The same keys by their `KeyboardEvent.code`. */
// prettier-ignore
const KEY_CODES = [
  'Backquote', ...named('Digit', '1234567890'), 'Minus', 'Equal',
  ...named('Key', 'QWERTYUIOP'), 'BracketLeft', 'BracketRight', 'Backslash',
  ...named('Key', 'ASDFGHJKL'), 'Semicolon', 'Quote',
  ...named('Key', 'ZXCVBNM'), 'Comma', 'Period', 'Slash',
];

/** What a handheld scanner, which presses the keys of a US keyboard, means by one of them. */
export function usCharacter(code: string, shift: boolean): string | undefined {
  const place = KEY_CODES.indexOf(code);
  return place < 0 ? undefined : US[place + (shift ? KEY_CODES.length : 0)];
}

const ORDINARY = /^[a-z\d]+([ ./_-][a-z\d]+)*$/i;

/**
 * What such a scanner meant, if a computer with another layout made this text of its keys. Text that
 * looks ordinary is left alone, or the label Y1 would pass for Z1.
 */
export const retypedOnUsKeyboard = (text: string): string[] =>
  (ORDINARY.test(text) ? [] : [GERMAN, FRENCH, RUSSIAN])
    .filter(layout => [...text].every(character => character <= ' ' || layout.includes(character)))
    .map(layout => [...text].map(typed => US[layout.indexOf(typed)] ?? typed).join(''));
