import {Component} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {CameraProps, Code, CodeScanner} from 'react-native-vision-camera';
import {phone, writeTemporary} from '../hardware';
import {plainPhoto} from '../pictures';

const DEVICE = {id: 'back', hasTorch: true, neutralZoom: 2};
const SENSOR = {width: 1920, height: 1080};
const LAYOUT = {nativeEvent: {layout: {x: 0, y: 0, width: 358, height: 358}}} as LayoutChangeEvent;

export const useCameraDevice = () => (phone.camera.fitted ? DEVICE : undefined);

export const useCodeScanner = (scanner: CodeScanner) => scanner;

export class Camera extends Component<CameraProps> {
  static getCameraPermissionStatus = () => (phone.camera.granted ? 'granted' : 'not-determined');

  static async requestCameraPermission() {
    phone.camera.granted = phone.camera.allowed;
    return phone.camera.granted ? 'granted' : 'denied';
  }

  override componentDidMount() {
    this.componentDidUpdate();
    this.props.onLayout?.(LAYOUT);
    if (phone.camera.sendsFrames) {
      this.props.onPreviewStarted?.();
    }
  }

  override componentDidUpdate() {
    const {torch, zoom, codeScanner} = this.props;
    const wanted = (code: Code) => codeScanner?.codeTypes.some(type => type === code.type);
    phone.camera.running = {
      torch: torch === 'on',
      zoom,
      deliver: codes => codeScanner?.onCodeScanned(codes.filter(wanted), SENSOR),
    };
  }

  override componentWillUnmount() {
    phone.camera.running = undefined;
  }

  async takePhoto() {
    return {path: writeTemporary(phone.camera.shot ?? (await plainPhoto()))};
  }

  override render() {
    return null;
  }
}
