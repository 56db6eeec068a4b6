import {addColumns, type Upgrade} from '@/migrations/ddl';

export const idempotency: Upgrade = {
  statements({kind, maybeText}) {
    const id = `(body${kind === 'postgres' ? '::json' : ''} ->> 'id')`;
    return [
      ...addColumns('answers', {target: maybeText, location: maybeText}),
      `update answers set location = '/workorders/' || ${id}, body = '{"id":"' || ${id} || '"}'
         where body like '%,"events":[%'`,
    ];
  },
};
