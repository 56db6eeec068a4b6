import {type ReactElement, useState, useSyncExternalStore} from 'react';
import {LoadFailed} from '@/components/ui/EmptyView';
import {Button} from '@/components/ui/Buttons';
import {Backdrop} from '@/components/ui/Gradients';
import {useProfileFetching} from '@/data/accountHooks';
import {useProfile, useSignOut} from '@/data/sessionHooks';
import {SessionManager} from '@/data/SessionManager';
import {SessionProvider} from '@/data/SessionProvider';
import {addressIsAsked} from '@/device/serverAddress';
import {EntryFrame} from '@/screens/entry/EntryFrame';
import {lazyComponent} from '@/components/ui/lazyComponent';
import {PlantNavigator} from './PlantNavigator';

const AddressScreen = lazyComponent(
  async () => (await import('@/screens/entry/AddressScreen')).AddressScreen,
);
const SignInScreen = lazyComponent(
  async () => (await import('@/screens/entry/SignInScreen')).SignInScreen,
);
const PairingScreen = lazyComponent(
  async () => (await import('@/screens/entry/PairingScreen')).PairingScreen,
);
const LinkScreen = lazyComponent(
  async () => (await import('@/screens/entry/LinkScreen')).LinkScreen,
);
const NameScreen = lazyComponent(
  async () => (await import('@/screens/entry/NameScreen')).NameScreen,
);
const JoinScreen = lazyComponent(
  async () => (await import('@/screens/entry/JoinScreen')).JoinScreen,
);

function AwaitProfile(): ReactElement {
  const {error, refresh} = useProfileFetching();
  const signOut = useSignOut();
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
  const profile = useProfile();
  if (!profile) {
    return <AwaitProfile />;
  }
  const {named, active, guest} = profile.user;
  // The request form asks a guest's name.
  if (!named && active && !guest) {
    return <NameScreen profile={profile} />;
  }
  return profile.organization ? <PlantNavigator /> : <JoinScreen profile={profile} />;
}

/** The navigator mounts only after sign-in, so a link opened before then is still followed. */
export function SessionGate(): ReactElement {
  const [manager] = useState(() => new SessionManager());
  const state = useSyncExternalStore(manager.start, manager.current);
  // Pairing stands in for one state, and so ends with it.
  const [pairingFor, setPairingFor] = useState<object>();
  const pair = (): void => setPairingFor(state);
  if (pairingFor === state) {
    return (
      <PairingScreen
        ownAddress={state.stage === 'signIn' && !addressIsAsked ? state.address : undefined}
        onSignedIn={manager.signIn}
        onBack={() => setPairingFor(undefined)}
      />
    );
  }
  switch (state.stage) {
    case 'starting':
      return <Backdrop />;
    case 'address':
      return (
        <AddressScreen previous={state.previous} onAddress={manager.takeAddress} onPair={pair} />
      );
    case 'signIn':
      return (
        <SignInScreen
          address={state.address}
          why={state.why}
          onSignedIn={signedIn => manager.signIn(state.address, signedIn)}
          onChangeAddress={() => manager.askAddress(state.address)}
          onPair={pair}
        />
      );
    case 'link':
      return (
        <LinkScreen
          {...state}
          onFollow={() => manager.openPage(true)}
          onIgnore={manager.ignoreLink}
        />
      );
    case 'unreadable':
      return (
        <EntryFrame title="Machine Maintenance">
          <LoadFailed
            message="What this device has stored could not be read. None of it has been changed."
            onRetry={state.retry}
          />
        </EntryFrame>
      );
    case 'inside':
      return (
        <SessionProvider key={state.id} session={state.session} signOut={manager.signOut}>
          <Admitted />
        </SessionProvider>
      );
  }
}
