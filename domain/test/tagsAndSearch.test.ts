import {expect, test} from 'vitest';
import {matchesSearch, matchTag, searchWords, tagKey} from '../src';

const find = (text: string, ...tags: string[]) =>
  matchTag(text, key => tags.find(tag => tagKey(tag) === key));

test.each([
  [' p3-001\r\n', 'P3-001'],
  ['O\u0308L-1', 'Öl-1'],
  ['STRASSE', 'Straße'],
  ['0036000291452', '036000291452'],
  ['036000291452', '0036000291452'],
  ['+P3/C7', 'p3#7'],
  ['A/B #7', 'A/B #7'],
  ['50%+x', '50%+x'],
])('%j finds the tag %j', (text, tag) => {
  expect(find(text, 'other', tag)).toBe(tag);
});

test.each([
  ['007', '7'],
  ['7', '007'],
  ['Ol-1', 'Öl-1'],
  ['P3-00', 'P3-001'],
])('%j does not find %j', (text, tag) => {
  expect(find(text, tag)).toBeUndefined();
});

test('an exact match wins over another spelling', () => {
  expect(find('0036000291452', '036000291452', '0036000291452')).toBe('0036000291452');
  expect(find('A/B', 'A"', 'A/B')).toBe('A/B');
});

test('search words have no case, accents or punctuation', () => {
  expect(searchWords('Öl-Pumpe #7, 80℃ Straße')).toEqual([
    'ol',
    'pumpe',
    '7',
    '80',
    'c',
    'strasse',
  ]);
});

test('every word of a search must begin a word of the text', () => {
  const found = ['LEAK oi', 'eak', 'oil pump', 'ΟΔΟΣ', '#'].map(search =>
    matchesSearch('Oil leak οδοσήμανση', search),
  );
  expect(found).toEqual([true, false, false, true, true]);
});
