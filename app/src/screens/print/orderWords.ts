import type {Order} from '@mmt/domain';
import {listed} from '@/format/words';

export interface PaperWording {
  nameOf(userId: string): string;
  timeText(at: string): string;
}

/** Those who logged time on an order. */
export const doneBy = ({logs}: Order, {nameOf}: PaperWording): string =>
  listed([...new Set(logs.map(log => log.technicianId))].map(id => nameOf(id)));

export function reportedBy(order: Order, {nameOf}: PaperWording): string {
  if (order.imported) {
    return order.reference ? `an import (${order.reference})` : 'an import';
  }
  return order.source === 'preventive'
    ? 'a preventive plan'
    : (order.reporterName ?? nameOf(order.requesterId));
}

export function verificationText(order: Order, {nameOf, timeText}: PaperWording): string {
  const {assetVerifiedAt: at, assetVerifiedById: by, assetVerifiedReason: reason} = order;
  if (!at || !by) {
    return order.imported ? 'Imported with no record of verification' : 'Not verified';
  }
  const how = order.assetVerifiedMethod === 'scanned' ? 'Verified by scan' : 'Tag typed';
  return `${how}${reason ? ` (${reason})` : ''}: ${nameOf(by)}, ${timeText(at)}`;
}

export const tickedText = ({checklistDone, checklistTotal}: Order): string =>
  `Checklist: ${checklistDone} of ${checklistTotal} ticked`;

export const itemState = ({done, skipReason}: Order['checklist'][number]): string =>
  done ? 'Done' : skipReason ? `Skipped: ${skipReason}` : 'Not ticked';
