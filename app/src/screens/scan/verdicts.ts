import {type Asset, mismatchMessage, nameWithTag} from '@mmt/domain';
import {type Proof, verifiedTitle} from './proof';

export interface VerdictAction {
  label: string;
  onPress(): void;
}

/** The answer to a scan that keeps the person on this screen. */
export interface Verdict {
  tone: 'right' | 'typed' | 'wrong' | 'unsure' | 'waiting';
  title: string;
  message?: string;
  actions?: VerdictAction[];
}

export const isAcceptance = ({tone}: Verdict): boolean => tone === 'right' || tone === 'typed';

type Named = Pick<Asset, 'name' | 'tag' | 'location'>;

const SHOWN_CHARACTERS = 60;

export const withPlace = (asset: Named): string =>
  asset.location ? `${nameWithTag(asset)} in ${asset.location}` : nameWithTag(asset);

/** A QR can hold pages of text. */
export function quoted(text: string): string {
  const characters = [...text.trim()];
  const cut = characters.length > SHOWN_CHARACTERS ? '…' : '';
  return `“${characters.slice(0, SHOWN_CHARACTERS).join('')}${cut}”`;
}

export const unknownTag = (text: string, search: VerdictAction): Verdict => ({
  tone: 'unsure',
  title: 'Unknown tag',
  message: `No machine has the tag ${quoted(text)}.`,
  actions: [search],
});

export const uncheckedTag = (text: string, actions: VerdictAction[]): Verdict => ({
  tone: 'unsure',
  title: 'Couldn’t check',
  message: `${quoted(text)} is not on this device, and the server can’t be reached.`,
  actions,
});

export const severalTags = (choices: VerdictAction[]): Verdict => ({
  tone: 'unsure',
  title: `${choices.length} tags in view`,
  message: 'Which one do you mean?',
  actions: choices,
});

export const rightMachine = (asset: Named, {method}: Proof, started: boolean): Verdict => ({
  tone: method === 'typed' ? 'typed' : 'right',
  title: verifiedTitle(started),
  message:
    method === 'typed' ? `Tag typed for ${nameWithTag(asset)}.` : `This is ${nameWithTag(asset)}.`,
});

export function wrongMachine(wanted: Named, text: string, found?: Named): Verdict {
  const read = found ? `That tag is on ${withPlace(found)}.` : `The tag reads ${quoted(text)}.`;
  const elsewhere = wanted.location && wanted.location !== found?.location;
  const where = elsewhere ? ` The job is in ${wanted.location}.` : '';
  return {tone: 'wrong', title: mismatchMessage(wanted), message: read + where};
}
