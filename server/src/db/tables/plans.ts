import type {StoredPlan} from '@mmt/domain';
import type {Flag, Json, Owned, Sorted} from './columns';

export interface PlanTables {
  plans: Owned<Omit<StoredPlan, 'checklist' | 'active'> & Sorted & {checklist: Json; active: Flag}>;
}
