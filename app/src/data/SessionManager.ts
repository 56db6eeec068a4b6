import {type Asset, type EntryLink, type Profile, readEntryLink, type SignedIn} from '@mmt/domain';
import {type Failure, failureOf} from '@/api/ApiClient';
import {hideAllToasts} from '@/components/ui/toasts';
import {forgetAddress, pageUrl, watchFragment} from '@/device/pageAddress';
import {readSecret, writeSecret} from '@/device/secureStore';
import {readAddress, writeAddress} from '@/device/serverAddress';
import {revokeToken} from '@/sync/revokeToken';
import {type SignInKeys, UserSession} from '@/sync/UserSession';
import {landingOf, posterAssets} from './posterArrival';
import {openPoster, redeemLink} from './signInCalls';
import {thisDevice} from './thisDevice';

/** The page's link led nowhere, or with no `failure` it waits for a yes to replace `holder`. */
export interface LinkState {
  stage: 'link';
  link: EntryLink;
  failure?: Failure;
  /** Whoever is signed in on the device. */
  holder?: {guest: boolean};
}

export type SessionState =
  | {stage: 'starting'}
  | {stage: 'address'; previous?: string}
  | {stage: 'signIn'; address: string; why?: string}
  | LinkState
  | {stage: 'unreadable'; retry(): Promise<void>}
  | {stage: 'inside'; session: UserSession; id: string};

const SIGN_IN_TOPIC = 'sign-in';

async function readKeys(): Promise<SignInKeys | undefined> {
  // Android can lose the key to its keychain entry. Signing in again replaces the entry.
  const secret = await readSecret().catch(() => null);
  return secret ? (JSON.parse(secret) as SignInKeys) : undefined;
}

const profileIn = (session?: UserSession): Profile | undefined =>
  session?.store.getState().profile.current;

function wayBackIn(user: Profile['user'] | undefined): string {
  if (user?.guest) {
    return 'Scan the poster again to report a problem.';
  }
  const next = user?.email === null ? 'Ask a manager for a new QR code' : 'Sign in again';
  return `${next}; nothing that you entered is lost.`;
}

/** Decides who is using the device, and opens and closes their session. */
export class SessionManager {
  private state: SessionState = {stage: 'starting'};
  private session?: UserSession;
  private listener?: () => void;

  readonly current = (): SessionState => this.state;

  readonly start = (listener: () => void): (() => void) => {
    this.listener = listener;
    void this.openPage();
    const watchers = [
      thisDevice.watchOtherTabs(SIGN_IN_TOPIC, () => void this.resume()),
      watchFragment(() => void this.openPage()),
    ];
    return () => {
      watchers.forEach(stop => stop());
      void this.session?.close(false);
      this.session = undefined;
    };
  };

  readonly askAddress = (previous: string): void => this.show({stage: 'address', previous});

  readonly takeAddress = async (address: string): Promise<void> => {
    await writeAddress(address);
    this.show({stage: 'signIn', address});
  };

  readonly signIn = async (
    address: string,
    {token, ...profile}: SignedIn,
    assets?: Asset[],
  ): Promise<void> => {
    const keys: SignInKeys = {address, token, userId: profile.user.id, profile};
    await Promise.all([writeAddress(address), writeSecret(JSON.stringify(keys))]);
    thisDevice.tellOtherTabs(SIGN_IN_TOPIC);
    await this.enter(keys, profile, assets);
  };

  readonly signOut = async (): Promise<void> => {
    const {session} = this;
    this.session = undefined;
    if (session) {
      void revokeToken(session.client, thisDevice);
    }
    await this.leave(session);
  };

  /** Follows the poster's or sign-in link that the page is at, or else the stored sign-in. */
  readonly openPage = async (confirmed = false): Promise<void> => {
    const link = readEntryLink(pageUrl());
    if (!link) {
      return this.resume();
    }
    const keys = await readKeys();
    const holder = keys && {guest: keys.profile?.user.guest === true};
    if (holder && !holder.guest && !confirmed) {
      if (link.kind === 'signIn') {
        return this.show({stage: 'link', link, holder});
      }
      forgetAddress(landingOf(link.assetId));
      return this.resume();
    }
    await this.follow(link, keys).catch(error =>
      this.show({stage: 'link', link, holder, failure: failureOf(error)}),
    );
  };

  readonly ignoreLink = (): Promise<void> => {
    forgetAddress();
    return this.resume();
  };

  /** The key leaves the address bar, and so the tab's history, as soon as it has done its work. */
  private async follow(link: EntryLink, keys?: SignInKeys): Promise<void> {
    const {address, key} = link;
    if (link.kind === 'signIn') {
      const signedIn = await redeemLink(address, key);
      forgetAddress();
      if (keys) {
        // Opened only to be closed, which wipes its copies and revokes its token.
        const replaced = new UserSession(keys, thisDevice, () => undefined);
        void revokeToken(replaced.client, thisDevice);
        await replaced.open().then(
          () => replaced.close(true),
          () => undefined,
        );
      }
      return this.signIn(address, signedIn);
    }
    const {asset, following, ...signedIn} = await openPoster(address, key, keys?.token);
    forgetAddress(landingOf(asset.id, following));
    await this.signIn(address, signedIn, [asset]);
  }

  /** Follows the stored sign-in, which another browser tab may have changed. */
  private async resume(): Promise<void> {
    const [address, keys] = await Promise.all([readAddress(), readKeys()]);
    // The keychain outlives the app on iOS: a token with no address is from an earlier install.
    if (address && keys?.address === address) {
      return keys.token === this.session?.client.token
        ? undefined
        : this.enter(keys, undefined, posterAssets.splice(0));
    }
    this.show(address ? {stage: 'signIn', address} : {stage: 'address'});
    await this.session?.close(true);
    this.session = undefined;
  }

  private async enter(keys: SignInKeys, profile?: Profile, assets?: Asset[]): Promise<void> {
    const previous = this.session;
    const session: UserSession = new UserSession(keys, thisDevice, failure =>
      this.ended(session, failure),
    );
    this.session = session;
    await previous?.close(true);
    const opened = await session.open(profile, assets).then(
      () => true,
      () => false,
    );
    if (this.session !== session) {
      return;
    }
    if (opened) {
      this.followMove(session, keys);
      this.show({stage: 'inside', session, id: `${keys.userId} ${keys.token}`});
    } else {
      this.session = undefined;
      await session.close(false);
      this.show({stage: 'unreadable', retry: () => this.enter(keys, profile, assets)});
    }
  }

  /** Someone who moves to another plant may get a new id there, and with it a store of their own. */
  private followMove(session: UserSession, {address, token, userId}: SignInKeys): void {
    const stop = session.store.subscribe(() => {
      const profile = profileIn(session);
      if (profile && profile.user.id !== userId && this.session === session) {
        stop();
        this.show({stage: 'starting'});
        void this.signIn(address, {token, ...profile});
      }
    });
  }

  private ended(session: UserSession, failure: Failure): void {
    if (this.session === session) {
      this.session = undefined;
      const expired = `Your sign-in has ended. ${wayBackIn(profileIn(session)?.user)}`;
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
