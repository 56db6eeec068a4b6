import type {Asset} from '../assets/schemas';
import type {Part} from '../parts/schemas';
import {type NamesMachine, searcher, searchKey} from './search';
import {searchWords} from './words';

/** Scores the search keys that match a search. The first line of a record's text is its name. */
function scorer(search: string): (key: string) => number {
  const words = searchWords(search);
  const wholeLine = `| ${words.join(' ')} |`;
  const opening = `| ${words[0]}`;
  const starts = words.map(word => ` ${word}`);
  const wholes = starts.map(start => `${start} `);
  const neighbours = words.slice(1).map((word, place) => `${wholes[place]}${word}`);
  const phrases = [...wholes, ...neighbours, ...neighbours.map(pair => `${pair} `)];
  return key => {
    const nameEnd = key.indexOf('|', 1);
    let score = (key.includes(wholeLine) ? 4 * words.length : 0) + Number(key.startsWith(opening));
    for (const phrase of phrases) {
      score += key.includes(phrase) ? 3 : 0;
    }
    for (const start of starts) {
      score += Number(key.lastIndexOf(start, nameEnd) >= 0);
    }
    return score;
  };
}

/** Searches one kind of record in memory. Each record is read once, for as long as it is kept. */
export interface RecordSearch<T> {
  keyOf(record: T): string;
  namesAmong(records: readonly T[]): NamesMachine;
  /** The matches, best first and otherwise in the order given. Apply any other filter afterwards. */
  find<R extends T>(records: readonly R[], search: string): R[];
}

/** With `exactNames`, "Press 2" leaves out Press 20. Without, it only puts Press 2 first. */
export function recordSearch<T extends object>(
  textOf: (record: T) => string,
  {exactNames = true} = {},
): RecordSearch<T> {
  const keys = new WeakMap<T, string>();

  function keyOf(record: T): string {
    let key = keys.get(record);
    if (key === undefined) {
      key = searchKey(textOf(record));
      keys.set(record, key);
    }
    return key;
  }

  const keyLists = new WeakMap<readonly T[], string[]>();

  /** Each key that is typed searches the same list again. */
  function keysOf(records: readonly T[]): string[] {
    const list = keyLists.get(records) ?? records.map(keyOf);
    keyLists.set(records, list);
    return list;
  }

  const namesAmong: RecordSearch<T>['namesAmong'] = records => start => {
    const wanted = ` ${start}`;
    return keysOf(records).some(key => key.includes(wanted));
  };

  function find<R extends T>(records: readonly R[], search: string): R[] {
    if (search.trim() === '') {
      return [...records];
    }
    const matches = searcher(search, exactNames ? namesAmong(records) : undefined);
    const scoreOf = scorer(search);
    const byScore: R[][] = [];
    keysOf(records).forEach((key, place) => {
      if (matches(key)) {
        (byScore[scoreOf(key)] ??= []).push(records[place] as R);
      }
    });
    return byScore.reduceRight((better, equal) => better.concat(equal), []);
  }

  return {keyOf, namesAmong, find};
}

export const assetSearchText = (
  asset: Pick<Asset, 'name' | 'tag' | 'location' | 'model' | 'serial'>,
): string => [asset.name, asset.tag, asset.location, asset.model, asset.serial].join('\n');

export const assetSearch = recordSearch(assetSearchText);

export const partSearchText = (part: Pick<Part, 'name' | 'partNumber'>): string =>
  [part.name, part.partNumber].join('\n');

/** "Bolt M8" is also a way to ask for "Bolt, hex, M8". */
export const partSearch = recordSearch(partSearchText, {exactNames: false});
