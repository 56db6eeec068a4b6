import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Linking, Platform, StyleSheet} from 'react-native';
import {launchCamera} from 'react-native-image-picker';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type CodeType,
  type DeviceFilter,
} from 'react-native-vision-camera';
import {startAgreement} from './barcodes/agreement';
import {isInView} from './camera/codeInView';
import {
  NO_SHOT,
  SILENT_AFTER_MS,
  type CameraProps,
  type CameraState,
  type Shutter,
} from './camera/contract';
import {useForeground} from './camera/useForeground';
import type {PhotoSource} from './photoFiles';
import {sourcesOf} from './photos/pickerReply';
import {failWith} from './photos/refusals';

export type {CameraState};
export type CameraHandle = Shutter<PhotoSource>;

const SQUARE_CODES: CodeType[] = ['qr', 'data-matrix'];
const CODES: CodeType[] = [
  ...SQUARE_CODES,
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];

/** A Pro iPhone's main lens focuses from 20 cm. Given both, iOS takes the other for what is closer. */
const LENSES = Platform.select<DeviceFilter>({
  ios: {physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera']},
});

export const openCameraSettings: (() => void) | null = () => {
  void Linking.openSettings();
};

export async function takeWithSystemCamera(): Promise<PhotoSource[]> {
  return sourcesOf(await launchCamera({mediaType: 'photo', cameraType: 'back'}));
}

/** Undefined until the person has answered. */
function useCameraAllowed(running: boolean): boolean | undefined {
  const [allowed, setAllowed] = useState<boolean>();
  const asked = useRef(false);
  useEffect(() => {
    if (!running) {
      return;
    }
    // Android's prompt itself sends the app to the background, so asking on each return would loop.
    if (Camera.getCameraPermissionStatus() === 'granted') {
      setAllowed(true);
    } else if (!asked.current) {
      asked.current = true;
      Camera.requestCameraPermission().then(
        answer => setAllowed(answer === 'granted'),
        () => setAllowed(false),
      );
    }
  }, [running]);
  return allowed;
}

export function CameraView({
  active,
  torch,
  onState,
  onCodes,
  ref,
}: CameraProps<PhotoSource>): ReactElement | null {
  const running = useForeground() && active;
  const allowed = useCameraAllowed(running);
  const back = useCameraDevice('back', LENSES);
  const front = useCameraDevice('front');
  const device = back ?? front;
  const camera = useRef<Camera>(null);
  const view = useRef({width: 0, height: 0});
  const [picture, setPicture] = useState<'starting' | 'live' | 'silent'>('starting');
  const [agree] = useState(startAgreement);

  const showing = running && allowed === true && device !== undefined;
  useEffect(() => {
    if (!showing) {
      return;
    }
    const giveUp = setTimeout(
      () => setPicture(now => (now === 'starting' ? 'silent' : now)),
      SILENT_AFTER_MS,
    );
    return () => {
      clearTimeout(giveUp);
      setPicture('starting');
    };
  }, [showing]);

  const state: CameraState =
    allowed === false ? 'denied' : allowed && !device ? 'missing' : picture;
  const hasTorch = state === 'live' && device?.hasTorch === true;
  const report = useEffectEvent(onState);
  useEffect(() => report(state, hasTorch), [state, hasTorch]);

  const latestOnCodes = useRef(onCodes);
  useEffect(() => {
    latestOnCodes.current = onCodes;
  });
  const codeScanner = useCodeScanner({
    codeTypes: CODES,
    onCodeScanned: (codes, sensor) => {
      const shown = codes.filter(code => isInView(code, sensor, view.current));
      const readings = shown.flatMap(({value, type}) =>
        value ? [{text: value, linear: !SQUARE_CODES.some(square => square === type)}] : [],
      );
      const texts = agree(readings, Date.now());
      if (texts.length > 0) {
        latestOnCodes.current?.(texts);
      }
    },
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      const shot = await camera.current?.takePhoto().catch(failWith(NO_SHOT));
      if (!shot) {
        throw new Error(NO_SHOT);
      }
      // Android gives a path and iOS a URL.
      return {uri: shot.path.startsWith('file:') ? shot.path : `file://${shot.path}`};
    },
  }));

  return showing ? (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      // Two lenses would start on the ultra-wide one.
      zoom={device.neutralZoom}
      isActive
      onLayout={({nativeEvent}) => (view.current = nativeEvent.layout)}
      photo={!onCodes}
      codeScanner={onCodes && codeScanner}
      torch={torch && hasTorch ? 'on' : 'off'}
      enableZoomGesture
      // A surface view ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      onPreviewStarted={() => setPicture('live')}
      onError={() => setPicture('silent')}
    />
  ) : null;
}
