import {addColumns, int, type Upgrade} from '@/migrations/ddl';

export const plans: Upgrade = {
  statements: ({maybeText}) =>
    addColumns('plans', {
      intervalMonths: 'integer',
      dayOfMonth: 'integer',
      unservedHours: 'numeric',
      orderedHours: 'numeric',
      skipped: `${int} default 0`,
      skippedAt: maybeText,
    }),
};
