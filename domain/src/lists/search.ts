import type {Asset} from '../assets/schemas';
import type {Part} from '../parts/schemas';

/** Scripts that put no spaces between words, so that any of their letters may begin one. */
const UNSPACED = /[\u0e00-\u0eff\u3041-\u30fa\u3400-\u9fff]/g;

/** The words of a text as search sees them: no letter case, accents or punctuation. */
export const searchWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(UNSPACED, ' $& ')
    .replace(/(\p{L}{3})(?=\d)/gu, '$1 ')
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** A word of this length may be a compound, such as "Hydraulikpumpe" or "overheating". */
const COMPOUND = /^\p{L}{10,30}$/u;
const SHORTEST_HEAD = 3;
const SHORTEST_TAIL = 4;

function tailsOf(word: string): string[] {
  const letters = COMPOUND.test(word) ? [...word] : [];
  return letters
    .slice(SHORTEST_HEAD, 1 - SHORTEST_TAIL)
    .map((_, place) => letters.slice(SHORTEST_HEAD + place).join(''));
}

/** All that a text is found by: its words, "P3-001" also as "p3001", and its compounds' ends. */
export function findableWords(text: string): string[] {
  const words = searchWords(text);
  const closedUp = searchWords(text.replace(/[-./'’]/g, ''));
  return [...new Set([...words, ...closedUp, ...words.flatMap(tailsOf)])];
}

/** No text has this word. */
const UNFINDABLE = '∅';

/** What a search asks for. Signs alone find nothing, but "#" is a number still being typed. */
export function searchTerms(search = ''): string[] {
  const words = [...new Set(searchWords(search))];
  return words.length === 0 && /[^\s#]/.test(search) ? [UNFINDABLE] : words;
}

/** A text made ready for many searches. */
export const searchKey = (text: string): string => ` ${findableWords(text).join(' ')}`;

/** Tests search keys: every term of the search must begin one of the text's findable words. */
export function searcher(search: string): (key: string) => boolean {
  const starts = searchTerms(search).map(word => ` ${word}`);
  return key => starts.every(start => key.includes(start));
}

export const matchesSearch = (text: string, search: string): boolean =>
  searcher(search)(searchKey(text));

export const assetSearchText = (
  asset: Pick<Asset, 'name' | 'tag' | 'location' | 'model' | 'serial'>,
): string => [asset.name, asset.tag, asset.location, asset.model, asset.serial].join(' ');

export const partSearchText = (part: Pick<Part, 'name' | 'partNumber'>): string =>
  [part.name, part.partNumber].join(' ');
