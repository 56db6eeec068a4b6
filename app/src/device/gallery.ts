import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoSource} from './photoFiles';
import {sourcesOf} from './photos/pickerReply';

/** Older Android and browsers can't hold a choice to `most`, so more than that may come back. */
export async function pickFromGallery(most: number): Promise<PhotoSource[] | 'denied'> {
  const reply = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    assetRepresentationMode: 'compatible',
  });
  return reply.errorCode === 'permission' ? 'denied' : sourcesOf(reply);
}

/** Nothing is dropped or pasted on a phone. */
export function useDroppedPhotos(
  _onPhotos: (sources: PhotoSource[]) => void,
  _enabled: boolean,
): void {}
