import type {Upgrade} from '@/migrations/ddl';

export const sync: Upgrade = {statements: () => []};
