import type {Part} from '@mmt/domain';
import type {Flag, Owned, Searched} from './columns';

export interface PartTables {
  parts: Owned<Omit<Part, 'deleted'> & Searched & {deleted: Flag; matchKey: string}>;
}
