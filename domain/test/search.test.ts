import {expect, test} from 'vitest';
import {assetSearch, locationKey, matchesSearch, partSearch} from '../src';

const machines = [
  ['Capper 3', 'M-10', 'Line 1'],
  ['Conveyor', 'CV-10', 'Hall A'],
  ['Conveyor', 'CV-1', 'Hall C'],
  ['Filler', 'F-31', 'Line 1'],
  ['Filler', 'F-32', 'Line 30'],
  ['Filler', 'F-33', 'Line 3'],
  ['Mill', 'K70', 'Bay III'],
  ['Mill', 'K7', 'Bay II'],
  ['Press 20', 'P-1', 'Line 2'],
  ['Press 2', 'M-1', 'Hall A'],
].map(([name = '', tag = '', location = '']) => ({name, tag, location, model: null, serial: null}));

test.each([
  ['Press 2', ['M-1']],
  ['press2', ['M-1']],
  ['Press 7', []],
  ['CV-1', ['CV-1']],
  ['cv1', ['CV-1']],
  ['M-1', ['M-1']],
  ['k7', ['K7']],
  ['Hall C', ['CV-1']],
  ['Line 3', ['F-33']],
  ['bay ii', ['K7']],
  ['filler line 3', ['F-33']],
  ['line 3 fil', ['F-33']],
  ['F-3', ['F-33', 'F-31', 'F-32']],
  ['filler 3', ['F-33', 'F-31', 'F-32']],
  ['hall conv', ['CV-10', 'CV-1']],
])('"%s" finds the machines %j, in that order', (search, tags) => {
  expect(assetSearch.find(machines, search).map(({tag}) => tag)).toEqual(tags);
});

test('parts are ranked, and none that has all the words is left out', () => {
  const parts = ['Anchor bolt M80', 'Bolt, hex, M8', 'Bolt M8', 'Nut M8'].map(name => ({
    name,
    partNumber: null,
  }));
  expect(partSearch.find(parts, 'bolt m8').map(({name}) => name)).toEqual([
    'Bolt M8',
    'Bolt, hex, M8',
    'Anchor bolt M80',
  ]);
});

test.each([
  ['KIRICI', 'Kırıcı'],
  ['kırıcı', 'KIRICI'],
  ['isitici', 'İSITICI'],
  ['lozysko', 'Łożysko'],
  ['dong co', 'Động cơ'],
  ['koler', 'Køler'],
  ['kompressor', 'Kom\u00adpressor'],
])('"%s" finds %s', (search, text) => {
  expect(matchesSearch(text, search)).toBe(true);
});

test.each([
  ['Hall A', ' hall\u00a0 a ', true],
  ['Line 3', 'LINE3', true],
  ['Gießerei', 'GIESSEREI', true],
  ['Line 3', 'Line 30', false],
  ['Bay 1 2', 'Bay 12', false],
])('the locations %j and %j are the same: %s', (one, other, same) => {
  expect(locationKey(one) === locationKey(other)).toBe(same);
});
