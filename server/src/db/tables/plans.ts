import type {Plan} from '@mmt/domain';
import type {Flag, Json, Owned, Sorted} from './columns';

export interface PlanTables {
  plans: Owned<Omit<Plan, 'checklist' | 'active'> & Sorted & {checklist: Json; active: Flag}>;
}
