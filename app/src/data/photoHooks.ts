import type {Attachment} from '@mmt/domain';
import type {ImageSourcePropType} from 'react-native';
import {photoUrl} from '@/api/orders/photoUrl';
import {useRemotePhoto} from '@/device/photoFiles';
import {useStoreSelector, useUserSession} from './sessionHooks';

/** An uploaded photo, or its thumbnail. One that could not be had is tried again on reconnecting. */
export function useStoredPhoto(
  photo: Pick<Attachment, 'id' | 'workOrderId'>,
  whole = false,
): ImageSourcePropType | undefined {
  const {address, token = ''} = useUserSession().client;
  const connections = useStoreSelector(state => state.connection.count);
  return useRemotePhoto(photoUrl(address, photo, whole), token, connections);
}
