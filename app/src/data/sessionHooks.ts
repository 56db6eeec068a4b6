import type {Actor, Organization, CurrentUser} from '@mmt/domain';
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

export const useOnline = (): boolean => useStoreSelector(state => state.connection.online);

/** Writes an amount in the organization's currency, and a hidden one as nothing. */
export function useMoney(): (amount: number | null) => string {
  const {currency} = useOrganization();
  return useCallback(amount => (amount === null ? '' : moneyText(amount, currency)), [currency]);
}
