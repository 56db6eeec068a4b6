import type {ImagePickerResponse} from 'react-native-image-picker';
import type {PhotoSource} from '@/device/photoFiles';

export function sourcesOf({assets = [], errorCode}: ImagePickerResponse): PhotoSource[] {
  if (errorCode) {
    throw new Error(
      {
        camera_unavailable: 'This device has no camera. Choose a photo from the gallery.',
        permission: 'The camera is switched off for this app. Allow it in the phone’s settings.',
        others: 'The photo could not be opened. Try again, or choose another.',
      }[errorCode],
    );
  }
  return assets.flatMap(({uri, fileSize, width, height}) =>
    uri ? [{uri, size: fileSize, width, height}] : [],
  );
}
