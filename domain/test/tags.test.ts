import {expect, test} from 'vitest';
import {skeletonsFor, tagHolder, tagReader, tagSkeleton, usCharacter, withoutLinkKey} from '../src';

const machines = (tags: string[]) => tags.map((tag, place) => ({id: `id-${place}`, tag}));

/** Reads it as a device does, from all machines, and as the server does, from those it looks up. */
function find(text: string, ...tags: string[]) {
  const all = machines(tags);
  const lookedUp = all.filter(({tag}) => skeletonsFor(text).includes(tagSkeleton(tag)));
  expect(tagReader(lookedUp)(text)).toBe(tagReader(all)(text));
  return tagReader(all)(text)?.tag;
}

test.each([
  [' p3-001\r\n', 'P3-001'],
  ['O\u0308L-1', 'Öl-1'],
  ['STRASSE', 'Straße'],
  ['0036000291452', '036000291452'],
  ['036000291452', '0036000291452'],
  [']E00036000291452', '036000291452'],
  ['+P3/C7', 'p3#7'],
  ['A/B #7', 'A/B #7'],
  ['50%+x', '50%+x'],
  ['P3-\u200b001', 'P3-001'],
  ['\ufeffP3-0\u00ad01\u200e', 'P3-001'],
  ['P3\u2011001', 'P3-001'],
  ['P3-001', 'P3\u2013001'],
  ['Ｐ３－００１', 'P3-001'],
  ['\u04203-001', 'P3-001'],
  ['mx-1', '\u039c\u03a7-1'],
  ['P3ß001', 'P3-001'],
  ['Yß7', 'Z-7'],
  ['P")àà&', 'P3-001'],
  ['?)-', 'M-6'],
  ['З3-001', 'P3-001'],
  [']Q1P3-001', 'P3-001'],
  ['P3-001', ']C0P3-001'],
  ['+Q1P3ß001', 'P3-001'],
  ['\x02P3-001\t\x03', 'P3-001'],
  ['https://assets.example.com/ht/P3-001', 'P3-001'],
  ['https://assets.example.com/ht/p3-001/?lang=en#top', 'P3-001'],
  ['http://example.com/view.php?site=north&asset=A%2FB+%237', 'A/B #7'],
  ['https://example.com/#/assets/P3-001', 'P3-001'],
  ['https://example.com/100%/P3-001?off=50%', 'P3-001'],
  ['httpsÖ--example.com-P3ß001', 'P3-001'],
  ['ACME Type 7 SN 1234', 'ACME\r\nType 7\nSN 1234'],
])('%j finds the tag %j, and no other machine may have it', (text, tag) => {
  expect(find(text, 'other', tag)).toBe(tag);
  expect(tagHolder(text, machines(['other', tag]))?.tag).toBe(tag);
});

test.each([
  ['007', '7'],
  ['7', '007'],
  ['Ol-1', 'Öl-1'],
  ['P3-00', 'P3-001'],
  ['P3001', 'P3-001'],
  ['P3-OO1', 'P3-001'],
  ['Y1', 'Z1'],
  ['A-1', 'A/1'],
  ['QB', 'AB'],
  ['https://P3-001', 'P3-001'],
  ['https://example.com/P3-001/manual', 'P3-001'],
])('%j does not find %j, and is free', (text, tag) => {
  expect(find(text, tag)).toBeUndefined();
  expect(tagHolder(text, machines([tag]))).toBeUndefined();
});

test('a GS1 code is the same by camera, by handheld and as printed', () => {
  const ways = [
    '010950600013435221SN77\x1d11240115',
    '\x1d010950600013435221SN77\x1d11240115',
    ']d2010950600013435221SN7711240115',
    '010950600013435221SN77<GS>11240115',
    '(01)09506000134352(21)SN77(11)240115',
    '(01) 0 9506000 13435 2 (21) sn77 (11) 240115',
  ];
  const sibling = '(01)09506000134352(21)SN78(11)240115';
  for (const tag of ways) {
    expect(ways.map(text => find(text, sibling, tag))).toEqual(ways.map(() => tag));
  }
});

test('an exact match wins, and any other reading must lead to one machine', () => {
  const twins = ['P3-001', '\u04203-001', '036000291452', '0036000291452', 'A"', 'A/B'];
  expect(twins.map(text => find(text, ...twins))).toEqual(twins);
  expect(twins.map(text => find(`]Q1${text}`, ...twins))).toEqual(twins);
  expect(find('P3\u2011001', ...twins)).toBeUndefined();
  expect(tagHolder('P3\u2011001', machines(twins))).toBeDefined();

  const link = 'https://example.com/P3-001?line=7';
  expect(find(link, 'P3-001', '7')).toBeUndefined();
  expect(find(link, 'P3-001', link)).toBe(link);
});

test("a poster's link leads to its machine by id, and loses its key however it was typed", () => {
  const key = 'abcdefghijklmnopqrstuv';
  const link = 'http://plant.example.com:8080/app/report/id-1';
  const onGerman = `httpÖ--plant.example.comÖ8080-app-report-idß1§${key}`;
  const read = tagReader(machines(['id-1', 'P3-001']));
  for (const text of [link, `${link}#${key}`, `]Q1${link}#${key}\t`, onGerman]) {
    expect([read(text)?.tag, withoutLinkKey(text)]).toEqual(['P3-001', link]);
  }
  expect(withoutLinkKey(`https://example.com/app/signin#${key}`)).not.toContain(key);
  expect(withoutLinkKey('A/B #7')).toBe('A/B #7');
});

test('a key is known by its position', () => {
  const pressed = [
    ['KeyZ', true],
    ['Digit3', false],
    ['Minus', false],
    ['Slash', true],
    ['F1', false],
  ] as const;
  expect(pressed.map(([code, shift]) => usCharacter(code, shift))).toEqual([
    'Z',
    '3',
    '-',
    '?',
    undefined,
  ]);
});
