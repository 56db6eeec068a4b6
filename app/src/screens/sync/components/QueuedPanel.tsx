import {type Change, isFinal} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {KeptPicture, ThumbFrame} from '@/components/plant/photos/PhotoThumb';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {GlassPanel} from '@/components/ui/Glass';
import {CircleAlert} from '@/components/ui/icons';
import {IconLine, Pill} from '@/components/ui/Pill';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {showToast} from '@/components/ui/toasts';
import {AppText} from '@/components/ui/AppText';
import {useHeldOrder} from '@/data/orderHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useUserSession} from '@/data/sessionHooks';
import {whenText} from '@/format/dates';
import {listed} from '@/format/words';
import type {QueueEntry} from '@/redux/queueSlice';
import {changeText, changeTitle} from '@/sync/changeWords';
import {announcedPhotos} from '@/sync/dependence';
import {colors} from '@/theme/tokens';
import {CorrectionSheet, isCorrectable} from './CorrectionSheet';

const STATES = {
  waiting: {label: 'Waiting', tone: 'amber'},
  failed: {label: 'Failed', tone: 'red'},
  refused: {label: 'Not sent', tone: 'red'},
} as const;

const TIME_OR_PARTS = ['addLog', 'editLog', 'addPart', 'editPart'];

/** Work or words that a manager should have even if the order cannot. */
const worthTelling = (change: Change): boolean =>
  TIME_OR_PARTS.includes(change.type) || (change.type !== 'raise' && changeText(change) !== '');

function Remedies({entry}: {entry: QueueEntry}): ReactElement {
  const navigation = useNavigation();
  const {queue} = useUserSession();
  const {busy, run} = useAsyncAction();
  const [open, setOpen] = useState<'edit' | 'discard'>();
  const close = (): void => setOpen(undefined);
  const {change} = entry;
  const status = useHeldOrder(entry.orderId)?.status;
  const over = status !== undefined && isFinal(status);
  const edit = (): void =>
    change.type === 'raise'
      ? navigation.navigate('ResendRequest', {entryId: entry.id})
      : setOpen('edit');
  const retry = async (): Promise<void> =>
    entry.state === 'failed' ? queue.retry(entry) : queue.resubmit(entry);
  const forward = async (): Promise<void> => {
    await queue.forward(entry);
    showToast({tone: 'success', title: 'Sent to a manager'});
  };
  return (
    <Row wrap>
      {worthTelling(change) && (
        <Button
          grow
          label="Send to a manager"
          busy={busy}
          onPress={() => run('It did not reach a manager', forward)}
        />
      )}
      {!over && change.type === 'status' && announcedPhotos(change).length > 0 && (
        <Button
          grow
          label="Send the photos only"
          onPress={() => run('The photos were not sent', () => queue.salvagePhotos(entry))}
        />
      )}
      {over && entry.state === 'refused' ? null : isCorrectable(change) ? (
        <Button grow look="tinted" label="Edit" onPress={edit} />
      ) : (
        <Button
          grow
          look="tinted"
          label="Retry"
          onPress={() => run('It still can’t be sent', retry)}
        />
      )}
      <Button grow look="grey" label="Discard" onPress={() => setOpen('discard')} />
      {open === 'edit' && <CorrectionSheet entry={entry} onClose={close} />}
      {open === 'discard' && (
        <ConfirmSheet
          title="Discard this change?"
          message="It is deleted from this device, with anything kept with it, and is never sent."
          onClose={close}
          confirm={{
            label: 'Discard',
            look: 'danger',
            onPress: () => run('It was not discarded', () => queue.discard(entry)),
          }}
        />
      )}
    </Row>
  );
}

export function QueuedPanel({
  entry,
  followers,
}: {
  entry: QueueEntry;
  followers: QueueEntry[];
}): ReactElement {
  const {change, state, reason} = entry;
  const text = changeText(change);
  const photoIds = [entry, ...followers].flatMap(each =>
    each.change.type === 'photo' ? each.change.body.id : [],
  );
  const others = followers
    .filter(each => each.change.type !== 'photo')
    .map(each => changeTitle(each.change));
  return (
    <GlassPanel testID="queued-change">
      <Column gap="xs">
        <Row spread top>
          <AppText kind="lead" fill>
            {changeTitle(change)}
          </AppText>
          <Pill {...STATES[state]} />
        </Row>
        <AppText kind="meta" quiet>
          {entry.subject} · {whenText(change.body.occurredAt ?? entry.place)}
        </AppText>
      </Column>
      {text ? <AppText selectable>{text}</AppText> : null}
      {photoIds.length > 0 && (
        <Row wrap>
          {photoIds.map((id, index) => (
            <ThumbFrame key={id}>
              <KeptPicture id={id} label={`Photo ${index + 1}`} />
            </ThumbFrame>
          ))}
        </Row>
      )}
      {others.length > 0 && (
        <AppText kind="small" quiet>
          Kept with it: {listed(others)}
        </AppText>
      )}
      {reason ? (
        <IconLine icon={CircleAlert} color={colors.error}>
          {reason}
        </IconLine>
      ) : null}
      {state !== 'waiting' && <Remedies entry={entry} />}
    </GlassPanel>
  );
}
