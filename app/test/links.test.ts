import {expect, test} from 'vitest';
import {splitAtLinks} from '@/format/links';

test.each([
  ['See https://example.com/a.pdf.', ['https://example.com/a.pdf']],
  [
    '(HTTP://example.com/a?b=1&c=2), then\nhttp://nas/x',
    ['HTTP://example.com/a?b=1&c=2', 'http://nas/x'],
  ],
  ['https://example.com/Press_(type_3)!', ['https://example.com/Press_(type_3)']],
  ['<a href="https://example.com">', ['https://example.com']],
  ['Not javascript:alert(1) file:///etc data:text/html,x https:// xhttp://a', []],
])('the links in %j are %j, and no text is lost', (text, links) => {
  const pieces = splitAtLinks(text);
  expect(pieces.filter((_piece, place) => place % 2)).toEqual(links);
  expect(pieces.join('')).toBe(text);
});
