import {UNNUMBERED} from '@mmt/domain';
import type {ComponentProps, ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';
import {CircleCheck, CirclePause, RotateCcw, X} from '@/components/ui/icons';
import {useNameOf} from '@/data/directoryHooks';
import {useMe} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import type {ShownOrder} from '@/sync/replay';

type News = ComponentProps<typeof Banner>;

function newsOf(
  order: ShownOrder,
  readerId: string,
  nameOf: (id: string) => string,
): News | false | undefined {
  const last = order.events.at(-1);
  const reopen = order.events.filter(event => event.from === 'resolved').at(-1);
  switch (order.status) {
    case 'open':
      return (
        order.number !== UNNUMBERED &&
        order.source === 'request' &&
        order.requesterId === readerId && {
          tone: 'green',
          icon: CircleCheck,
          title: 'Maintenance has your request',
          message: 'It is waiting to be assigned.',
        }
      );
    case 'in_progress':
      return (
        reopen && {
          tone: 'amber',
          icon: RotateCcw,
          title: `Reopened by ${nameOf(reopen.byUserId)}, ${whenText(reopen.at)}`,
          message: reopen.note,
        }
      );
    case 'on_hold':
      return {
        tone: 'amber',
        icon: CirclePause,
        title: `On hold since ${whenText(order.statusAt)}`,
        message: order.holdNote,
      };
    case 'cancelled':
      return (
        last?.to === 'cancelled' && {
          tone: 'grey',
          icon: X,
          title: `Cancelled by ${nameOf(last.byUserId)}, ${whenText(last.at)}`,
          message: last.note,
        }
      );
    default:
      return (
        order.resolvedAt !== null && {
          tone: 'green',
          icon: CircleCheck,
          title: `Resolved ${whenText(order.resolvedAt)}`,
          message: order.resolutionNote,
        }
      );
  }
}

/** How the order came to its status, with the note that was given. */
export function StatusNews({order}: {order: ShownOrder}): ReactElement | null {
  const news = newsOf(order, useMe().id, useNameOf());
  return news ? <Banner {...news} /> : null;
}
