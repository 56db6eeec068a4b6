import type {Organization, Self} from '@mmt/domain';
import {createContext, useCallback, useContext} from 'react';
import {useSelector} from 'react-redux';
import {moneyText} from '../format/numbers';
import type {PersonalState} from '../sync/personalStore';
import type {Workspace} from '../sync/Workspace';

export interface SignedInAs {
  workspace: Workspace;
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

export const useWorkspace = (): Workspace => useSignedIn().workspace;

export const usePersonal = useSelector.withTypes<PersonalState>();

export const useMe = (): Self =>
  present(
    usePersonal(state => state.profile.current?.user),
    'a profile',
  );

export const useOrganization = (): Organization =>
  present(
    usePersonal(state => state.profile.current?.organization),
    'an organization',
  );

export const useOnline = (): boolean => usePersonal(state => state.connection.online);

/** Writes an amount in the organization's currency. */
export function useMoney(): (amount: number) => string {
  const {currency} = useOrganization();
  return useCallback(amount => moneyText(amount, currency), [currency]);
}
