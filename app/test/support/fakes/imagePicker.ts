import type {ImagePickerResponse} from 'react-native-image-picker';
import {phone, writeTemporary} from '../hardware';
import {plainPhoto} from '../pictures';

const picked = (bytes: Buffer) => ({
  uri: `file://${writeTemporary(bytes)}`,
  fileSize: bytes.length,
});

export async function launchImageLibrary(): Promise<ImagePickerResponse> {
  if (phone.gallery === 'denied') {
    return {errorCode: 'permission'};
  }
  return phone.gallery.length > 0 ? {assets: phone.gallery.map(picked)} : {didCancel: true};
}

export async function launchCamera(): Promise<ImagePickerResponse> {
  const {fitted, allowed, shot} = phone.camera;
  if (!fitted || !allowed) {
    return {errorCode: fitted ? 'permission' : 'camera_unavailable'};
  }
  return {assets: [picked(shot ?? (await plainPhoto()))]};
}
