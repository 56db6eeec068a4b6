import {type Actor, isCall, isOverdue, type OrderRow, stands, UNNUMBERED} from '@mmt/domain';
import type {ReactElement} from 'react';
import type {IconShape} from '@/components/ui/AppIcon';
import {Bell, CircleCheck, CirclePause, Clock, Copy, TriangleAlert} from '@/components/ui/icons';
import {IconLine} from '@/components/ui/Pill';
import {ageText, whenText} from '@/format/dates';
import {counted} from '@/format/words';
import {type Tone, tones} from '@/theme/tokens';
import {receiptOf} from './receiptOf';
import {skippedChecks} from './SkippedPills';

interface Note {
  tone: Tone;
  icon: IconShape;
  text: string;
}

const holdNote = ({holdNote: why, handedOver}: OrderRow): Note | undefined =>
  why === null
    ? undefined
    : {
        tone: 'amber',
        icon: CirclePause,
        text: `${handedOver ? 'Handed over: ' : ''}${why.replace(/\s+/g, ' ')}`,
      };

function noteForRequester(order: OrderRow, now: string): Note | undefined {
  if (order.status === 'resolved') {
    return {tone: 'green', icon: CircleCheck, text: 'Is it fixed? Open it to answer'};
  }
  const receipt = receiptOf(order, now);
  return receipt
    ? {...receipt, text: order.duplicateOf ? `Already reported. ${receipt.message}` : receipt.title}
    : holdNote(order);
}

function noteForCrew(order: OrderRow, reader: Actor, now: string): Note | undefined {
  const held = holdNote(order);
  const skipped = order.resolvedAt && reader.role === 'manager' ? skippedChecks(order) : [];
  if (order.calledAt && !held) {
    return {tone: 'red', icon: Bell, text: `Not answered for ${ageText(order.calledAt, now)}`};
  }
  if (order.dueAt && isOverdue(order, now)) {
    const text = held ? `Overdue · ${held.text}` : `Overdue since ${whenText(order.dueAt, now)}`;
    return {tone: 'red', icon: Clock, text};
  }
  if (held) {
    return isCall(order) ? {...held, tone: 'red'} : held;
  }
  if (skipped.length > 0) {
    return {tone: 'amber', icon: TriangleAlert, text: skipped.join(' · ')};
  }
  if (order.duplicateOfId || order.duplicateCount > 0) {
    const text = order.duplicateOfId
      ? 'Duplicate'
      : `Reported ${counted(order.duplicateCount + 1, 'time')}`;
    return {tone: 'grey', icon: Copy, text};
  }
  return undefined;
}

/** The one thing that a reader should know of an order beyond its status, if there is one. */
export function noteOn(order: OrderRow, reader: Actor, now: string): Note | undefined {
  const onlyAsked =
    stands(order, reader, 'requester') && !stands(order, reader, 'manager', 'assignee');
  return onlyAsked || (order.number === UNNUMBERED && order.status === 'open')
    ? noteForRequester(order, now)
    : noteForCrew(order, reader, now);
}

export function OrderNote({note, lines = 1}: {note: Note; lines?: number}): ReactElement {
  return (
    <IconLine kind="meta" icon={note.icon} color={tones[note.tone].text} numberOfLines={lines}>
      {note.text}
    </IconLine>
  );
}
