import type {Asset} from '@mmt/domain';

// The page's first script shares this with the app, so it imports no code.

/** The machine of a guest who was signed in before the app started, until their session takes it. */
export const posterAssets: Asset[] = [];

/** Where a poster leads: to the form, or to Home for a guest who has a request to follow. */
export const landingOf = (assetId: string, following = false): string =>
  following ? '' : `request?assetId=${assetId}`;
