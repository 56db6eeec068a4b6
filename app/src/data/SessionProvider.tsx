import {type ReactElement, type ReactNode, useMemo} from 'react';
import {Provider} from 'react-redux';
import {type SignedInAs, SignedInContext} from './sessionHooks';

/** Gives the hooks of this folder their sign-in and its store. */
export function SessionProvider({
  session,
  signOut,
  children,
}: SignedInAs & {children: ReactNode}): ReactElement {
  const signedIn = useMemo(() => ({session, signOut}), [session, signOut]);
  return (
    <SignedInContext value={signedIn}>
      <Provider store={session.store}>{children}</Provider>
    </SignedInContext>
  );
}
