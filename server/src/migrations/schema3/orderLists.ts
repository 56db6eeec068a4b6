import type {Upgrade} from '@/migrations/ddl';

export const orderLists: Upgrade = {statements: () => []};
