import type {GuestSignedIn} from '@mmt/domain';
import {landingOf, posterAssets} from '@/data/posterArrival';
import {readSecret, writeSecret} from '@/device/secureStore';
import type {SignInKeys} from '@/sync/UserSession';

async function admitNewGuest(): Promise<void> {
  const reply = await fetch('/auth/poster', {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({key: location.hash.slice(1)}),
    signal: AbortSignal.timeout(5000),
  });
  if (reply.ok) {
    const {token, asset, following, ...profile} = (await reply.json()) as GuestSignedIn;
    const keys: SignInKeys = {address: location.origin, token, userId: profile.user.id, profile};
    await writeSecret(JSON.stringify(keys));
    posterAssets.push(asset);
    history.replaceState(null, '', import.meta.env.BASE_URL + landingOf(asset.id, following));
  }
}

/**
 * On a poster's page, signs a new guest in while the app is still on its way.
 * If that fails, `SessionManager` follows the link as it does for anyone else, and says why.
 */
export async function headStartForPoster(): Promise<void> {
  if (location.pathname.startsWith(`${import.meta.env.BASE_URL}report/`) && !(await readSecret())) {
    await admitNewGuest();
  }
}
