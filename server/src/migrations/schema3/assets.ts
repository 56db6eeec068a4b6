import type {Upgrade} from '@/migrations/ddl';

export const assets: Upgrade = {statements: () => []};
