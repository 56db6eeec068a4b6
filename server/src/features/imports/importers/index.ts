import {
  DomainError,
  faultOf,
  type FileRow,
  type ImportKind,
  type RowOutcome,
  type RowValues,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {assetImporter} from './assets';
import type {BatchJudge, ImportContext, Importer, Verdict} from './importer';
import {orderImporter} from './orders';
import {partImporter} from './parts';
import {planImporter} from './plans';
import {userImporter} from './users';

const IMPORTERS: {[Kind in ImportKind]: Importer<RowValues[Kind]>} = {
  assets: assetImporter,
  parts: partImporter,
  users: userImporter,
  plans: planImporter,
  orders: orderImporter,
};

export interface JudgedRow extends FileRow, Partial<Omit<Verdict, 'outcome'>> {
  outcome: RowOutcome;
}

/** What each row would do to the plant's records as they are now. */
export async function judgeRows(
  org: OrgContext,
  kind: ImportKind,
  rows: FileRow[],
  context: ImportContext,
): Promise<{judged: JudgedRow[]} & Pick<BatchJudge<object>, 'flush'>> {
  const sound = rows.filter(row => !row.fault);
  const {judge, flush} = await (IMPORTERS[kind] as Importer<object>)(org, sound, context);
  const judged = rows.map((row): JudgedRow => {
    if (row.fault) {
      return {...row, outcome: 'problem'};
    }
    try {
      const verdict = judge(row);
      return row.repeat ? {...row, outcome: 'same', shown: verdict.shown} : {...row, ...verdict};
    } catch (error) {
      if (error instanceof DomainError) {
        return {...row, outcome: 'problem', fault: faultOf(error)};
      }
      throw error;
    }
  });
  return {judged, flush};
}
