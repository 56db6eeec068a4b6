import type {ImageSourcePropType} from 'react-native';
import {type PhotoRef, photoUrl} from '@/api/photoUrl';
import {useRemotePhoto} from '@/device/photoFiles';
import {useStoreSelector, useUserSession} from './sessionHooks';

export type {PhotoRef};

/** An uploaded photo, or its thumbnail. One that could not be had is tried again on reconnecting. */
export function useStoredPhoto(photo: PhotoRef, whole = false): ImageSourcePropType | undefined {
  const {address, token = ''} = useUserSession().client;
  const connections = useStoreSelector(state => state.connection.count);
  return useRemotePhoto(photoUrl(address, photo, whole), token, connections);
}
