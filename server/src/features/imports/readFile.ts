import {
  type Cell,
  type FileLayout,
  findHeadings,
  HEADINGS_WITHIN,
  IMPORT_LIMITS,
  type ImportChoices,
  noTable,
  quoted,
  tidyText,
  unusable,
  workbookDate,
} from '@mmt/domain';
import {unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

export interface FileCells extends Pick<FileLayout, 'sheets' | 'sheet' | 'encoding'> {
  cells: Cell[][];
}

const ZIP = '504b0304';
/** The container of an old .xls, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Those that spreadsheet programs save in. Among all there are, a short file is often mistaken. */
const ENCODINGS = 'utf-8 utf-16 cp1250 cp1251 cp1252 cp1253 cp1254 cp932 cp949 gb18030'.split(' ');

/** How PDF, HTML, XML and JSON start. */
const DOCUMENT = /^\s*(%PDF|<|[[{]\s*["{[])/;

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? '#NUM!' : workbookDate(value.getTime());
  }
  return typeof value === 'number' ? value : tidyText(String(value ?? ''));
}

/** By the sizes that it declares, to which unpacking keeps. */
function unpackedSize(bytes: Buffer): number {
  let size = 0;
  unzipSync(bytes, {
    filter({originalSize}) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** The reader takes a cell such as #DIV/0! for an empty one, and a new part would then cost 0. */
function withErrorsAsText(bytes: Buffer): Uint8Array {
  const files = unzipSync(bytes, {filter: ({name}) => /\.(xml|rels)$/.test(name)});
  for (const [name, {buffer, byteOffset, length}] of Object.entries(files)) {
    const xml = Buffer.from(buffer, byteOffset, length);
    if (xml.includes(' t="e"')) {
      const text = xml.toString('latin1').replace(/(<(?:\w+:)?c\b[^<>]*) t="e"/g, '$1 t="str"');
      files[name] = Buffer.from(text, 'latin1');
    }
  }
  return zipSync(files, {level: 0});
}

async function sheetsIn(bytes: Buffer): Promise<{sheet: string; data: unknown[][]}[]> {
  const most = IMPORT_LIMITS.unpackedMegabytes;
  try {
    if (unpackedSize(bytes) <= most * 2 ** 20) {
      return await readWorkbook(withErrorsAsText(bytes));
    }
  } catch {
    throw unusable(
      'file',
      'This file is damaged, or is not an .xlsx workbook. Open it in a spreadsheet program, and save it as .xlsx or CSV.',
    );
  }
  throw unusable(
    'file',
    `A workbook can unpack to at most ${most} MB. Save only the sheet that you need, or split it.`,
    413,
  );
}

async function workbookCells(bytes: Buffer, choices: ImportChoices): Promise<FileCells> {
  const sheets = (await sheetsIn(bytes)).map(({sheet, data}) => {
    const top = data.slice(0, HEADINGS_WITHIN).map(row => row.map(toCell));
    return {sheet, data, fit: data.length > 0 ? findHeadings(choices, top).known : -1};
  });
  const found = choices.sheet
    ? sheets.find(({sheet}) => sheet === choices.sheet)
    : sheets.toSorted((a, b) => b.fit - a.fit)[0];
  if (!found) {
    throw unusable('sheet', `The workbook has no sheet named ${quoted(choices.sheet ?? '')}.`);
  }
  return {
    sheets: sheets.map(({sheet}) => sheet),
    sheet: found.sheet,
    encoding: null,
    cells: found.data.map(row => row.map(toCell)),
  };
}

function textCells(bytes: Buffer, choices: ImportChoices): FileCells {
  const detected = chardet.detect(bytes, {maxBytes: bytes.length, includeEncodings: ENCODINGS});
  const encoding = choices.encoding || detected.encoding?.toLowerCase();
  if (encoding && !iconv.encodingExists(encoding)) {
    throw unusable('encoding', `Text in ${quoted(encoding)} cannot be read. Save it as CSV UTF-8.`);
  }
  const text = encoding && iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (!text || DOCUMENT.test(text)) {
    throw noTable(choices.kind);
  }
  // The parser takes its separator from the headings, which no title or decimal comma misleads.
  const lines = text.split('\n', HEADINGS_WITHIN).map(line => line.slice(0, 10_000));
  const {place} = findHeadings(
    choices,
    lines.map(line => line.split(/"? *[,;\t|] *"?|"/)),
  );
  const {delimiter} = Papa.parse(lines[place] ?? '').meta;

  const {data, errors} = Papa.parse<string[]>(text, {delimiter});
  if (errors[0]) {
    throw unusable(
      'file',
      `In row ${(errors[0].row ?? 0) + 1}, a cell starts with a quotation mark and does not end with one, so the rows after it cannot be told apart. Mend it, or save the file as .xlsx.`,
    );
  }
  return {sheets: [], sheet: null, encoding, cells: data.map(row => row.map(toCell))};
}

/** The cells of a workbook's sheet or of a text file, whatever the file is called. */
export async function cellsIn(bytes: Buffer, choices: ImportChoices): Promise<FileCells> {
  if (bytes.length === 0) {
    throw unusable('file', 'This file is empty. Export or save it again.');
  }
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) {
    throw unusable(
      'file',
      bytes.includes(Buffer.from('EncryptedPackage', 'utf16le'))
        ? 'This workbook is encrypted with a password. Open it, and save a copy without one.'
        : 'This is an old .xls workbook. Open it, and save it as .xlsx or CSV, with no password.',
    );
  }
  return signature === ZIP ? workbookCells(bytes, choices) : textCells(bytes, choices);
}
