import type {Profile, SignedIn} from '@mmt/domain';
import type {Failure} from '@/api/ApiClient';
import {hideAllToasts} from '@/components/ui/toasts';
import {readSecret, writeSecret} from '@/device/secureStore';
import {readAddress, writeAddress} from '@/device/serverAddress';
import {revokeToken} from '@/sync/revokeToken';
import {type SignInKeys, UserSession} from '@/sync/UserSession';
import {thisDevice} from './thisDevice';

export type SessionState =
  | {stage: 'starting'}
  | {stage: 'address'; previous?: string}
  | {stage: 'signIn'; address: string; why?: string}
  | {stage: 'inside'; session: UserSession};

const SIGN_IN_TOPIC = 'sign-in';

/** Decides who is using the device, and opens and closes their workspace. */
export class SessionManager {
  private state: SessionState = {stage: 'starting'};
  private session?: UserSession;
  private listener?: () => void;

  readonly current = (): SessionState => this.state;

  readonly start = (listener: () => void): (() => void) => {
    this.listener = listener;
    void this.resume();
    const stopWatching = thisDevice.watchOtherTabs(SIGN_IN_TOPIC, () => void this.resume());
    return () => {
      stopWatching();
      void this.session?.close(false);
      this.session = undefined;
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
    const {session} = this;
    this.session = undefined;
    if (session) {
      void revokeToken(session.client, thisDevice);
    }
    await this.leave(session);
  };

  /** Follows the stored sign-in, which another browser tab may have changed. */
  private async resume(): Promise<void> {
    // Android can lose the key to its keychain entry. Signing in again replaces the entry.
    const [address, secret] = await Promise.all([readAddress(), readSecret().catch(() => null)]);
    const keys = secret ? (JSON.parse(secret) as SignInKeys) : undefined;
    // The keychain outlives the app on iOS: a token with no address is from an earlier install.
    if (address && keys?.address === address) {
      return keys.token === this.session?.client.token ? undefined : this.enter(keys);
    }
    this.show(address ? {stage: 'signIn', address} : {stage: 'address'});
    await this.session?.close(true);
    this.session = undefined;
  }

  private async enter(keys: SignInKeys, profile?: Profile): Promise<void> {
    const previous = this.session;
    const session: UserSession = new UserSession(keys, thisDevice, failure =>
      this.ended(session, failure),
    );
    this.session = session;
    await previous?.close(true);
    await session.open(profile);
    if (this.session === session) {
      this.show({stage: 'inside', session});
    }
  }

  private ended(session: UserSession, failure: Failure): void {
    if (this.session === session) {
      this.session = undefined;
      const expired = 'Your sign-in has ended. Sign in again; nothing that you entered is lost.';
      void this.leave(session, failure.status === 401 ? expired : failure.message);
    }
  }

  private async leave(session: UserSession | undefined, why?: string): Promise<void> {
    if (session) {
      hideAllToasts();
      await Promise.allSettled([writeSecret(null), session.close(true)]);
      this.show({stage: 'signIn', address: session.client.address, why});
      thisDevice.tellOtherTabs(SIGN_IN_TOPIC);
    }
  }

  private show(state: SessionState): void {
    this.state = state;
    this.listener?.();
  }
}
