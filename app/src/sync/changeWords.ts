import {durationText, LIFECYCLE, notFound} from '@mmt/domain';
import {failureText} from '@/api/ApiClient';
import {figureText} from '@/format/numbers';
import type {QueuedChange} from '@/redux/queueSlice';

/** A queued change in a few words. */
export function changeTitle(change: QueuedChange): string {
  switch (change.type) {
    case 'raise':
      return 'New request';
    case 'edit':
      return change.body.assetId ? 'Move to another machine' : 'Edit to the order';
    case 'status':
      return change.body.action ? LIFECYCLE[change.body.action].label : 'Change of status';
    case 'seen':
      return 'Seen';
    case 'answer':
      return 'On my way';
    case 'take':
    case 'handover':
      return LIFECYCLE[change.type].label;
    case 'duplicate':
      return 'Marking as a duplicate';
    case 'verify':
      return `Verification of ${change.body.tag}`;
    case 'addLog':
      return `Work log of ${durationText(change.body.minutes)}`;
    case 'editLog':
      return `Change to a work log${change.body.minutes ? `, to ${durationText(change.body.minutes)}` : ''}`;
    case 'deleteLog':
      return 'Deletion of a work log';
    case 'addPart':
    case 'editPart': {
      const {quantity, name = 'part', unitCost} = change.body;
      const count = quantity === undefined ? '' : `${figureText(quantity)} × `;
      const price = unitCost === undefined ? '' : ` at ${figureText(unitCost)}`;
      return `${change.type === 'addPart' ? 'Part' : 'Change to a part'}: ${count}${name}${price}`;
    }
    case 'deletePart':
      return 'Deletion of a part';
    case 'comment':
      return 'Comment';
    case 'tick':
      return 'Checklist tick';
    case 'photo':
      return 'Photo';
    case 'abandonPhoto':
      return 'Removal of a photo';
    case 'setWarning':
      return 'Warning on the machine';
    case 'clearWarning':
      return 'Clearing of the warning';
  }
}

/** The words that its author typed. */
export function changeText({body}: QueuedChange): string {
  const {title, description, note, text, reason} = body as Record<
    string,
    string | null | undefined
  >;
  return [title, description, note, text, reason].filter(Boolean).join('\n');
}

export const OFF_THE_ORDER = 'You are no longer on this order.';

/** Why a change was refused. Its author had the order, so one that is not found was taken away. */
export function refusalText(error: unknown, change?: QueuedChange): string {
  const text = failureText(error);
  const lost = change?.type === 'take' ? 'This job is no longer on offer.' : OFF_THE_ORDER;
  return text === notFound('work order').message ? lost : text;
}
