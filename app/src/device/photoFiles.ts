import ImageResizer from '@bam.tech/react-native-image-resizer';
import {DocumentDirectoryPath, exists, mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {LIMITS} from '@mmt/domain';
import {useMemo} from 'react';
import {Image, type ImageSourcePropType} from 'react-native';
import {
  failWith,
  JPEG_QUALITY,
  NO_ROOM,
  refuseHeavyPhoto,
  refuseHugePhoto,
  UNREADABLE,
} from './photos/refusals';

export interface PhotoSource {
  uri: string;
  /** In bytes. Known for a chosen file, but not for a shot from the app's own camera. */
  size?: number;
  width?: number;
  height?: number;
}

export type PhotoPart = Blob | {uri: string; type: string; name: string};

const FOLDER = `${DocumentDirectoryPath}/photos`;

// Never stored: iOS moves an app's folder with each update.
const pathOf = (id: string): string => `${FOLDER}/${id}.jpg`;
const uriOf = (id: string): string => `file://${pathOf(id)}`;

export async function keepPhoto(id: string, source: PhotoSource): Promise<void> {
  refuseHeavyPhoto(source.size ?? 0);
  refuseHugePhoto(source.width ?? 0, source.height ?? 0);
  const smaller = await ImageResizer.createResizedImage(
    source.uri,
    LIMITS.photoEdge,
    LIMITS.photoEdge,
    'JPEG',
    JPEG_QUALITY * 100,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  ).catch(failWith(UNREADABLE));

  // The resizer writes to the cache, which the system empties when it likes.
  await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true})
    .then(() => moveFile(smaller.path, pathOf(id)))
    .catch(failWith(NO_ROOM));
}

export async function photoPart(id: string): Promise<PhotoPart | null> {
  return (await exists(pathOf(id)))
    ? {uri: uriOf(id), type: 'image/jpeg', name: `${id}.jpg`}
    : null;
}

export async function dropPhoto(id: string): Promise<void> {
  if (await exists(pathOf(id))) {
    await unlink(pathOf(id));
  }
}

export function useKeptPhoto(id: string): string | undefined {
  return uriOf(id);
}

/** Brings a photo into the system's cache. `Image.prefetch` cannot send the token. */
export const cachePhoto = (url: string, token: string): Promise<unknown> =>
  Image.getSizeWithHeaders(url, {Authorization: `Bearer ${token}`});

/** The system's Image fetches it, and is the one to try again. */
export function useRemotePhoto(
  url: string,
  token: string,
  _round = 0,
): ImageSourcePropType | undefined {
  // Android's Image sends headers only when the source is a list.
  return useMemo(() => [{uri: url, headers: {Authorization: `Bearer ${token}`}}], [url, token]);
}
