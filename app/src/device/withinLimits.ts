import type {KeyValueStorage, StoredTexts} from './keyValueStorage';

/** SQLite before 3.32, which older Android has, takes 999 values in one statement. */
const KEYS_A_CALL = 900;

/** Android cannot read a row of 2 MB, and a character can take three bytes. */
const PIECE_LENGTH = 500_000;

/** Starts the value of a key whose text lies in pieces, and is followed by their count. */
const IN_PIECES = '#';

const pieceKeys = (key: string, count: number): string[] =>
  Array.from({length: count}, (_, index) => `${IN_PIECES}${index} ${key}`);

/** Never cuts between the halves of an emoji, which could not be stored apart. */
function piecesOf(text: string): string[] {
  const end = PIECE_LENGTH + (/[\uDC00-\uDFFF]/.test(text.charAt(PIECE_LENGTH)) ? 1 : 0);
  return text.length <= end ? [text] : [text.slice(0, end), ...piecesOf(text.slice(end))];
}

async function inBatches<Item, Result>(
  items: Item[],
  call: (batch: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += KEYS_A_CALL) {
    results.push(await call(items.slice(start, start + KEYS_A_CALL)));
  }
  return results;
}

/** A storage for any number of keys and any length of JSON, on one with a phone's limits. */
export function withinLimits(disk: KeyValueStorage): KeyValueStorage {
  const read = async (keys: string[]): Promise<StoredTexts> =>
    Object.assign({}, ...(await inBatches(keys, batch => disk.getMany(batch))));
  const remove = async (keys: string[]): Promise<void> =>
    void (await inBatches(keys, batch => disk.removeMany(batch)));

  let pieces: Set<string> | undefined;
  async function dropPiecesOf(keys: string[], kept: string[] = []): Promise<void> {
    const known = (pieces ??= new Set(
      (await disk.getAllKeys()).filter(key => key.startsWith(IN_PIECES)),
    ));
    const spare = [...known].filter(
      piece => keys.includes(piece.replace(/^\S+ /, '')) && !kept.includes(piece),
    );
    await remove(spare);
    spare.forEach(piece => known.delete(piece));
    kept.forEach(piece => known.add(piece));
  }

  return {
    getAllKeys: async () => (await disk.getAllKeys()).filter(key => !key.startsWith(IN_PIECES)),

    async getMany(keys) {
      const texts = await read(keys);
      for (const [key, text] of Object.entries(texts)) {
        if (text?.startsWith(IN_PIECES)) {
          const names = pieceKeys(key, Number(text.slice(IN_PIECES.length)));
          const found = await read(names);
          texts[key] = names.map(name => found[name]).join('');
        }
      }
      return texts;
    },

    async setMany(texts) {
      const rows = Object.entries(texts).flatMap(([key, text]): [string, string][] => {
        const cut = piecesOf(text);
        return cut.length < 2
          ? [[key, text]]
          : [
              ...pieceKeys(key, cut.length).map((name, index): [string, string] => [
                name,
                cut[index] ?? '',
              ]),
              [key, `${IN_PIECES}${cut.length}`],
            ];
      });
      await inBatches(rows, batch => disk.setMany(Object.fromEntries(batch)));
      await dropPiecesOf(
        Object.keys(texts),
        rows.map(([key]) => key).filter(key => !(key in texts)),
      );
    },

    async removeMany(keys) {
      await remove(keys);
      await dropPiecesOf(keys);
    },
  };
}
