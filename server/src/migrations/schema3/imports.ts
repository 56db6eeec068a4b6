import type {Upgrade} from '@/migrations/ddl';

export const imports: Upgrade = {statements: () => []};
