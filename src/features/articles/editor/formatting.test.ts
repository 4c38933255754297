import {
  continueList,
  insertBlock,
  insertLink,
  toggleEmphasis,
  toggleLineStyle,
  toLinkUrl,
  type TextState,
} from './formatting';

/** "«" and "»" mark the selection. */
function parseState(marked: string): TextState {
  return {
    text: marked.replace(/[«»]/g, ''),
    start: marked.indexOf('«'),
    end: marked.indexOf('»') - 1,
  };
}

it.each([
  ['a «word» b', 'a **«word»** b'],
  ['a« word »b', 'a **«word»** b'],
  ['a «»', 'a **«sample»**'],
  ['a **«word»** b', 'a «word» b'],
  ['«- one\n\n- two»', '- **one**\n\n- **two**«»'],
])('toggleEmphasis turns %j into %j', (input, expected) => {
  expect(toggleEmphasis(parseState(input), '**', 'sample')).toEqual(parseState(expected));
});

it.each([
  ['heading', 'one\nt«»wo\nthree', 'one\n## two«»\nthree'],
  ['heading', '## one«»', 'one«»'],
  ['bullets', '«»', '- «»'],
  ['steps', '«- one\n\n- two\n»three', '1. one\n2. two«»\nthree'],
  ['note', 'one\n«»', 'one\n> «»'],
] as const)('toggleLineStyle with %s turns %j into %j', (style, input, expected) => {
  expect(toggleLineStyle(parseState(input), style)).toEqual(parseState(expected));
});

it.each([
  ['«»', '<«x»>\n\n'],
  ['o«»ne\ntwo', 'one\n\n<«x»>\n\ntwo'],
  ['one\n\n«»\n\ntwo', 'one\n\n<«x»>\n\ntwo'],
])('insertBlock turns %j into %j', (input, expected) => {
  expect(insertBlock(parseState(input), '<', 'x', '>')).toEqual(parseState(expected));
});

it('insertLink escapes brackets', () => {
  const { text } = insertLink(parseState('See «this»'), 'a [b]', 'https://example.org/(c');

  expect(text).toBe('See [a \\[b\\]](https://example.org/\\(c)');
});

it.each([
  ['- one«»', '- one\n', '- one\n- «»'],
  ['9. one«»\n\ntext', '9. one\n\n\ntext', '9. one\n10. «»\n\ntext'],
  ['- one\n- «»', '- one\n- \n', '- one\n\n«»'],
])('continueList turns %j changed to %j into %j', (input, newText, expected) => {
  expect(continueList(parseState(input), newText)).toEqual(parseState(expected));
});

it.each([
  ['one«»', 'one\n'],
  ['- one«»', '- ones'],
])('continueList ignores %j changed to %j', (input, newText) => {
  expect(continueList(parseState(input), newText)).toBeNull();
});

it.each([
  ['example.org/waste', 'https://example.org/waste'],
  ['http://example.org', 'http://example.org'],
  ['office@example.org', 'mailto:office@example.org'],
  ['+49 (0)30 / 123-45', 'tel:+493012345'],
  ['tel:112', 'tel:112'],
  ['ftp://example.org', null],
  ['two words', null],
  ['', null],
])('toLinkUrl turns %j into %j', (input, expected) => {
  expect(toLinkUrl(input)).toBe(expected);
});
