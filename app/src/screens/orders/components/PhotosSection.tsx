import {
  type Attachment,
  isFinal,
  mayRemovePhoto,
  PHOTO_KINDS,
  type PhotoKind,
  photoRoom,
  suppliesPhotos,
} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {PhotoSources} from '@/components/plant/photos/PhotoSources';
import {
  KeptPicture,
  NoPicture,
  StoredPicture,
  ThumbFrame,
} from '@/components/plant/photos/PhotoThumb';
import {PhotoViewer} from '@/components/plant/photos/PhotoViewer';
import {AppText, Caption} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {Camera} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {Segments} from '@/components/ui/Toggles';
import {Touchable} from '@/components/ui/Touchable';
import {TwoStepButton} from '@/components/ui/TwoStepButton';
import type {ShownOrder} from '@/data/orderHooks';
import {
  type QueueEntry,
  useQueued,
  useRemedies,
  useSubmit,
  useUploadShare,
} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {choicesOf} from '@/format/words';
import {colors} from '@/theme/tokens';

const KIND_NAMES: Record<PhotoKind, string> = {issue: 'The problem', after: 'After the work'};

interface Shown {
  photo: Attachment;
  label: string;
  /** The upload, if it is this device that has the photo. */
  entry?: QueueEntry;
}

function OrderPicture({photo, label, entry, whole}: Shown & {whole?: boolean}): ReactElement {
  if (photo.uploadState === 'uploaded') {
    return <StoredPicture photo={photo} label={label} whole={whole} />;
  }
  return entry ? (
    <KeptPicture id={photo.id} label={label} whole={whole} />
  ) : (
    <NoPicture whole={whole} />
  );
}

function UploadState({photo, entry}: Shown): ReactElement | null {
  const {retry} = useRemedies();
  const share = useUploadShare(photo.id);
  if (photo.uploadState === 'uploaded') {
    return null;
  }
  const stuck = entry && entry.state !== 'waiting';
  const going = share === undefined ? 'Pending' : `${Math.round(share * 100)}%`;
  return (
    <>
      <AppText kind="pill" centred color={stuck ? colors.error : colors.pending}>
        {stuck ? 'Failed' : entry ? going : 'On its way'}
      </AppText>
      {entry?.state === 'failed' && (
        <Button look="link" label="Retry" onPress={() => retry(entry)} />
      )}
    </>
  );
}

/** Whoever may add both kinds chooses. Once work has begun, it is most likely a photo of that. */
function AddPhotos({order, kinds}: {order: ShownOrder; kinds: PhotoKind[]}): ReactElement {
  const submit = useSubmit();
  const [kind, setKind] = useState(
    kinds.filter(each => photoRoom(order, each) > 0).at(-1) ?? 'issue',
  );
  return (
    <>
      {kinds.length > 1 && (
        <Segments<PhotoKind>
          label="It shows"
          value={kind}
          choices={choicesOf(kinds, each => KIND_NAMES[each])}
          onChange={setKind}
        />
      )}
      <PhotoSources
        room={photoRoom(order, kind)}
        onKept={ids =>
          submit(order.id, ...ids.map(id => ({type: 'photo' as const, body: {id, kind}})))
        }
      />
    </>
  );
}

export function PhotosSection({order}: {order: ShownOrder}): ReactElement | null {
  const submit = useSubmit();
  const {discard} = useRemedies();
  const {run} = useAsyncAction();
  const me = useMe();
  const entries = useQueued(order.id);
  // By id, so that Remove never meets another photo than the one that was in view.
  const [viewedId, setViewedId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const all = PHOTO_KINDS.flatMap(kind =>
    order.attachments.filter(photo => photo.kind === kind && photo.uploadState !== 'failed'),
  ).map((photo, index): Shown => ({
    photo,
    label: `Photo ${index + 1}`,
    entry: entries.find(({change}) => change.type === 'photo' && change.body.id === photo.id),
  }));
  const open = !isFinal(order.status);
  const kinds = PHOTO_KINDS.filter(
    kind => open && suppliesPhotos(order, me, kind) && (kind === 'issue' || order.startedAt),
  );
  const hasRoom = kinds.some(kind => photoRoom(order, kind) > 0);
  if (all.length === 0 && !hasRoom) {
    return null;
  }
  const viewed = all.find(({photo}) => photo.id === viewedId);
  const setViewing = (index = -1): void => setViewedId(all[index]?.photo.id);
  const remove = ({photo, entry}: Shown): Promise<void> =>
    run('The photo was not removed', () =>
      entry
        ? discard(entry)
        : submit(order.id, {type: 'abandonPhoto', entryId: photo.id, body: {}}),
    );

  return (
    <Section
      ruled
      title="Photos"
      action={
        hasRoom &&
        !adding && (
          <Button look="link" label="Add photo" icon={Camera} onPress={() => setAdding(true)} />
        )
      }
    >
      {PHOTO_KINDS.filter(kind => all.some(({photo}) => photo.kind === kind)).map(kind => (
        <Column key={kind} gap="xs">
          <Caption>{KIND_NAMES[kind]}</Caption>
          <Row wrap top>
            {all.map(
              (shown, index) =>
                shown.photo.kind === kind && (
                  <Column key={shown.photo.id} gap="none">
                    <Touchable
                      aria-label={`View photo ${index + 1}`}
                      onPress={() => setViewing(index)}
                    >
                      <ThumbFrame>
                        <OrderPicture {...shown} />
                      </ThumbFrame>
                    </Touchable>
                    <UploadState {...shown} />
                  </Column>
                ),
            )}
          </Row>
        </Column>
      ))}
      {adding && kinds.length > 0 && <AddPhotos order={order} kinds={kinds} />}
      {viewed && (
        <PhotoViewer
          count={all.length}
          index={all.indexOf(viewed)}
          onIndex={setViewing}
          renderPhoto={index => all[index] && <OrderPicture {...all[index]} whole />}
          action={
            mayRemovePhoto(order, me, viewed.photo) && (
              <TwoStepButton
                key={viewedId}
                label="Remove photo"
                sureLabel="Yes, remove it"
                onSure={() => remove(viewed)}
              />
            )
          }
        />
      )}
    </Section>
  );
}
