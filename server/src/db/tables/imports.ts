import type {ImportProblem, ImportRecord} from '@mmt/domain';
import type {Json, Owned} from './columns';

interface ImportsTable extends Pick<ImportRecord, 'id' | 'kind' | 'failure' | 'createdAt'> {
  /** While it is `hidden`, its rows are being stored or removed, and no one sees it. */
  state: ImportRecord['state'] | 'hidden';
  layout: Json;
  firstRows: Json;
  counts: Json;
  done: number;
  total: number;
  /** The manager in whose name it is applied. */
  userId: string;
}

export interface ImportTables {
  imports: Owned<ImportsTable>;
  /** The rows that are still to be applied. */
  importBatches: Owned<{importId: string; position: number; rows: Json}>;
  importProblems: Owned<
    Omit<ImportProblem, 'row'> & {importId: string; position: number; cells: Json}
  >;
  /** The record that was made from a row with no tag or reference. */
  importKeys: Owned<{key: string; recordId: string}>;
}
