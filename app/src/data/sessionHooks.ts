import type {Actor, Organization, CurrentUser, Profile} from '@mmt/domain';
import {createContext, useCallback, useContext} from 'react';
import {useSelector} from 'react-redux';
import {moneyText} from '@/format/numbers';
import {currentActor} from '@/sync/lookups';
import type {StoreState} from '@/sync/userStore';
import type {UserSession} from '@/sync/UserSession';

export interface SignedInAs {
  session: UserSession;
  signOut(): Promise<void>;
}

export const SignedInContext = createContext<SignedInAs | null>(null);

function present<T>(value: T | null | undefined, what: string): T {
  if (!value) {
    throw new Error(`This screen needs ${what}.`);
  }
  return value;
}

export const useSignedIn = (): SignedInAs => present(useContext(SignedInContext), 'a sign-in');

export const useUserSession = (): UserSession => useSignedIn().session;

export const useStoreSelector = useSelector.withTypes<StoreState>();

export const useMe = (): CurrentUser & Actor =>
  present(useStoreSelector(currentActor), 'a profile');

export const useOrganization = (): Organization =>
  present(
    useStoreSelector(state => state.profile.current?.organization),
    'an organization',
  );

/** Undefined only on a device that has not heard from the server since signing in. */
export const useProfile = (): Profile | undefined =>
  useStoreSelector(state => state.profile.current);

export const useSignOut = (): SignedInAs['signOut'] => useSignedIn().signOut;

export const useServerAddress = (): string => useUserSession().client.address;

/** Tries the server at once, whatever waits are running. */
export function useSyncNow(): () => Promise<void> {
  const session = useUserSession();
  return useCallback(() => session.syncNow(), [session]);
}

export const useOnline = (): boolean => useStoreSelector(state => state.connection.online);

/** Writes an amount in the organization's currency, and a hidden one as nothing. */
export function useMoney(): (amount: number | null) => string {
  const {currency} = useOrganization();
  return useCallback(amount => (amount === null ? '' : moneyText(amount, currency)), [currency]);
}
