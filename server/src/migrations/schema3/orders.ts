import {addColumns, flag, index, int, type Upgrade} from '@/migrations/ddl';

const OF_ORDER = 'entry."orgId" = orders."orgId" and entry.number = orders.number';

/** How often a checklist's JSON holds `part`. In an item's text its quotes would be escaped. */
const countOf = (part: string): string =>
  `(length(checklist) - length(replace(checklist, '${part}', ''))) / ${part.length}`;

const off = `${flag} default 0`;
const zero = `${int} default 0`;

export const orders: Upgrade = {
  // prettier-ignore
  statements: ({text, maybeText, owned}) => [
    ...addColumns('orders', {
      prioritySet: off, holdId: maybeText, handedOver: off, followsId: maybeText, imported: off,
      reference: maybeText, duplicateOfId: maybeText, duplicateOf: maybeText, duplicateCount: zero,
      duplicates: `${text} default '[]'`, reporterName: maybeText, fromGuest: off,
      assetVerifiedReason: maybeText, checklistTotal: zero, checklistDone: zero, photoId: maybeText,
      calledAt: maybeText, seenAt: maybeText, seenById: maybeText, seenByName: maybeText,
      answeredAt: maybeText, answeredById: maybeText, answeredByName: maybeText,
      answerSeconds: 'integer',
    }),
    owned('removedPhotos', 'storageKey', {storageKey: text, at: text}),
    owned('lateEntries', 'id', {
      id: text, workOrderId: text, byUserId: text, text, doneAt: text, logs: text, parts: text,
      bookedAt: maybeText,
    }),
    owned('lateEntryPhotos', 'entryId, id', {
      entryId: text, id: text, kind: text, storageKey: text, width: int, height: int,
    }),
    index('orders', 'called', 'orgId, calledAt, assetId', 'where "calledAt" is not null'),
    `update orders set "prioritySet" = 1 where source = 'preventive' or exists
       (select 1 from activity entry where ${OF_ORDER} and detail like '{"kind":"priority"%')`,
    `update orders set "holdId" = (select entry.id from "statusEvents" entry where ${OF_ORDER}
       order by position desc limit 1) where status = 'on_hold'`,
    `update orders set "checklistTotal" = ${countOf(',"done":')},
       "checklistDone" = ${countOf(',"done":true')} where checklist <> '[]'`,
    `update orders set "photoId" = (select entry.id from attachments entry where ${OF_ORDER}
       and kind = 'issue' and "uploadState" = 'uploaded' order by position limit 1)
       where exists (select 1 from attachments entry where ${OF_ORDER})`,
    `update orders set ("answeredAt", "answeredById", "answeredByName") =
       (select entry.at, users.id, users.name from "statusEvents" entry
         join users on users.id = entry."byUserId" where ${OF_ORDER} and "to" = 'in_progress'
         order by position limit 1) where "startedAt" is not null`,
    `update "orderPeople" set requested = 0 where ("orgId", status, "userId", number) in
       (select "orgId", status, "requesterId", number from orders where source = 'preventive')`,
    'delete from "orderPeople" where requested = 0 and assigned = 0',
  ],
};
