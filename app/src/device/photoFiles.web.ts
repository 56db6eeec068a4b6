import {LIMITS} from '@mmt/domain';
import {openDB, type IDBPDatabase} from 'idb';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {ImageSourcePropType} from 'react-native';
import {drawUpright, toJpeg} from './photos/drawUpright';
import {failWith, JPEG_QUALITY, NO_ROOM} from './photos/refusals';

export type PhotoSource = Blob;
export type PhotoPart = Blob;

// Bytes rather than Blobs, which Safari refuses to store in a private window.
type Album = IDBPDatabase<{photos: {key: string; value: ArrayBuffer}}>;

/** Opens for each use, since Safari drops the connections of a page left in the background. */
async function inAlbum<T>(work: (album: Album) => Promise<T>): Promise<T> {
  const album: Album = await openDB('machine-maintenance-photos', 1, {
    upgrade: fresh => fresh.createObjectStore('photos'),
  });
  return work(album).finally(() => album.close());
}

export async function keepPhoto(id: string, source: PhotoSource): Promise<void> {
  const {canvas} = await drawUpright(source, LIMITS.photoEdge);
  const bytes = await (await toJpeg(canvas, JPEG_QUALITY)).arrayBuffer();
  await inAlbum(async album => {
    const write = album.transaction('photos', 'readwrite', {durability: 'strict'});
    await Promise.all([write.store.put(bytes, id), write.done]);
  }).catch(failWith(NO_ROOM));
}

export async function photoPart(id: string): Promise<PhotoPart | null> {
  const bytes = await inAlbum(album => album.get('photos', id));
  return bytes ? new File([bytes], `${id}.jpg`, {type: 'image/jpeg'}) : null;
}

export function dropPhoto(id: string): Promise<void> {
  return inAlbum(album => album.delete('photos', id));
}

/** Stays undefined while the picture can't be had, and tries again with each new `round`. */
function useBlobUrl(
  load: (signal: AbortSignal) => Promise<Blob | null>,
  round = 0,
): string | undefined {
  const [shown, setShown] = useState<{load: typeof load; uri: string}>();
  const tryAgain = useRef<() => void>(undefined);
  useEffect(() => {
    const leaving = new AbortController();
    let uri: string | undefined;
    const attempt = async (): Promise<void> => {
      const blob =
        uri || leaving.signal.aborted ? null : await load(leaving.signal).catch(() => null);
      if (blob && !uri && !leaving.signal.aborted) {
        uri = URL.createObjectURL(blob);
        setShown({load, uri});
      }
    };
    let last = Promise.resolve();
    tryAgain.current = () => void (last = last.then(attempt));
    return () => {
      leaving.abort();
      if (uri) {
        URL.revokeObjectURL(uri);
      }
    };
  }, [load]);
  useEffect(() => tryAgain.current?.(), [load, round]);
  return shown?.load === load ? shown.uri : undefined;
}

export function useKeptPhoto(id: string): string | undefined {
  return useBlobUrl(useCallback(() => photoPart(id), [id]));
}

async function download(url: string, token: string, signal?: AbortSignal): Promise<Blob | null> {
  const reply = await fetch(url, {headers: {Authorization: `Bearer ${token}`}, signal});
  return reply.ok ? reply.blob() : null;
}

export const cachePhoto: (url: string, token: string) => Promise<unknown> = download;

export function useRemotePhoto(
  url: string,
  token: string,
  round = 0,
): ImageSourcePropType | undefined {
  const uri = useBlobUrl(
    useCallback(signal => download(url, token, signal), [url, token]),
    round,
  );
  return useMemo(() => (uri ? {uri} : undefined), [uri]);
}
