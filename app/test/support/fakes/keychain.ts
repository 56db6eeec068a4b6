import {phone} from '../hardware';

type Item = {service: string};

export const ACCESSIBLE = {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly'};

export const getGenericPassword = async ({service}: Item) =>
  phone.keychain.has(service) && {password: phone.keychain.get(service)};

export const setGenericPassword = async (_user: string, password: string, {service}: Item) =>
  phone.keychain.set(service, password);

export const resetGenericPassword = async ({service}: Item) => phone.keychain.delete(service);
