/** A link that lets someone in. Its key is in the fragment, which a browser sends to no server. */
export type EntryLink =
  | {kind: 'signIn'; address: string; key: string}
  | {kind: 'poster'; address: string; key: string; assetId: string};

export const signInUrl = (address: string, key: string): string => `${address}/app/signin#${key}`;

export const posterUrl = (address: string, assetId: string, key: string): string =>
  `${address}/app/report/${assetId}#${key}`;

const ENTRY_LINK =
  /^(https?:\/\/[^\s/?#@]+)\/app\/(?:signin|report\/([\w-]+))\/?(?:\?[^#]*)?(?:#(.*))?$/i;

export function readEntryLink(text: string): EntryLink | undefined {
  const [, origin, assetId, key = ''] = ENTRY_LINK.exec(text.trim()) ?? [];
  if (!origin) {
    return undefined;
  }
  const address = origin.toLowerCase();
  return assetId ? {kind: 'poster', address, key, assetId} : {kind: 'signIn', address, key};
}
