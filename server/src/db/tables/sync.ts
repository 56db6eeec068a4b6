import type {SyncKind} from '@mmt/domain';
import type {Owned} from './columns';

export interface SyncTables {
  /**
   * When each record last changed, or was deleted. Revisions count within one kind. A row with a
   * `lostBy` says instead when that user, or the technicians at large, lost sight of an order.
   */
  changeLog: Owned<{kind: SyncKind; id: string; lostBy: string; revision: number}>;
  /** Revisions from before a restore mean nothing after it. No row stands for the first epoch. */
  syncEpochs: Owned<{epoch: string}>;
}
