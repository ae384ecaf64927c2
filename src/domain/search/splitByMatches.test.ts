import { createSearchText } from './searchIndex';
import { splitByMatches } from './splitByMatches';

test.each([
  ['Bedside lamp', 'lamp bed', '[Bed]side [lamp]'],
  ['Flowerbed bed', 'bed', 'Flowerbed [bed]'],
  ['Sam’s lamp', 'sams', '[Sam’s] lamp'],
  ['Straße lamp', 'lamp', 'Straße [lamp]'],
  ['Cafe\u0301 lamp', 'cafe', '[Cafe\u0301] lamp'],
  ['🎄 Tree', 'tree', '🎄 [Tree]'],
  ['Kitchen lamp', 'kitchn', '[Kitchen] lamp'],
])('marks "%s" for "%s" as "%s"', (text, query, expectedText) => {
  const segments = splitByMatches(text, query, createSearchText([text]));

  expect(
    segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expectedText);
});
