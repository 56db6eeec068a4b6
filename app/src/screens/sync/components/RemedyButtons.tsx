import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {showToast} from '@/components/ui/toasts';
import {type QueueEntry, useRemedies, useWorkingRemedies} from '@/data/queueHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {CorrectionSheet, isCorrectable} from './CorrectionSheet';

interface RemedyButtonsProps {
  entry: QueueEntry;
  /** Its card has just moved, perhaps to under a finger that is still tapping. */
  disabled: boolean;
}

/** Offers only what could work, for the order as it is now. */
export function RemedyButtons({entry, disabled}: RemedyButtonsProps): ReactElement {
  const navigation = useNavigation();
  const remedies = useRemedies();
  const works = useWorkingRemedies(entry);
  const {busy, run} = useAsyncAction();
  const [open, setOpen] = useState<'edit' | 'discard'>();
  const close = (): void => setOpen(undefined);
  const {change, assetId} = entry;
  const editable = works.edit && isCorrectable(change);
  const edit = (): void =>
    change.type === 'raise'
      ? navigation.navigate('ResendRequest', {entryId: entry.id})
      : setOpen('edit');
  const retry = async (): Promise<void> =>
    entry.state === 'failed' ? remedies.retry(entry) : remedies.resubmit(entry);
  const forward = async (): Promise<void> => {
    await remedies.forward(entry);
    showToast({tone: 'success', title: 'Sent to a manager'});
  };
  const shared = {grow: true, disabled};
  return (
    <Row wrap>
      {works.forward && (
        <Button
          {...shared}
          label="Send to a manager"
          busy={busy}
          onPress={() => run('It did not reach a manager', forward)}
        />
      )}
      {works.sendPhotos && (
        <Button
          {...shared}
          look="tinted"
          label="Send the photos only"
          onPress={() => run('The photos were not sent', () => remedies.salvagePhotos(entry))}
        />
      )}
      {editable && <Button {...shared} look="tinted" label="Edit" onPress={edit} />}
      {works.retry && !editable && (
        <Button
          {...shared}
          look="tinted"
          label="Retry"
          onPress={() => run('It still can’t be sent', retry)}
        />
      )}
      {assetId ? (
        <Button
          {...shared}
          look="tinted"
          label="Open the machine"
          onPress={() => navigation.navigate('Asset', {id: assetId})}
        />
      ) : null}
      <Button {...shared} look="grey" label="Discard" onPress={() => setOpen('discard')} />
      {open === 'edit' && <CorrectionSheet entry={entry} onClose={close} />}
      {open === 'discard' && (
        <ConfirmSheet
          title="Discard this change?"
          message="It is deleted from this device, with anything kept with it, and is never sent."
          onClose={close}
          confirm={{
            label: 'Discard',
            look: 'danger',
            onPress: () => run('It was not discarded', () => remedies.discard(entry)),
          }}
        />
      )}
    </Row>
  );
}
