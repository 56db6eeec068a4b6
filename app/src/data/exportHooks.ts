import type {ExportKind, FileFormat} from '@mmt/domain';
import {useCallback} from 'react';
import {plantApi} from '@/api/plantApi';
import {spreadsheetFiles} from '@/device/spreadsheets';
import {dayOf} from '@/format/dates';

/** A large file takes longer to make or to read than any other call does. */
export const FILE_TIMEOUT_MS = 5 * 60_000;

interface Download {
  url: string;
  name: string;
  format: FileFormat;
  filters?: object;
}

const exportApi = plantApi.injectEndpoints({
  endpoints: build => ({
    downloadFile: build.mutation<null, Download>({
      query: ({url, format, filters = {}}) => ({
        url,
        params: Object.fromEntries(
          Object.entries({...filters, format}).map(([name, value]) => [
            name,
            String(value ?? '') || undefined,
          ]),
        ),
        timeout: FILE_TIMEOUT_MS,
        responseType: 'arraybuffer',
        transformResponse: (bytes, _headers, status) =>
          status === 200 ? bytes : JSON.parse(new TextDecoder().decode(bytes)),
      }),
      transformResponse(bytes: ArrayBuffer, _meta, {name, format}) {
        spreadsheetFiles?.save(`${name}-${dayOf(new Date())}.${format}`, bytes);
        return null;
      },
    }),
  }),
});

export const useDownloadFile = exportApi.useDownloadFileMutation;

/** Saves a list as a file. `filters` are the query of that list's own route. */
export function useExport(): (
  kind: ExportKind,
  format: FileFormat,
  filters?: object,
) => Promise<unknown> {
  const [download] = useDownloadFile();
  return useCallback(
    (kind, format, filters) =>
      download({url: `/exports/${kind}`, name: kind, format, filters}).unwrap(),
    [download],
  );
}
