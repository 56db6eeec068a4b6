import {maySee} from '../permissions';
import {notFound} from '../errors';
import type {Order} from '../orders/schemas';
import type {Amendment, ChangeContext} from './change';
import {answerCall, handOver, lostRace, markSeen, takeOrder} from './calls';
import {markDuplicate} from './duplicates';
import {editOrder} from './edit';
import {addComment, tickItem, verifyAsset} from './details';
import {OrderDraft} from './draft';
import {addLog, deleteLog, editLog} from './logs';
import {abandonPhoto, attachPhoto} from './photos';
import {changeStatus} from './status';
import {addUsage, deleteUsage, editUsage} from './usages';

function run(draft: OrderDraft, change: Amendment): void {
  switch (change.type) {
    case 'edit':
      return editOrder(draft, change.body);
    case 'status':
      return changeStatus(draft, change.body);
    case 'seen':
      return markSeen(draft);
    case 'answer':
      return answerCall(draft);
    case 'take':
      return takeOrder(draft);
    case 'handover':
      return handOver(draft, change.body);
    case 'duplicate':
      return markDuplicate(draft, change.body);
    case 'verify':
      return verifyAsset(draft, change.body);
    case 'addLog':
      return addLog(draft, change.body);
    case 'editLog':
      return editLog(draft, change.entryId, change.body);
    case 'deleteLog':
      return deleteLog(draft, change.entryId);
    case 'addPart':
      return addUsage(draft, change.body);
    case 'editPart':
      return editUsage(draft, change.entryId, change.body);
    case 'deletePart':
      return deleteUsage(draft, change.entryId);
    case 'comment':
      return addComment(draft, change.body);
    case 'tick':
      return tickItem(draft, change.body);
    case 'photo':
      return attachPhoto(draft, change.body);
    case 'abandonPhoto':
      return abandonPhoto(draft, change.entryId);
  }
}

/**
 * The order after a change, or a thrown DomainError. Whatever did not change keeps its identity: the
 * order itself, its lists and their entries. `events` and `activity` only ever grow.
 */
export function amendOrder(order: Order, change: Amendment, context: ChangeContext): Order {
  const draft = new OrderDraft(order, context, change.body);
  if (!maySee(order, context.actor)) {
    throw (change.type === 'take' && lostRace(draft)) || notFound('work order');
  }
  run(draft, change);
  return draft.finish();
}
