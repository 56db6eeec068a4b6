import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {NO_SHOT, type CameraProps, type CameraState, type Shutter} from './camera/contract';
import {useBrowserCamera} from './camera/useBrowserCamera';
import {useForeground} from './camera/useForeground';
import {watchForCodes} from './camera/watchForCodes';
import {chooseFiles} from './photos/chooseFiles';
import {blankSheet, toJpeg} from './photos/drawUpright';

export type {CameraState};
export type CameraHandle = Shutter<Blob>;

/** A page cannot open the browser's own settings. */
export const openCameraSettings: (() => void) | null = null;

export const takeWithSystemCamera = (): Promise<Blob[]> =>
  chooseFiles({multiple: false, capture: 'environment'});

export function CameraView({
  active,
  torch,
  onState,
  onCodes,
  onReaderFailed,
  ref,
}: CameraProps<Blob>): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const {state, track} = useBrowserCamera(video, useForeground() && active);

  const abilities = track?.getCapabilities();
  const hasTorch = abilities !== undefined && 'torch' in abilities && Boolean(abilities.torch);
  const report = useEffectEvent(onState);
  useEffect(() => report(state, hasTorch), [state, hasTorch]);

  useEffect(() => {
    if (hasTorch) {
      // It fails only when the camera has just been released, and then the torch is off anyway.
      track?.applyConstraints({advanced: [{torch} as MediaTrackConstraintSet]}).catch(() => {});
    }
  }, [track, hasTorch, torch]);

  const scanning = onCodes !== undefined && state === 'live';
  const found = useEffectEvent((texts: string[]) => onCodes?.(texts));
  const failed = useEffectEvent((error: Error) => onReaderFailed?.(error));
  useEffect(() => {
    if (scanning && video.current) {
      return watchForCodes(video.current, found, failed);
    }
  }, [scanning]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current?.videoWidth) {
        throw new Error(NO_SHOT);
      }
      const sheet = blankSheet(video.current.videoWidth, video.current.videoHeight);
      sheet.drawImage(video.current, 0, 0);
      return toJpeg(sheet.canvas, 0.95);
    },
  }));

  return <video ref={video} autoPlay muted playsInline aria-hidden tabIndex={-1} style={FILL} />;
}

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
