import {type ReactElement, useMemo, useState, useSyncExternalStore} from 'react';
import {Provider} from 'react-redux';
import {LoadFailed} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Backdrop} from '@/components/ui/Gradients';
import {SessionManager} from '@/data/SessionManager';
import {useCachedTopic} from '@/data/useCachedTopic';
import {SignedInContext, useStoreSelector, useSignedIn} from '@/data/sessionHooks';
import {EntryFrame} from '@/screens/entry/EntryFrame';
import type {UserSession} from '@/sync/UserSession';
import {lazyComponent} from '@/components/ui/lazyComponent';
import {PlantNavigator} from './PlantNavigator';

const AddressScreen = lazyComponent(
  async () => (await import('@/screens/entry/AddressScreen')).AddressScreen,
);
const SignInScreen = lazyComponent(
  async () => (await import('@/screens/entry/SignInScreen')).SignInScreen,
);
const NameScreen = lazyComponent(
  async () => (await import('@/screens/entry/NameScreen')).NameScreen,
);
const JoinScreen = lazyComponent(
  async () => (await import('@/screens/entry/JoinScreen')).JoinScreen,
);

function AwaitProfile(): ReactElement {
  const {error, refresh} = useCachedTopic('profile', false);
  const {signOut} = useSignedIn();
  return error ? (
    <EntryFrame title="Machine Maintenance">
      <LoadFailed message={error} onRetry={refresh} />
      <Button look="link" label="Sign out" onPress={signOut} />
    </EntryFrame>
  ) : (
    <Backdrop />
  );
}

function Admitted(): ReactElement {
  const profile = useStoreSelector(state => state.profile.current);
  if (!profile) {
    return <AwaitProfile />;
  }
  if (!profile.user.named) {
    return <NameScreen profile={profile} />;
  }
  return profile.organization ? <PlantNavigator /> : <JoinScreen profile={profile} />;
}

function Inside({
  session,
  signOut,
}: {
  session: UserSession;
  signOut(): Promise<void>;
}): ReactElement {
  const signedIn = useMemo(() => ({session, signOut}), [session, signOut]);
  return (
    <SignedInContext value={signedIn}>
      <Provider store={session.store}>
        <Admitted />
      </Provider>
    </SignedInContext>
  );
}

/** The navigator mounts only after sign-in, so a link opened before then is still followed. */
export function SessionGate(): ReactElement {
  const [storePersistor] = useState(() => new SessionManager());
  const state = useSyncExternalStore(storePersistor.start, storePersistor.current);
  switch (state.stage) {
    case 'starting':
      return <Backdrop />;
    case 'address':
      return <AddressScreen previous={state.previous} onAddress={storePersistor.takeAddress} />;
    case 'signIn':
      return (
        <SignInScreen
          address={state.address}
          why={state.why}
          onSignedIn={signedIn => storePersistor.signIn(state.address, signedIn)}
          onChangeAddress={() => storePersistor.askAddress(state.address)}
        />
      );
    case 'inside':
      return (
        <Inside
          key={state.session.client.token}
          session={state.session}
          signOut={storePersistor.signOut}
        />
      );
  }
}
