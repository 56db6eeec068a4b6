import {type Asset, mismatchMessage} from '@mmt/domain';

export interface VerdictAction {
  label: string;
  onPress(): void;
}

/** The answer to a scan that keeps the person on this screen. */
export interface Verdict {
  tone: 'right' | 'wrong' | 'unsure' | 'waiting';
  title: string;
  message?: string;
  actions?: VerdictAction[];
}

type Named = Pick<Asset, 'name' | 'tag'>;

const SHOWN_CHARACTERS = 60;

export const withTag = ({name, tag}: Named): string => `${name} (${tag})`;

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

export const wrongMachine = (wanted: Named, text: string, found?: Named): Verdict => ({
  tone: 'wrong',
  title: mismatchMessage(wanted),
  message: found ? `That tag is on ${withTag(found)}.` : `The tag reads ${quoted(text)}.`,
});
