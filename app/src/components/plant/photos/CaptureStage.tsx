import {type ReactElement, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraState, Shutter} from '@/device/camera/contract';
import {CameraView} from '@/device/CameraView';
import type {PhotoSource} from '@/device/photoFiles';
import {colors, radii} from '@/theme/tokens';
import {FooterTouchable} from '@/components/ui/FooterTouchable';
import {FullScreen} from './FullScreen';

export type CameraTrouble = Exclude<CameraState, 'starting' | 'live'>;

interface CaptureStageProps {
  onShot(photo: Promise<PhotoSource>): void;
  onTrouble(trouble: CameraTrouble): void;
  onClose(): void;
}

export function CaptureStage({onShot, onTrouble, onClose}: CaptureStageProps): ReactElement {
  const camera = useRef<Shutter<PhotoSource>>(null);
  const [ready, setReady] = useState(false);
  const shoot = (): void => {
    if (camera.current) {
      setReady(false);
      onShot(camera.current.capture().finally(onClose));
    }
  };
  return (
    <FullScreen
      title="Take a photo"
      onClose={onClose}
      controls={
        <FooterTouchable aria-label="Shutter" disabled={!ready} onPress={shoot} style={styles.ring}>
          <View style={[styles.shutter, !ready && styles.waiting]} />
        </FooterTouchable>
      }
    >
      <CameraView
        ref={camera}
        active
        torch={false}
        onState={state =>
          state === 'starting' || state === 'live' ? setReady(state === 'live') : onTrouble(state)
        }
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  ring: {padding: 4, borderWidth: 4, borderColor: colors.white, borderRadius: radii.round},
  shutter: {width: 64, height: 64, borderRadius: radii.round, backgroundColor: colors.white},
  waiting: {opacity: 0.4},
});
