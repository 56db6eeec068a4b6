import type {Upgrade} from '@/migrations/ddl';

export const notifications: Upgrade = {statements: () => []};
