import type {ImportChoices, ImportRecord} from '@mmt/domain';
import {useEffect, useState} from 'react';
import {failureText, FILE_TIMEOUT_MS} from '@/api/ApiClient';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useWrite, type Write} from './useWrite';

export interface ImportUpload extends ImportChoices {
  file: File;
}

interface ApplyInput {
  id: string;
  skipProblems: boolean;
}

const PROGRESS_MS = 500;

function formOf({file, ...choices}: ImportUpload): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) {
    if (value) {
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  form.append('file', file);
  return form;
}

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    previewImport: mutation<ImportRecord, ImportUpload>(build, {
      query: upload => ({
        method: 'POST',
        url: '/imports',
        data: formOf(upload),
        timeout: FILE_TIMEOUT_MS,
      }),
    }),
    applyImport: mutation<ImportRecord, ApplyInput>(build, {
      query: ({id, ...data}) => ({method: 'POST', url: `/imports/${id}/apply`, data}),
      invalidatesTags: ['imports'],
    }),
    importRecord: build.query<ImportRecord, string>({
      query: id => ({url: `/imports/${encodeURIComponent(id)}`}),
      providesTags: ['imports'],
    }),
  }),
});

/** The preview of a file. While another is on its way, the last one of that file stays. */
export function useImportPreview(upload: ImportUpload | undefined): {
  preview?: ImportRecord;
  error?: string;
  reading: boolean;
} {
  const send = useWrite(endpoints.previewImport);
  const [answer, setAnswer] = useState<{
    to: ImportUpload;
    preview?: ImportRecord;
    error?: string;
  }>();
  useEffect(() => {
    let wanted = true;
    if (upload) {
      send(upload).then(
        preview => wanted && setAnswer({to: upload, preview}),
        error =>
          wanted &&
          setAnswer(last => ({
            to: upload,
            preview: last?.to.file === upload.file ? last.preview : undefined,
            error: failureText(error),
          })),
      );
    }
    return () => void (wanted = false);
  }, [send, upload]);
  const reading = upload !== undefined && answer?.to !== upload;
  const {preview, error} = (answer?.to.file === upload?.file && answer) || {};
  return {preview, error: reading ? undefined : error, reading};
}

export const useApplyImport = (): Write<ImportRecord, ApplyInput> =>
  useWrite(endpoints.applyImport);

/** An import that has been applied. It is asked for again and again while it runs. */
export function useImportProgress(id: string): Fetching & {record?: ImportRecord} {
  const running = endpoints.importRecord.useQueryState(id).currentData?.state === 'running';
  const query = endpoints.importRecord.useQuery(id, {pollingInterval: running ? PROGRESS_MS : 0});
  return {...fetchingOf(query), record: query.currentData};
}
