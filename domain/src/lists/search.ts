import {searchWords} from './words';

/** A word of this length may be a compound, such as "Hydraulikpumpe" or "overheating". */
const COMPOUND = /^\p{L}{10,30}$/u;
const SHORTEST_HEAD = 3;
const SHORTEST_TAIL = 4;

function tailsOf(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(SHORTEST_HEAD, 1 - SHORTEST_TAIL)
    .map((_, place) => letters.slice(SHORTEST_HEAD + place).join(''));
}

/** What tells one of a series from the others: the 2 of "Press 2", the C of "Hall C". */
const MARK = /\d|^\p{L}$|^[ivx]+$/u;
const CLOSED_UP_NAME = /^(\p{L}{1,2})(\d.*)$/u;

/** A series and a mark, such as "Press 2", "CV-1" or "M7", made of the words at `places`. */
interface Name {
  series: string;
  mark: string;
  places: number[];
}

function namesIn(words: string[]): Name[] {
  const names: Name[] = [];
  words.forEach((word, place) => {
    const [, series, mark] = CLOSED_UP_NAME.exec(word) ?? [];
    if (series && mark) {
      names.push({series: `${series}·`, mark, places: [place]});
    }
    if (place > 0 && MARK.test(word)) {
      names.push({series: `${words[place - 1]}·`, mark: word, places: [place - 1, place]});
    }
  });
  return names;
}

/** A name as one word. Its end is marked, so that "Press 2" does not begin "Press 20". */
const wholeName = ({series, mark}: Name): string => `${series}${mark}·`;

const JOINER = /[-./'’]/g;

/**
 * A text made ready for many searches. First come the words of each of its lines, between bars. Then
 * come its names, "P3-001" as "p3001", and its compounds' ends.
 */
export function searchKey(text: string): string {
  let key = '|';
  const others: string[] = [];
  for (const line of text.split('\n')) {
    const words = searchWords(line);
    const closedUp = line.replace(JOINER, '');
    key += ` ${words.join(' ')} |`;
    others.push(
      ...namesIn(words).map(wholeName),
      ...(closedUp === line ? [] : searchWords(closedUp).filter(word => !words.includes(word))),
      ...words.filter(word => COMPOUND.test(word)).flatMap(tailsOf),
    );
  }
  return [key, ...others, ''].join(' ');
}

/** All that a text is found by. */
export const findableWords = (text: string): string[] => [
  ...new Set(searchKey(text).match(/[^ |]+/g)),
];

/** Whether this begins a findable word of one of the plant's machines. */
export type NamesMachine = (start: string) => boolean;

const MOST_NAMES = 6;
const namesAsked = (words: string[]): Name[] => namesIn(words).slice(0, MOST_NAMES);

/** All that `searchTerms` may ask its `namesMachine` about. */
export const possibleNames = (search: string): string[] =>
  namesAsked(searchWords(search)).flatMap(name => [wholeName(name), name.series]);

function termFor(name: Name, namesMachine: NamesMachine): string | undefined {
  if (namesMachine(wholeName(name))) {
    return wholeName(name);
  }
  // Among numbered presses, "Press 7" is one that is half typed or does not exist.
  return /^\d\d?$/.test(name.mark) && namesMachine(name.series)
    ? name.series + name.mark
    : undefined;
}

/** No text has this word. */
const UNFINDABLE = '∅';

/**
 * What a search asks for: each term must begin a findable word. "Press 2" or "Hall C" is one term
 * where it names a machine or its place. Signs alone find nothing, but "#" is still being typed.
 */
export function searchTerms(search = '', namesMachine: NamesMachine = () => false): string[] {
  const words = searchWords(search);
  if (words.length === 0) {
    return /[^\s#]/.test(search) ? [UNFINDABLE] : [];
  }
  const names = namesAsked(words).flatMap(name => {
    const term = termFor(name, namesMachine);
    return term ? [{term, places: name.places}] : [];
  });
  const loose = words.filter((_, place) => !names.some(({places}) => places.includes(place)));
  return [...new Set([...names.map(({term}) => term), ...loose])];
}

/** Tests search keys. */
export function searcher(search: string, namesMachine?: NamesMachine): (key: string) => boolean {
  const starts = searchTerms(search, namesMachine).map(term => ` ${term}`);
  return key => starts.every(start => key.includes(start));
}

export const matchesSearch = (text: string, search: string): boolean =>
  searcher(search)(searchKey(text));
