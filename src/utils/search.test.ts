import { containsAllWords } from './search';

it.each([
  ['', true],
  ['MUHLEN', true],
  ['strasse', true],
  ['12 haus', true],
  ['haus 13', false],
])('matches the search text "%s": %s', (searchText, expected) => {
  expect(containsAllWords('Haus Süd Mühlenstraße 12', searchText)).toBe(expected);
});
