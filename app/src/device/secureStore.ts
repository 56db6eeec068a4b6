import * as Keychain from 'react-native-keychain';

const ITEM = {service: 'org.machinemaintenance.signin'};

export async function readSecret(): Promise<string | null> {
  const item = await Keychain.getGenericPassword(ITEM);
  return item ? item.password : null;
}

/** Null removes it. "This device only" keeps it out of backups. */
export async function writeSecret(secret: string | null): Promise<void> {
  await (secret === null
    ? Keychain.resetGenericPassword(ITEM)
    : Keychain.setGenericPassword('signin', secret, {
        ...ITEM,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }));
}
