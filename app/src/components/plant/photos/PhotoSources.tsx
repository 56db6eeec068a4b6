import {LIMITS} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {failureText} from '@/data/failures';
import {openCameraSettings, takeWithSystemCamera} from '@/device/CameraView';
import {pickFromGallery, useDroppedPhotos} from '@/device/gallery';
import {newId} from '@/device/ids';
import {keepPhoto, type PhotoSource} from '@/device/photoFiles';
import {colors, radii, space} from '@/theme/tokens';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {FieldNote} from '@/components/ui/FieldFrame';
import {Column, Row} from '@/components/ui/Flex';
import {AppIcon, type IconShape} from '@/components/ui/AppIcon';
import {Camera, Image} from '@/components/ui/icons';
import {Touchable} from '@/components/ui/Touchable';
import {AppText} from '@/components/ui/AppText';
import {useLeaveWhenDone} from '@/components/plant/leaving';
import {type CameraTrouble, CaptureStage} from './CaptureStage';
import {THUMB} from './PhotoThumb';

const TROUBLES: Record<CameraTrouble | 'gallery', string> = {
  denied: 'The camera is not allowed for this app.',
  missing: 'This device has no camera.',
  silent: 'The camera sends no picture. Another app may be using it.',
  insecure: 'A browser shows a live camera only over HTTPS.',
  gallery: 'The gallery is not allowed for this app.',
};

const TOO_MANY = `At most ${LIMITS.photosPerKind} photos can be added.`;

/** Over plain HTTP a browser has no live camera, but it can open the phone's camera app. */
const LIVE_CAMERA = (globalThis as {isSecureContext?: boolean}).isSecureContext !== false;

interface PhotoSourcesProps {
  /** How many more photos fit. */
  room: number;
  /** Called with the ids of photos that are compressed and safe on the device. */
  onKept(ids: string[]): unknown;
  /** Tells a form to wait, so that it is not submitted without a photo just taken. */
  onBusy?(busy: boolean): void;
  /** The thumbnails, which share its row. */
  children?: ReactNode;
}

function SourceTile({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconShape;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <AppIcon shape={icon} size={22} color={colors.primary} />
      <AppText kind="pill" color={colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Camera and gallery, and drop and paste on the web. When one fails, it offers the other. */
export function PhotoSources({room, onKept, onBusy, children}: PhotoSourcesProps): ReactElement {
  const [capturing, setCapturing] = useState(false);
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<keyof typeof TROUBLES>();
  const [problem, setProblem] = useState<string>();
  const [tooMany, setTooMany] = useState(false);
  useLeaveWhenDone(busy);
  // A photo can be removed while others are being prepared, which makes room for one more.
  const roomNow = useRef(room);
  useEffect(() => void (roomNow.current = room), [room]);

  function markBusy(now: boolean): void {
    setBusy(now);
    onBusy?.(now);
  }

  async function take(coming: Promise<PhotoSource[] | 'denied'>): Promise<void> {
    const problems = new Set<string>();
    const note = (error: unknown): [] => {
      problems.add(failureText(error));
      return [];
    };
    const sources = await coming.catch(note);
    setTrouble(sources === 'denied' ? 'gallery' : undefined);
    if (sources === 'denied') {
      return;
    }
    setProblem(undefined);
    setTooMany(false);
    markBusy(true);
    const ids: string[] = [];
    for (const source of sources) {
      if (ids.length >= roomNow.current) {
        setTooMany(true);
        break;
      }
      const id = newId();
      await keepPhoto(id, source).then(() => ids.push(id), note);
    }
    if (ids.length > 0) {
      await Promise.resolve(onKept(ids)).catch(note);
    }
    setProblem([...problems].join(' '));
    markBusy(false);
  }

  const camera = (): unknown => (LIVE_CAMERA ? setCapturing(true) : take(takeWithSystemCamera()));
  const gallery = (): Promise<void> => take(pickFromGallery(room));
  useDroppedPhotos(sources => take(Promise.resolve(sources)), useIsFocused() && !busy);

  return (
    <Column gap="sm">
      <Row wrap top>
        {children}
        {busy && (
          <ActivityIndicator
            aria-label="Preparing the photo"
            color={colors.primary}
            style={styles.tile}
          />
        )}
        {room > 0 && (
          <>
            <SourceTile label="Camera" icon={Camera} onPress={() => busy || camera()} />
            <SourceTile label="Gallery" icon={Image} onPress={() => busy || gallery()} />
          </>
        )}
      </Row>
      <FieldNote error={[problem, tooMany && room <= 0 && TOO_MANY].filter(Boolean).join(' ')} />
      {trouble && (
        <Banner tone="amber" title={TROUBLES[trouble]}>
          <Row wrap>
            {trouble === 'gallery' ? (
              <Button look="white" label="Take a photo instead" onPress={camera} />
            ) : (
              <Button look="white" label="Choose a photo instead" onPress={gallery} />
            )}
            {openCameraSettings && (
              <Button look="link" label="Open settings" onPress={openCameraSettings} />
            )}
          </Row>
        </Banner>
      )}
      {capturing && (
        <CaptureStage
          onShot={shot => take(shot.then(photo => [photo]))}
          onClose={() => setCapturing(false)}
          onTrouble={found => {
            setCapturing(false);
            setTrouble(found);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: THUMB,
    maxWidth: 200,
    minHeight: THUMB,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.zone,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.tintBorder,
    backgroundColor: colors.paleBlue,
  },
});
