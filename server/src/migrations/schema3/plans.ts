import type {Upgrade} from '@/migrations/ddl';

export const plans: Upgrade = {statements: () => []};
