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

test('every word of a search must be found', () => {
  const found = ['LEAK oi', 'eak', 'oil pump', 'ΟΔΟΣ', '#'].map(search =>
    matchesSearch('Oil leak οδοσήμανση', search),
  );
  expect(found).toEqual([true, false, false, true, true]);
});

test.each([
  ['Hydraulikpumpe undicht', 'pumpe', true],
  ['Overheating', 'HEAT', true],
  ['Coil is burnt', 'oil', false],
  ['Press 3 P3-001', 'p3001', true],
  ['Press 3', 'press3', true],
  ['Bearing SKF6205', '6205', true],
  ['液压机漏油严重', '漏油', true],
  ['液压机漏油严重', '漏水', false],
  ['Oil leak', '%', false],
  ['Oil leak', ' # ', true],
])('in "%s" a search for "%s" matches: %s', (text, search, found) => {
  expect(matchesSearch(text, search)).toBe(found);
});
