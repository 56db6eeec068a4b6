import {type ReactElement, useMemo, useState, useSyncExternalStore} from 'react';
import {Provider} from 'react-redux';
import {LoadFailed} from '../components/ui/Blank';
import {Button} from '../components/ui/Buttons';
import {Backdrop} from '../components/ui/Gradients';
import {Gatekeeper} from '../data/Gatekeeper';
import {useMirrored} from '../data/useMirrored';
import {SignedInContext, usePersonal, useSignedIn} from '../data/workspaceHooks';
import {EntryFrame} from '../screens/entry/EntryFrame';
import type {Workspace} from '../sync/Workspace';
import {lazily} from '../components/ui/lazily';
import {PlantNavigator} from './PlantNavigator';

const AddressScreen = lazily(
  async () => (await import('../screens/entry/AddressScreen')).AddressScreen,
);
const SignInScreen = lazily(
  async () => (await import('../screens/entry/SignInScreen')).SignInScreen,
);
const NameScreen = lazily(async () => (await import('../screens/entry/NameScreen')).NameScreen);
const JoinScreen = lazily(async () => (await import('../screens/entry/JoinScreen')).JoinScreen);

function AwaitProfile(): ReactElement {
  const {error, refresh} = useMirrored('profile', false);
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
  const profile = usePersonal(state => state.profile.current);
  if (!profile) {
    return <AwaitProfile />;
  }
  if (!profile.user.named) {
    return <NameScreen profile={profile} />;
  }
  return profile.organization ? <PlantNavigator /> : <JoinScreen profile={profile} />;
}

function Inside({
  workspace,
  signOut,
}: {
  workspace: Workspace;
  signOut(): Promise<void>;
}): ReactElement {
  const signedIn = useMemo(() => ({workspace, signOut}), [workspace, signOut]);
  return (
    <SignedInContext value={signedIn}>
      <Provider store={workspace.store}>
        <Admitted />
      </Provider>
    </SignedInContext>
  );
}

/** The navigator mounts only after sign-in, so a link opened before then is still followed. */
export function Gate(): ReactElement {
  const [keeper] = useState(() => new Gatekeeper());
  const state = useSyncExternalStore(keeper.start, keeper.current);
  switch (state.stage) {
    case 'starting':
      return <Backdrop />;
    case 'address':
      return <AddressScreen previous={state.previous} onAddress={keeper.takeAddress} />;
    case 'signIn':
      return (
        <SignInScreen
          address={state.address}
          why={state.why}
          onSignedIn={signedIn => keeper.signIn(state.address, signedIn)}
          onChangeAddress={() => keeper.askAddress(state.address)}
        />
      );
    case 'inside':
      return (
        <Inside
          key={state.workspace.http.token}
          workspace={state.workspace}
          signOut={keeper.signOut}
        />
      );
  }
}
