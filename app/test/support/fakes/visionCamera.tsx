import {Component} from 'react';
import type {CameraProps, Code, CodeScanner} from 'react-native-vision-camera';
import {phone, writeTemporary} from '../hardware';
import {plainPhoto} from '../pictures';

const DEVICE = {id: 'back', hasTorch: true};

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
    if (phone.camera.sendsFrames) {
      this.props.onPreviewStarted?.();
    }
  }

  override componentDidUpdate() {
    const {torch, codeScanner} = this.props;
    const wanted = (code: Code) => codeScanner?.codeTypes.some(type => type === code.type);
    phone.camera.running = {
      torch: torch === 'on',
      deliver: codes => codeScanner?.onCodeScanned(codes.filter(wanted), {width: 1, height: 1}),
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
