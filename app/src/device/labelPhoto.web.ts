import {readPhoto} from './barcodes/decoderLink';
import {PHOTO_EDGE} from './barcodes/greyPicture';
import {chooseFiles} from './photos/chooseFiles';
import {drawUpright} from './photos/drawUpright';

/** Lets the person take or choose a photo, and gives the codes in it. */
export async function readLabelPhoto(onChosen: () => void): Promise<string[] | 'cancelled'> {
  const [photo] = await chooseFiles({multiple: false});
  if (!photo) {
    return 'cancelled';
  }
  onChosen();
  return readPhoto(await drawUpright(photo, PHOTO_EDGE));
}
