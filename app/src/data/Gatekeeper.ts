import type {Profile, SignedIn} from '@mmt/domain';
import type {Failure} from '../api/Http';
import {hideAllToasts} from '../components/ui/toasts';
import {readSecret, writeSecret} from '../device/secureStore';
import {readAddress, writeAddress} from '../device/serverAddress';
import {revokeToken} from '../sync/revokeToken';
import {type SignInKeys, Workspace} from '../sync/Workspace';
import {thisDevice} from './thisDevice';

export type GateState =
  | {stage: 'starting'}
  | {stage: 'address'; previous?: string}
  | {stage: 'signIn'; address: string; why?: string}
  | {stage: 'inside'; workspace: Workspace};

const SIGN_IN_TOPIC = 'sign-in';

/** Decides who is using the device, and opens and closes their workspace. */
export class Gatekeeper {
  private state: GateState = {stage: 'starting'};
  private workspace?: Workspace;
  private listener?: () => void;

  readonly current = (): GateState => this.state;

  readonly start = (listener: () => void): (() => void) => {
    this.listener = listener;
    void this.resume();
    const stopWatching = thisDevice.watchOtherTabs(SIGN_IN_TOPIC, () => void this.resume());
    return () => {
      stopWatching();
      void this.workspace?.close(false);
      this.workspace = undefined;
    };
  };

  readonly askAddress = (previous: string): void => this.show({stage: 'address', previous});

  readonly takeAddress = async (address: string): Promise<void> => {
    await writeAddress(address);
    this.show({stage: 'signIn', address});
  };

  readonly signIn = async (address: string, {token, ...profile}: SignedIn): Promise<void> => {
    const keys: SignInKeys = {address, token, userId: profile.user.id, profile};
    await writeSecret(JSON.stringify(keys));
    thisDevice.tellOtherTabs(SIGN_IN_TOPIC);
    await this.enter(keys, profile);
  };

  readonly signOut = async (): Promise<void> => {
    const {workspace} = this;
    this.workspace = undefined;
    if (workspace) {
      void revokeToken(workspace.http, thisDevice);
    }
    await this.leave(workspace);
  };

  /** Follows the stored sign-in, which another browser tab may have changed. */
  private async resume(): Promise<void> {
    // Android can lose the key to its keychain entry. Signing in again replaces the entry.
    const [address, secret] = await Promise.all([readAddress(), readSecret().catch(() => null)]);
    const keys = secret ? (JSON.parse(secret) as SignInKeys) : undefined;
    // The keychain outlives the app on iOS: a token with no address is from an earlier install.
    if (address && keys?.address === address) {
      return keys.token === this.workspace?.http.token ? undefined : this.enter(keys);
    }
    this.show(address ? {stage: 'signIn', address} : {stage: 'address'});
    await this.workspace?.close(true);
    this.workspace = undefined;
  }

  private async enter(keys: SignInKeys, profile?: Profile): Promise<void> {
    const previous = this.workspace;
    const workspace: Workspace = new Workspace(keys, thisDevice, failure =>
      this.ended(workspace, failure),
    );
    this.workspace = workspace;
    await previous?.close(true);
    await workspace.open(profile);
    if (this.workspace === workspace) {
      this.show({stage: 'inside', workspace});
    }
  }

  private ended(workspace: Workspace, failure: Failure): void {
    if (this.workspace === workspace) {
      this.workspace = undefined;
      const expired = 'Your sign-in has ended. Sign in again; nothing that you entered is lost.';
      void this.leave(workspace, failure.status === 401 ? expired : failure.message);
    }
  }

  private async leave(workspace: Workspace | undefined, why?: string): Promise<void> {
    if (workspace) {
      hideAllToasts();
      await Promise.allSettled([writeSecret(null), workspace.close(true)]);
      this.show({stage: 'signIn', address: workspace.http.address, why});
      thisDevice.tellOtherTabs(SIGN_IN_TOPIC);
    }
  }

  private show(state: GateState): void {
    this.state = state;
    this.listener?.();
  }
}
