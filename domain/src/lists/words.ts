/** Scripts that put no spaces between words, so that any of their letters may begin one. */
const UNSPACED = /[\u0e00-\u0eff\u3041-\u30fa\u3400-\u9fff]/g;

/** Accents, the vowel points of Hebrew and Arabic, and signs that take no room. */
const UNWRITTEN = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|\p{Cf}/gu;

/** Letters that Unicode does not take apart, as a keyboard without them types them. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', ς: 'σ', ı: 'i', ł: 'l', đ: 'd', ð: 'd', ø: 'o', æ: 'ae', œ: 'oe', þ: 'th', ħ: 'h', ŧ: 't',
  ŋ: 'n', ə: 'e',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const folded = (text: string): string =>
  /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(UNWRITTEN, '')
        .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
        .replace(UNSPACED, ' $& ');

/** The words of a text as search sees them: no letter case, accents or punctuation. */
export const searchWords = (text: string): string[] =>
  folded(text)
    .replace(/(\p{L}{3})(?=\d)/gu, '$1 ')
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** Two locations are the same when their keys are: the whole text, whatever its case and spacing. */
export const locationKey = (location: string): string =>
  location
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    // "Bay 1 2" is not "Bay 12".
    .replace(/(\d)\s+(?=\d)|[\s\p{Cf}]/gu, (_space, digit?: string) => (digit ? `${digit} ` : ''));
