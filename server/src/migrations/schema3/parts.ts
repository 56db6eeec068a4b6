import type {Upgrade} from '@/migrations/ddl';

export const parts: Upgrade = {statements: () => []};
