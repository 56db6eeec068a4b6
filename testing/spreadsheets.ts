import type {ImportChoices, ImportKind, ImportRecord} from '@mmt/domain';
import {stringify} from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import {type Answer, type ApiCaller, multipartBody} from './caller';

export type Rows = (string | number | boolean | Date | null)[][];

type Choices = Omit<ImportChoices, 'kind'>;

export const csvOf = (rows: Rows): string => stringify(rows);

export const workbookOf = (sheets: Record<string, Rows>): Promise<Buffer> =>
  writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data, dateFormat: 'dd/mm/yyyy'})),
  ).toBuffer();

export function uploadSheet(
  by: ApiCaller,
  kind: ImportKind,
  file: Buffer | string,
  choices: Choices = {},
): Promise<Answer> {
  const fields = Object.entries(choices).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const form = multipartBody({kind, ...Object.fromEntries(fields)}, Buffer.from(file));
  return by.send('POST', '/imports', form.bytes, form.headers);
}

export async function previewImport(
  ...upload: Parameters<typeof uploadSheet>
): Promise<ImportRecord> {
  const {status, body, bytes} = await uploadSheet(...upload);
  if (status !== 201) {
    throw new Error(`The preview answered ${status}: ${bytes}`);
  }
  return body;
}

/** Waits for an import that is running. */
export async function importEnd(by: ApiCaller, {id}: {id: string}): Promise<ImportRecord> {
  for (;;) {
    const record = await by.get<ImportRecord>(`/imports/${id}`);
    if (record.state !== 'running') {
      return record;
    }
    await new Promise(resolve => setTimeout(resolve, 25));
  }
}

/** Applies a preview to its end, skipping its problems. */
export const applyImport = async (by: ApiCaller, {id}: {id: string}): Promise<ImportRecord> =>
  importEnd(by, await by.post(`/imports/${id}/apply`, {skipProblems: true}));

export const importFile = async (
  ...upload: Parameters<typeof uploadSheet>
): Promise<ImportRecord> => applyImport(upload[0], await previewImport(...upload));

export async function download(by: ApiCaller, path: string): Promise<Buffer> {
  const {status, bytes} = await by.send('GET', path);
  if (status !== 200) {
    throw new Error(`GET ${path} answered ${status}: ${bytes}`);
  }
  return bytes;
}
