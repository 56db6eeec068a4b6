import type {ComponentProps, ReactElement} from 'react';
import {Banner} from '@/components/ui/Banner';
import {ArrowRightLeft, CircleCheck, CirclePause, RotateCcw, X} from '@/components/ui/icons';
import type {ShownOrder} from '@/data/orderHooks';
import {whenText} from '@/format/dates';
import {type NameOf, useOrderNames} from '@/screens/orders/useOrderNames';

type News = ComponentProps<typeof Banner> | false | undefined;

/** A handover of an order that was already on hold leaves that hold's reason, and adds its own. */
function holdNews(order: ShownOrder, nameOf: NameOf): News[] {
  const hold = order.events.at(-1);
  const handover = order.activity
    .filter(({detail, step}) => detail.kind === 'handedOver' && hold && step >= hold.step)
    .at(-1);
  const comment = order.activity
    .filter(({step}) => step === handover?.step)
    .map(({detail}) => detail)
    .find(detail => detail.kind === 'comment');
  return [
    (!handover || comment) && {
      tone: 'amber',
      icon: CirclePause,
      title: `On hold since ${whenText(order.statusAt)}`,
      message: order.holdNote,
    },
    handover && {
      tone: 'violet',
      icon: ArrowRightLeft,
      title: `Handed over by ${nameOf(handover.byUserId)}, ${whenText(handover.at)}`,
      message: comment?.text ?? order.holdNote,
    },
  ];
}

function newsOf(order: ShownOrder, nameOf: NameOf): News | News[] {
  const last = order.events.at(-1);
  const reopen = order.events.filter(event => event.from === 'resolved').at(-1);
  switch (order.status) {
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
      return holdNews(order, nameOf);
    case 'cancelled':
      return (
        !order.duplicateOf &&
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
export function StatusNews({order}: {order: ShownOrder}): ReactElement {
  const all = [newsOf(order, useOrderNames(order))].flat();
  return <>{all.map(news => news && <Banner key={news.title} {...news} />)}</>;
}
