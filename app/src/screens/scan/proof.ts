import {type Actor, type Asset, posterAssetId, type VerifyInput} from '@mmt/domain';

/** What shows that someone stood at a machine. */
export type Proof = Pick<VerifyInput, 'tag' | 'method'>;

/**
 * The tag that a text was read as, since the text itself can be a long link. A poster proves its
 * machine whatever becomes of the tag.
 */
export const proofOf = (
  text: string,
  {tag}: Pick<Asset, 'tag'>,
  method: Proof['method'],
): Proof => ({
  tag: posterAssetId(text) ? text : tag,
  method,
});

export const needsReason = ({method}: Proof, {settings}: Actor): boolean =>
  method === 'typed' && settings.requireScan;

export const verifiedTitle = (started: boolean): string =>
  started ? 'Verified and started' : 'Verified';
