import { range } from 'es-toolkit';

import { normalizeText, splitQuery } from './normalizeText';
import { allowsTypo, matchPrefixWithTypo } from './typos';

export type TextSegment = { text: string; isMatch: boolean };

/** Returns the half-open range of word in text, in which every word follows a space. */
function findWord(text: string, word: string, searchText: string) {
  const wordStarts = range(1, text.length).filter((index) => text[index - 1] === ' ');
  if (searchText.includes(word) || !allowsTypo(word)) {
    const start = wordStarts.find((index) => text.startsWith(word, index)) ?? text.indexOf(word);
    return start >= 0 ? { start, end: start + word.length } : undefined;
  }
  return wordStarts
    .map((start) => ({ start, end: start + matchPrefixWithTypo(text.slice(start), word) }))
    .find(({ start, end }) => end > start);
}

/**
 * Splits text into the parts that match query and those that do not. searchText belongs to the item
 * that shows text, and tells whether a word matched that item exactly or with a typo.
 */
export function splitByMatches(text: string, query: string, searchText: string): TextSegment[] {
  const characters = Array.from(text);
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedText = ` ${normalizedCharacters.join('')}`;
  const ranges = splitQuery(query).flatMap(
    (word) => findWord(normalizedText, word, searchText) ?? [],
  );

  const segments: TextSegment[] = [];
  let offset = 1;
  characters.forEach((character, index) => {
    const length = normalizedCharacters[index]?.length ?? 0;
    const lastSegment = segments.at(-1);
    const isMatch = ranges.some(({ start, end }) => offset < end && offset + length > start);
    // A character that normalizes to nothing, such as a combining accent, stays with its letter.
    if (lastSegment && (length === 0 || lastSegment.isMatch === isMatch))
      lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    offset += length;
  });
  return segments;
}
