import {useEffect, useState, type RefObject} from 'react';
import {SILENT_AFTER_MS, type CameraState} from './contract';

export interface BrowserCamera {
  state: CameraState;
  track?: MediaStreamTrack;
}

const WANTED = {facingMode: 'environment', width: {ideal: 1920}, height: {ideal: 1080}};

const REFUSALS: Record<string, CameraState> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

/** Plays the back camera in `screen` while `running`, and says how that is going. */
export function useBrowserCamera(
  screen: RefObject<HTMLVideoElement | null>,
  running: boolean,
): BrowserCamera {
  const [camera, setCamera] = useState<BrowserCamera>({state: 'starting'});

  useEffect(() => {
    const video = screen.current;
    if (!running || !video) {
      return;
    }
    if (!window.isSecureContext) {
      setCamera({state: 'insecure'});
      return;
    }
    let release: (() => void) | undefined;
    let left = false;

    const play = (stream: MediaStream): void => {
      const [track] = stream.getVideoTracks();
      if (left) {
        track?.stop();
        return;
      }
      let frame = 0;
      let silence: ReturnType<typeof setTimeout> | undefined;
      const awaitFrame = (): void => {
        clearTimeout(silence);
        silence = setTimeout(() => setCamera({state: 'silent'}), SILENT_AFTER_MS);
        frame = video.requestVideoFrameCallback(() => {
          setCamera(now => (now.state === 'live' ? now : {state: 'live', track}));
          awaitFrame();
        });
      };
      video.srcObject = stream;
      awaitFrame();
      release = () => {
        clearTimeout(silence);
        video.cancelVideoFrameCallback(frame);
        video.srcObject = null;
        track?.stop();
      };
    };

    navigator.mediaDevices.getUserMedia({video: WANTED}).then(play, (error: Error) => {
      if (!left) {
        setCamera({state: REFUSALS[error.name] ?? 'silent'});
      }
    });
    return () => {
      left = true;
      release?.();
      setCamera({state: 'starting'});
    };
  }, [running, screen]);

  return camera;
}
