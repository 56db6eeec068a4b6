import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import type {Cell} from '@mmt/domain';
import writeExcelFile, {type Row} from 'write-excel-file/node';

export interface SheetColumn {
  heading: string;
  /** Its cells are what a `WallClock` shows. */
  time?: boolean;
}

export interface WorkbookJob {
  /** Each of its lines is a page of rows, as JSON. */
  input: string;
  output: string;
  sheet: string;
  columns: SheetColumn[];
}

const WIDEST = 50;

/** A workbook's dates have no offset, so a time that needs one stays text. */
const asDate = (shown: string): Date | string =>
  /[-+]\d\d:\d\d$/.test(shown) ? shown : new Date(`${shown.replace(' ', 'T')}Z`);

export async function writeWorkbook({input, output, sheet, columns}: WorkbookJob): Promise<void> {
  const rows: Row[] = [columns.map(({heading}) => ({value: heading, fontWeight: 'bold'}))];
  const widths = columns.map(({heading}) => heading.length);
  for await (const line of createInterface(createReadStream(input))) {
    for (const cells of JSON.parse(line) as (Cell | null)[][]) {
      cells.forEach(
        (cell, place) => (widths[place] = Math.max(widths[place] ?? 0, String(cell).length)),
      );
      rows.push(
        cells.map((cell, place) => (cell && columns[place]?.time ? asDate(`${cell}`) : cell)),
      );
    }
  }
  await writeExcelFile(rows, {
    sheet,
    dateFormat: 'yyyy-mm-dd hh:mm:ss',
    stickyRowsCount: 1,
    columns: widths.map(width => ({width: Math.min(width + 2, WIDEST)})),
  }).toFile(output);
}
