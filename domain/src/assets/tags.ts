/** Two tags are the same when their keys are. */
export const tagKey = (tag: string): string =>
  tag.trim().toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

const CODE_39 = /^[0-9A-Z $%+./-]+$/;
const PERCENT_PAIRS = '\x1b\x1c\x1d\x1e\x1f;<=>?[\\]^_{|}~\x7f\x7f@`\x7f\x7f\x7f';

/** Code 39 spells the characters that it lacks as pairs: "+A" is "a", "/C" is "#". */
function fullAscii(text: string): string {
  return text.replace(/([$%+/])([A-Z])/g, (_pair, shift: string, letter: string) => {
    const place = letter.charCodeAt(0) - 'A'.charCodeAt(0);
    const first = {$: '\x01', '+': 'a', '/': '!'}[shift];
    return first ? String.fromCharCode(first.charCodeAt(0) + place) : PERCENT_PAIRS.charAt(place);
  });
}

/** The keys that scanned or typed text can stand for. The first that an asset has wins. */
export function tagCandidates(text: string): string[] {
  const tag = text.trim();
  const spellings = [tag];
  if (/^\d{12}$/.test(tag)) {
    spellings.push(`0${tag}`);
  } else if (/^0\d{12}$/.test(tag)) {
    spellings.push(tag.slice(1));
  } else if (CODE_39.test(tag)) {
    spellings.push(fullAscii(tag));
  }
  return [...new Set(spellings.map(tagKey))];
}

export function matchTag<T>(text: string, byKey: (key: string) => T | undefined): T | undefined {
  return tagCandidates(text)
    .map(byKey)
    .find(found => found !== undefined);
}

export const mismatchMessage = (asset: {name: string; tag: string}): string =>
  `This is not asset ${asset.name} (${asset.tag})`;
