import type {Change} from '@mmt/domain';
import type {ReactElement} from 'react';
import {LogSheet} from '@/components/plant/entries/LogSheet';
import {NoteSheet} from '@/components/plant/entries/NoteSheet';
import {PartSheet} from '@/components/plant/entries/PartSheet';
import {useUserSession} from '@/data/sessionHooks';
import {capitalized} from '@/format/words';
import type {QueueEntry} from '@/redux/queueSlice';
import {changeTitle} from '@/sync/changeWords';

const NOTE_FIELDS = ['note', 'text', 'description', 'title'] as const;

const noteFieldOf = ({body}: Change): (typeof NOTE_FIELDS)[number] | undefined =>
  NOTE_FIELDS.find(name => (body as Record<string, unknown>)[name]);

/** Whether the change holds anything that a person typed. Others can only be tried again. */
export const isCorrectable = (change: Change): boolean =>
  'minutes' in change.body || 'quantity' in change.body || noteFieldOf(change) !== undefined;

export function CorrectionSheet({
  entry,
  onClose,
}: {
  entry: QueueEntry;
  onClose(): void;
}): ReactElement {
  const {queue} = useUserSession();
  const {change} = entry;
  const sheet = {title: changeTitle(change), onClose};
  const resend = (edits: object): Promise<void> => queue.resubmit(entry, edits);

  if (change.type === 'addLog' || change.type === 'editLog') {
    return (
      <LogSheet
        {...sheet}
        initial={change.body}
        onSave={({minutes, note}) => resend({minutes, note})}
      />
    );
  }
  if (change.type === 'addPart' || change.type === 'editPart') {
    return <PartSheet {...sheet} initial={change.body} onSave={resend} />;
  }
  const field = noteFieldOf(change) ?? 'note';
  const initial = (change.body as Record<string, string | undefined>)[field];
  return (
    <NoteSheet
      {...sheet}
      label={field === 'text' ? 'Comment' : capitalized(field)}
      submitLabel="Send again"
      initial={initial}
      onSave={text => resend({[field]: text})}
    />
  );
}
