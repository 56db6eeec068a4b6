import {createWriteStream} from 'node:fs';
import {open} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {
  type Cell,
  FILE_FORMATS,
  type FileFormat,
  keepApostrophe,
  type Page,
  unmistakable,
} from '@mmt/domain';
import {stringify} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {type SheetPool, withJobFiles} from '@/features/imports/sheetPool';
import {startLongJob} from '@/longJob';
import type {SheetColumn} from './workbook';

export type SheetRow = (Cell | null | undefined)[];

interface Sheet {
  name: string;
  /** As YYYY-MM-DD, for the file's name. */
  day: string;
  columns: SheetColumn[];
  page(org: OrgContext, cursor?: string): Promise<Page<SheetRow>>;
}

export const formatQuery = z.object({
  format: z.enum(FILE_FORMATS, 'Use csv or xlsx.').default('csv'),
});

const CONTENT_TYPES: Record<FileFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const exported = (row: SheetRow): SheetRow =>
  row.map(cell => (typeof cell === 'string' ? keepApostrophe(cell) || null : cell));

/** A program that splits at semicolons or tabs could find a formula inside an unquoted text. */
const csvOf = (rows: SheetRow[], bom = false): string =>
  stringify(rows, {
    bom,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: {number: unmistakable},
  });

/** Answers with a file, whose rows are read a page at a time, each in a transaction of its own. */
export async function sendSheet(
  reply: FastifyReply,
  pool: SheetPool,
  format: FileFormat,
  {name, day, columns, page}: Sheet,
): Promise<FastifyReply> {
  // What goes wrong with the first page can still be answered as an error.
  const first = await reply.request.read(org => page(org));
  const {giveWay} = startLongJob();
  async function* chunks(
    head: string,
    write: (rows: SheetRow[]) => string,
  ): AsyncGenerator<string> {
    yield head + write(first.items.map(exported));
    for (let cursor = first.nextCursor; cursor;) {
      await giveWay();
      const next: Page<SheetRow> = await reply.request.read(org => page(org, cursor ?? undefined));
      yield write(next.items.map(exported));
      cursor = next.nextCursor;
    }
  }

  const body =
    format === 'csv'
      ? Readable.from(chunks(csvOf([columns.map(({heading}) => heading)], true), csvOf), {
          objectMode: false,
        })
      : await withJobFiles(async files => {
          await pipeline(
            chunks('', rows => `${JSON.stringify(rows)}\n`),
            createWriteStream(files.input),
          );
          await pool.writeWorkbook({...files, sheet: name, columns});
          return (await open(files.output)).createReadStream();
        });
  return reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${name}-${day}.${format}"`)
    .send(body);
}
