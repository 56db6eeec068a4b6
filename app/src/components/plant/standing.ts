import {type OrderRow, UNNUMBERED} from '@mmt/domain';
import {useNameOf} from '@/data/directoryHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {capitalized, listed} from '@/format/words';

interface Reader {
  id: string;
  nameOf(id: string): string;
}

function standingLine(order: OrderRow, now: string, reader: Reader): string {
  const when = whenText(order.statusAt, now);
  const others = order.assigneeIds.filter(id => id !== reader.id).map(reader.nameOf);
  const own = others.length < order.assigneeIds.length;
  const crew = listed(own ? ['you', ...others] : others);
  if (order.number === UNNUMBERED && order.status === 'open') {
    return 'Not sent yet: maintenance has not been told';
  }
  switch (order.status) {
    case 'open':
      return `Waiting to be assigned, since ${when}`;
    case 'assigned':
      return `Assigned to ${crew}${order.dueAt ? `, due ${whenText(order.dueAt, now)}` : ''}`;
    case 'in_progress':
      return `${own ? capitalized(crew) : crew} ${own || others.length > 1 ? 'are' : 'is'} on it, since ${when}`;
    case 'on_hold':
      return `On hold: ${order.holdNote?.replace(/\s+/g, ' ').replace(/\.$/, '')}, since ${when}`;
    case 'resolved':
      return `Resolved ${when}${order.requesterId === reader.id ? '. Is it fixed? Open it to answer' : ', waiting to be confirmed'}`;
    case 'closed':
      return `Closed ${when}`;
    case 'cancelled':
      return `Cancelled ${when}`;
  }
}

/** Says in one line where an order stands. */
export function useStandingLine(): (order: OrderRow, now: string) => string {
  const reader = {id: useMe().id, nameOf: useNameOf()};
  return (order, now) => standingLine(order, now, reader);
}
