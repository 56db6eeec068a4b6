import {readEntryLink} from '../accounts/entryLinks';
import {retypedOnUsKeyboard} from './keyboards';
import {nameWithTag} from './names';

/** Two tags are exactly the same when their keys are. */
export const tagKey = (tag: string): string =>
  tag.trim().toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

/** A handheld can be set to name the kind of code first: "]Q1" for a QR. */
const withoutPrefix = (text: string): string => text.trim().replace(/^\][a-z][a-z\d](?=.)/is, '');

/** Cyrillic and Greek capitals, over the Latin ones that they are printed like. */
const FOREIGN_TWINS = 'АВЕКМНОРСТУХІЈЅΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_TWINS = 'ABEKMHOPCTYXIJSABEZHIKMNOPTYX';

const UNSEEN = /[\p{Cf}\ufe00-\ufe0f]|(?!\s)\p{Cc}/gu;
/** What handhelds type for GS1's separator, which has no key. */
const GS1_SEPARATOR = /<GS>|\{GS\}|[␝↔]/g;
const GS1_AS_PRINTED = /^(\(\d{2,4}\)[^()]+)+$/;

/** What a tag shares with all that look like it, or that are its sticker as another reader gives it. */
export function tagSkeleton(tag: string): string {
  const seen = withoutPrefix(tag.normalize('NFKC').replace(UNSEEN, ''))
    .toLowerCase()
    .toUpperCase()
    .replace(GS1_SEPARATOR, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u0391-\u0425]/g, letter => LATIN_TWINS[FOREIGN_TWINS.indexOf(letter)] ?? letter)
    .replace(/\s+/g, ' ');
  // A UPC-A is an EAN-13 that starts with a zero, and readers differ on whether they give it.
  return tagKey(
    GS1_AS_PRINTED.test(seen) ? seen.replace(/[() ]/g, '') : seen.replace(/^0(?=\d{12}$)/, ''),
  );
}

const CODE_39 = /^[0-9A-Z $%+./-]+$/;
const PERCENT_PAIRS = '\x1b\x1c\x1d\x1e\x1f;<=>?[\\]^_{|}~\x7f\x7f@`\x7f\x7f\x7f';

/** Code 39 spells the characters that it lacks as pairs: "+A" is "a", "/C" is "#". */
function fullAscii(text: string): string {
  return text.replace(/([$%+/])([A-Z])/g, (pair, shift: string, letter: string) => {
    const place = letter.charCodeAt(0) - 'A'.charCodeAt(0);
    const first = {$: '\x01', '+': 'a', '/': '!'}[shift];
    const meant = first ? String.fromCharCode(first.charCodeAt(0) + place) : PERCENT_PAIRS[place];
    return meant && /[ -~]/.test(meant) ? meant : pair;
  });
}

function unescaped(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

const LINK = /^[a-z][a-z\d+.-]*:\/\/[^/?#]*(.*)$/is;

/** Where another system's link may hold a tag: at the end of its path, or in a query value. */
function linkParts(text: string): string[] {
  const [, rest = ''] = LINK.exec(text) ?? [];
  // A single-page app keeps its path in the fragment.
  const [located = ''] = rest.replace(/#!?\//, '/').split('#');
  const [path = '', ...pairs] = located.split(/[?&]/);
  const values = pairs.map(pair => pair.slice(pair.indexOf('=') + 1));
  return [
    ...path.split('/').filter(Boolean).slice(-1),
    ...values.flatMap(value => [value, value.replace(/\+/g, ' ')]),
  ].map(unescaped);
}

const spellingsOf = (text: string): string[] =>
  [text, ...retypedOnUsKeyboard(text.trim())].map(withoutPrefix);

const BOARD_LINK = /^https?:\/\/[^/]+\/app\/board(#|$)/i;

/** A poster's link, or one that signs in a person or the wall board. Each carries a secret key. */
const ownLinkIn = (text: string): string | undefined =>
  spellingsOf(text).find(spelling => readEntryLink(spelling) ?? BOARD_LINK.test(spelling));

export const isOwnLink = (text: string): boolean => ownLinkIn(text) !== undefined;

/** Scanned text as it may be shown, kept or sent. */
export const withoutLinkKey = (text: string): string =>
  ownLinkIn(text)?.split('#')[0] ?? text.trim();

/** The machine that a poster's link names. */
export function posterAssetId(text: string): string | undefined {
  const link = readEntryLink(ownLinkIn(text) ?? '');
  return link?.kind === 'poster' ? link.assetId.toLowerCase() : undefined;
}

/** What else a text may stand for, when it is like no tag itself. */
const otherReadings = (text: string): string[] =>
  spellingsOf(text).flatMap(spelling => [
    spelling,
    ...(CODE_39.test(spelling) ? [fullAscii(spelling)] : []),
    ...linkParts(spelling),
  ]);

/** The skeletons of all tags that scanned or typed text can stand for. */
export const skeletonsFor = (text: string): string[] => [
  ...new Set([...new Set([text, ...otherReadings(text)])].map(tagSkeleton)),
];

interface Tagged {
  id: string;
  tag: string;
}

/**
 * Reads scanned or typed text as one of `assets`. A tag that matches exactly always wins, and any
 * other reading counts only when it leads to one machine.
 */
export function tagReader<T extends Tagged>(assets: readonly T[]): (text: string) => T | undefined {
  const bySkeleton = new Map<string, T[]>();
  for (const asset of assets) {
    const skeleton = tagSkeleton(asset.tag);
    bySkeleton.set(skeleton, [...(bySkeleton.get(skeleton) ?? []), asset]);
  }

  function holders(text: string): T[] {
    const alike = bySkeleton.get(tagSkeleton(text)) ?? [];
    const exactly = (tag: string): T | undefined =>
      alike.find(asset => tagKey(asset.tag) === tagKey(tag));
    const exact = exactly(text) ?? exactly(withoutPrefix(text));
    return exact ? [exact] : alike;
  }

  return text => {
    let found = holders(text);
    if (found.length === 0) {
      const id = posterAssetId(text);
      found = id ? assets.filter(asset => asset.id === id) : otherReadings(text).flatMap(holders);
    }
    return new Set(found).size === 1 ? found[0] : undefined;
  };
}

/** The one of `others` that stands in the way of a new tag, since its sticker would be mistaken. */
export const tagHolder = <T extends Tagged>(tag: string, others: readonly T[]): T | undefined =>
  tagReader(others)(tag) ?? others.find(other => tagSkeleton(other.tag) === tagSkeleton(tag));

export const mismatchMessage = (asset: {name: string; tag: string}): string =>
  `This is not asset ${nameWithTag(asset)}`;
