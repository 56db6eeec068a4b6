import {nameWithTag} from '../assets/names';
import {LIMITS} from '../limits';
import {mayAttend, mayComment} from '../permissions';
import {notFound, DomainError, taken, unmet} from '../errors';
import type {CommentInput, TickInput, VerifyInput} from '../orders/inputs';
import {mismatchMessage} from '../assets/tags';
import type {OrderDraft} from './draft';

export function verifyAsset(draft: OrderDraft, {tag, method, reason: why}: VerifyInput): void {
  const {order, context} = draft;
  draft.assertActive(mayAttend(order, context.actor), 'Only an assignee or a manager can verify.');
  const found = context.assetByTag(tag);
  if (found?.id !== order.assetId) {
    const reason = found ? `That tag is on ${nameWithTag(found)}.` : 'That tag is unknown.';
    throw new DomainError(422, 'mismatch', mismatchMessage(order.asset), {reason});
  }
  // One tap can both take and verify, and each reaches the server with its own delay.
  draft.comeAfter(order.answeredById === context.actor.id ? order.answeredAt : null);
  const excuse = (method === 'typed' && why) || null;
  draft.set({
    assetVerifiedAt: draft.at,
    assetVerifiedById: context.actor.id,
    assetVerifiedMethod: method,
    assetVerifiedReason: excuse,
  });
  draft.record({kind: 'verified', method, ...(excuse && {reason: excuse})});
}

export function tickItem(draft: OrderDraft, {index, done, reason}: TickInput): void {
  const {order, context} = draft;
  draft.assertActive(
    mayAttend(order, context.actor),
    'Only an assignee or a manager can tick this.',
  );
  const item = order.checklist[index];
  if (!item) {
    throw notFound('checklist item');
  }
  const state = {done, ...(!done && reason && {skipReason: reason})};
  if (item.done !== done || item.skipReason !== state.skipReason) {
    const ticks = order.activity.filter(
      ({detail}) => detail.kind === 'checklist' && detail.item === item.text,
    );
    if (!done) {
      draft.assertSeen(ticks.at(-1), `dealt with “${item.text}”`);
    }
    draft.set({
      checklist: order.checklist.map(each => (each === item ? {text: item.text, ...state} : each)),
    });
    draft.record({kind: 'checklist', item: item.text, ...state});
  }
}

export function addComment(draft: OrderDraft, {id, text, reporterName: typed}: CommentInput): void {
  const {order, context} = draft;
  if (!mayComment(order, context.actor)) {
    throw draft.overtaken();
  }
  if (order.activity.some(entry => entry.id === id)) {
    throw taken('id', 'This comment is already on the order.');
  }
  const comments = order.activity.filter(entry => entry.detail.kind === 'comment');
  if (comments.length >= LIMITS.commentsPerOrder) {
    throw unmet('text', `An order takes at most ${LIMITS.commentsPerOrder} comments.`);
  }
  const reporterName = draft.reporterName(typed);
  draft.record({kind: 'comment', text, ...(reporterName && {reporterName})}, id);
}
