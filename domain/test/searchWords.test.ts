import {expect, test} from 'vitest';
import {matchesSearch, searchWords} from '../src';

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
