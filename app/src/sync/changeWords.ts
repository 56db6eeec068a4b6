import {type Change, durationText, LIFECYCLE, notFound} from '@mmt/domain';
import {failureText} from '@/api/ApiClient';
import {figureText} from '@/format/numbers';

/** A queued change in a few words. */
export function changeTitle(change: Change): string {
  switch (change.type) {
    case 'raise':
      return 'New request';
    case 'edit':
      return 'Edit to the order';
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
      const {quantity = 1, name = 'part', unitCost} = change.body;
      const price = unitCost === undefined ? '' : ` at ${figureText(unitCost)}`;
      return `${change.type === 'addPart' ? 'Part' : 'Change to a part'}: ${figureText(quantity)} × ${name}${price}`;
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
  }
}

/** The words that its author typed. */
export function changeText({body}: Change): string {
  const {title, description, note, text} = body as Record<string, string | null | undefined>;
  return [title, description, note, text].filter(Boolean).join('\n');
}

export const OFF_THE_ORDER = 'You are no longer on this order.';

/** Why a change was refused. Its author had the order, so one that is not found was taken away. */
export function refusalText(error: unknown): string {
  const text = failureText(error);
  return text === notFound('work order').message ? OFF_THE_ORDER : text;
}
