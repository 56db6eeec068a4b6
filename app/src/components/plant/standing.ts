import {type OrderRow, UNNUMBERED} from '@mmt/domain';
import {whenText} from '../../format/dates';
import {listed} from '../../format/words';

/** Where an order stands, in one line. */
export function standingLine(order: OrderRow, nameOf: (id: string) => string, now: string): string {
  const when = whenText(order.statusAt, now);
  const crew = listed(order.assigneeIds.map(nameOf));
  if (order.number === UNNUMBERED && order.status === 'open') {
    return 'Not sent yet: maintenance has not been told';
  }
  switch (order.status) {
    case 'open':
      return `Waiting to be assigned, since ${when}`;
    case 'assigned':
      return `Assigned to ${crew}${order.dueAt ? `, due ${whenText(order.dueAt, now)}` : ''}`;
    case 'in_progress':
      return `${crew} ${order.assigneeIds.length > 1 ? 'are' : 'is'} on it, since ${when}`;
    case 'on_hold':
      return `On hold: ${order.holdNote}, since ${when}`;
    case 'resolved':
      return `Resolved ${when}, waiting to be confirmed`;
    case 'closed':
      return `Closed ${when}`;
    case 'cancelled':
      return `Cancelled ${when}`;
  }
}
