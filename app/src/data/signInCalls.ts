import type {GuestSignedIn, SignedIn} from '@mmt/domain';
import {AppState, Platform} from 'react-native';
import {ApiClient} from '@/api/ApiClient';

// No one is signed in yet, so there is no store for these calls to go through.

const post = <T>(address: string, url: string, data: object, token?: string): Promise<T> =>
  new ApiClient(address, token).call({method: 'POST', url, data});

export const askForCode = (address: string, email: string): Promise<void> =>
  post(address, '/auth/code', {email});

export const redeemCode = (address: string, email: string, code: string): Promise<SignedIn> =>
  post(address, '/auth/verify', {email, code});

export const redeemLink = (address: string, key: string): Promise<SignedIn> =>
  post(address, '/auth/link', {key});

export const openPoster = (address: string, key: string, token?: string): Promise<GuestSignedIn> =>
  post(address, '/auth/poster', {key}, token);

/** iOS refuses a first call to the local network while it asks for permission (Apple's TN3179). */
const ASKS_PERMISSION = Platform.OS === 'ios';
const TRIES = ASKS_PERMISSION ? 3 : 1;
const PAUSE_MS = 1000;

export const NO_SERVER = `No maintenance server answers there. Check the address and the Wi-Fi${
  ASKS_PERMISSION ? ', and that Local Network is on for this app in Settings' : ''
}.`;

/** The app is not active while a question of the system covers it. */
async function pauseForAnswer(): Promise<void> {
  do {
    await new Promise<void>(resolve => setTimeout(resolve, PAUSE_MS));
  } while (AppState.currentState === 'inactive');
}

/** The first of these addresses at which a maintenance server answers. */
export async function findServer(addresses: string[], tries = TRIES): Promise<string | undefined> {
  for (const address of addresses) {
    if (await new ApiClient(address).call({url: '/health'}).catch(() => undefined)) {
      return address;
    }
  }
  return tries > 1 ? pauseForAnswer().then(() => findServer(addresses, tries - 1)) : undefined;
}
