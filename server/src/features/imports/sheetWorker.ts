import {hash} from 'node:crypto';
import {appendFileSync, readFileSync} from 'node:fs';
import {
  DomainError,
  type FileLayout,
  type FileRow,
  type ImportChoices,
  readTable,
} from '@mmt/domain';
import {cellsIn} from './readFile';

export {writeWorkbook} from '@/features/exports/workbook';

export interface ReadJob {
  input: string;
  /** Gets the rows as JSON, one batch after another. */
  output: string;
  choices: ImportChoices;
  timeZone: string;
  now: string;
}

export interface ReadResult {
  layout: FileLayout;
  batchBytes: number[];
}

export interface Refused {
  refusal: Pick<DomainError, 'status' | 'code' | 'message' | 'fields'>;
}

const BATCH_ROWS = 100;

const createdAt = ({values}: FileRow<{createdAt?: string}>): string => values.createdAt ?? '';

export async function readRows({
  input,
  output,
  choices,
  ...when
}: ReadJob): Promise<ReadResult | Refused> {
  try {
    const {cells, ...source} = await cellsIn(readFileSync(input), choices);
    const digest = (text: string): string => hash('sha256', text).slice(0, 32);
    const {rows, ...table} = readTable(choices, cells, {...when, digest});
    // History goes oldest first, since lists count on an order's number following its date.
    rows.sort((a, b) => Number(createdAt(a) > createdAt(b)) - Number(createdAt(a) < createdAt(b)));
    const batchBytes: number[] = [];
    appendFileSync(output, '');
    for (let start = 0; start < rows.length; start += BATCH_ROWS) {
      const batch = Buffer.from(JSON.stringify(rows.slice(start, start + BATCH_ROWS)));
      appendFileSync(output, batch);
      batchBytes.push(batch.length);
    }
    return {layout: {...source, ...table}, batchBytes};
  } catch (error) {
    if (error instanceof DomainError) {
      return {refusal: {...error, message: error.message}};
    }
    throw error;
  }
}
