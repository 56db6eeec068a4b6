import sharp from 'sharp';
import {readFile, writeTemporary} from '../hardware';

async function createResizedImage(uri: string, width: number, height: number) {
  const {data, info} = await sharp(readFile(uri))
    .autoOrient()
    .resize(width, height, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer({resolveWithObject: true});
  const path = writeTemporary(data);
  return {path, uri: `file://${path}`, size: info.size, width: info.width, height: info.height};
}

export default {createResizedImage};
