import {
  type Attachment,
  isActive,
  PHOTO_KINDS,
  type PhotoKind,
  photoRoom,
  suppliesPhotos,
} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {FullScreen} from '@/components/plant/photos/FullScreen';
import {PhotoSources} from '@/components/plant/photos/PhotoSources';
import {
  KeptPicture,
  NoPicture,
  StoredPicture,
  ThumbFrame,
} from '@/components/plant/photos/PhotoThumb';
import {Button, IconButton} from '@/components/ui/Buttons';
import {Column, Row} from '@/components/ui/Flex';
import {Camera, ChevronLeft, ChevronRight} from '@/components/ui/icons';
import {Section} from '@/components/ui/Section';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {useQueued} from '@/data/queueHooks';
import {useMe, useStoreSelector, useUserSession} from '@/data/sessionHooks';
import {PhotoPager} from '@/device/PhotoPager';
import type {QueueEntry} from '@/redux/queueSlice';
import type {ShownOrder} from '@/sync/replay';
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
  const {queue} = useUserSession();
  const share = useStoreSelector(state => state.connection.uploads[photo.id]);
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
        <Button look="link" label="Retry" onPress={() => queue.retry(entry)} />
      )}
    </>
  );
}

export function PhotosSection({order}: {order: ShownOrder}): ReactElement | null {
  const {queue} = useUserSession();
  const me = useMe();
  const entries = useQueued(order.id);
  const [viewing, setViewing] = useState<number>();
  const [adding, setAdding] = useState(false);
  const all = PHOTO_KINDS.flatMap(kind =>
    order.attachments.filter(photo => photo.kind === kind && photo.uploadState !== 'failed'),
  ).map((photo, index): Shown => ({
    photo,
    label: `Photo ${index + 1}`,
    entry: entries.find(({change}) => change.type === 'photo' && change.body.id === photo.id),
  }));
  const addable = PHOTO_KINDS.find(
    kind =>
      isActive(order.status) &&
      suppliesPhotos(order, me, kind) &&
      (kind === 'issue' || order.startedAt),
  );
  const room = addable ? photoRoom(order, addable) : 0;
  if (all.length === 0 && room === 0) {
    return null;
  }
  const turn = (by: number): void => setViewing(((viewing ?? 0) + by + all.length) % all.length);

  return (
    <Section
      ruled
      title="Photos"
      action={
        room > 0 &&
        !adding && (
          <Button look="link" label="Add photo" icon={Camera} onPress={() => setAdding(true)} />
        )
      }
    >
      {PHOTO_KINDS.filter(kind => all.some(({photo}) => photo.kind === kind)).map(kind => (
        <Column key={kind} gap="xs">
          <AppText kind="meta" quiet>
            {KIND_NAMES[kind]}
          </AppText>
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
      {adding && addable && (
        <PhotoSources
          room={room}
          onKept={ids =>
            queue.submit(
              order.id,
              ...ids.map(id => ({type: 'photo' as const, body: {id, kind: addable}})),
            )
          }
        />
      )}
      {viewing !== undefined && (
        <FullScreen
          title={`Photo ${viewing + 1} of ${all.length}`}
          onClose={() => setViewing(undefined)}
          controls={
            all.length > 1 && (
              <>
                <IconButton
                  bare
                  label="Previous photo"
                  icon={ChevronLeft}
                  color={colors.white}
                  onPress={() => turn(-1)}
                />
                <IconButton
                  bare
                  label="Next photo"
                  icon={ChevronRight}
                  color={colors.white}
                  onPress={() => turn(1)}
                />
              </>
            )
          }
        >
          <PhotoPager
            count={all.length}
            index={viewing}
            onIndex={setViewing}
            renderPhoto={index => all[index] && <OrderPicture {...all[index]} whole />}
          />
        </FullScreen>
      )}
    </Section>
  );
}
