import type {ReactElement} from 'react';
import {LogSheet} from '@/components/plant/entries/LogSheet';
import {NoteSheet} from '@/components/plant/entries/NoteSheet';
import {PartSheet, usageInputOf} from '@/components/plant/entries/PartSheet';
import {useHeldOrder} from '@/data/orderHooks';
import {changeTitle, type QueuedChange, type QueueEntry, useRemedies} from '@/data/queueHooks';
import {capitalized} from '@/format/words';

const NOTE_FIELDS = ['note', 'text', 'description', 'title'] as const;

const noteFieldOf = ({body}: QueuedChange): (typeof NOTE_FIELDS)[number] | undefined =>
  NOTE_FIELDS.find(name => (body as Record<string, unknown>)[name]);

/** Whether the change holds anything that a person typed. Others can only be tried again. */
export const isCorrectable = (change: QueuedChange): boolean =>
  ['addLog', 'editLog', 'addPart', 'editPart'].includes(change.type) ||
  noteFieldOf(change) !== undefined;

export function CorrectionSheet({
  entry,
  onClose,
}: {
  entry: QueueEntry;
  onClose(): void;
}): ReactElement {
  const {resubmit} = useRemedies();
  const order = useHeldOrder(entry.orderId);
  const {change} = entry;
  const entryId = 'entryId' in change ? change.entryId : undefined;
  const sheet = {title: changeTitle(change), onClose};
  // The refused change has the rest, and an edit must not gain fields that its author left alone.
  const resend = (_values: object, edits: object): Promise<void> => resubmit(entry, edits);

  if (change.type === 'addLog' || change.type === 'editLog') {
    const log = order?.logs.find(each => each.id === entryId);
    return <LogSheet {...sheet} initial={{...log, ...change.body}} onSave={resend} />;
  }
  if (change.type === 'addPart' || change.type === 'editPart') {
    const used = order?.parts.find(each => each.id === entryId);
    const stored = used && usageInputOf(used);
    return <PartSheet {...sheet} initial={{...stored, ...change.body}} onSave={resend} />;
  }
  const field = noteFieldOf(change) ?? 'note';
  const initial = (change.body as Record<string, string | undefined>)[field];
  return (
    <NoteSheet
      {...sheet}
      label={field === 'text' ? 'Comment' : capitalized(field)}
      submitLabel="Send again"
      initial={initial}
      onSave={text => resubmit(entry, {[field]: text})}
    />
  );
}
