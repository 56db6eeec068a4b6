import {isActive, isCall, type OrderRow, type Stage, UNNUMBERED} from '@mmt/domain';
import type {IconShape} from '@/components/ui/AppIcon';
import {Clock, CloudOff, Copy, Eye, Footprints, Send, Wrench} from '@/components/ui/icons';
import {whenText} from '@/format/dates';
import {progressText} from '@/format/progress';
import type {Tone} from '@/theme/tokens';

export interface ReceiptWords {
  /** Green only once someone has answered. */
  tone: Tone;
  icon: IconShape;
  title: string;
  message: string;
  /** No one is coming yet, so the plant's number is worth ringing. */
  ring?: boolean;
}

const ANSWERED: readonly Stage[] = ['answered', 'in_progress', 'resolved', 'closed'];

/** When whoever answered was first known to be at the machine: they began work, or verified it. */
function arrivalOf(order: OrderRow, answeredAt: string): string | undefined {
  const signs = [
    order.status === 'in_progress' && order.statusAt,
    order.assetVerifiedById === order.answeredById && order.assetVerifiedAt,
  ];
  return signs.find((at): at is string => Boolean(at && at >= answeredAt));
}

function answered(
  order: OrderRow,
  answeredAt: string,
  now: string,
  readerId?: string,
): ReceiptWords | undefined {
  if (order.status === 'on_hold' && answeredAt <= order.statusAt) {
    return undefined;
  }
  const arrivedAt = arrivalOf(order, answeredAt);
  const who =
    order.answeredById === readerId ? 'You are' : `${order.answeredByName ?? 'A technician'} is`;
  return {
    tone: 'green',
    icon: arrivedAt ? Wrench : Footprints,
    title: `${who} ${arrivedAt ? 'at the machine' : 'on the way'}`,
    message: `Since ${whenText(arrivedAt ?? answeredAt, now)}.`,
  };
}

function unanswered(order: OrderRow): ReceiptWords {
  const ring = isCall(order);
  const tone = ring ? 'amber' : 'blue';
  if (order.startedAt) {
    const title = order.handedOver
      ? 'Handed over. No one has taken it yet'
      : 'No one is on the way yet';
    return {tone, ring, icon: Clock, title, message: 'You will see here who is coming.'};
  }
  if (order.seenAt || order.status === 'assigned') {
    const step = order.status === 'assigned' ? 'It is assigned, but no' : 'No';
    const title = `Seen by ${order.seenByName ?? 'a manager'}`;
    return {tone, ring, icon: Eye, title, message: `${step} one is on the way yet.`};
  }
  return {
    tone,
    ring: true,
    icon: Send,
    title: 'Sent. No one has seen it yet',
    message: 'You will see here who is coming.',
  };
}

/** What a requester can count on. Undefined where the status says it all: on hold, or over. */
export function receiptOf(
  order: OrderRow,
  now: string,
  readerId?: string,
): ReceiptWords | undefined {
  if (order.duplicateOf) {
    return {
      tone: ANSWERED.includes(order.duplicateOf.stage) ? 'green' : 'blue',
      icon: Copy,
      title: 'Joined to another report of this problem',
      message: progressText(order.duplicateOf, now),
    };
  }
  if (!isActive(order.status)) {
    return undefined;
  }
  if (order.number === UNNUMBERED) {
    const message = 'Saved on this device. Maintenance has not been told yet.';
    return {tone: 'amber', ring: true, icon: CloudOff, title: 'Not sent yet', message};
  }
  return order.answeredAt ? answered(order, order.answeredAt, now, readerId) : unanswered(order);
}
