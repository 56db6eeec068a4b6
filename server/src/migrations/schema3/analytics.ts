import type {Upgrade} from '@/migrations/ddl';

export const analytics: Upgrade = {statements: () => []};
