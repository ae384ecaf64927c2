import { createTypoMatcher } from './createTypoMatcher';
import { normalizeText, splitQuery } from './normalizeText';

const FIELD_END = '\n';

/** The ranks of a match within one field. Lower is better. */
const WHOLE_FIELD_RANK = 0;
const FIELD_START_RANK = 1;
const WORD_START_RANK = 2;
const INSIDE_WORD_RANK = 3;
const RANKS_PER_FIELD = 4;

export type Searchable = { searchText: string };

/** Returns the index of a match in searchText, or -1. */
type MatchFinder = (searchText: string) => number;

/** Joins fields, most important first. Every word follows a space, and a line break ends a field. */
export function createSearchText(fields: string[]): string {
  return fields.map((field) => ` ${normalizeText(field)}${FIELD_END}`).join('');
}

/** Finds word in the most important field that has it, at a word start if that field has one. */
function createExactFinder(word: string): MatchFinder {
  const wordAtStart = ` ${word}`;
  return (searchText) => {
    const index = searchText.indexOf(word);
    if (index < 0 || searchText[index - 1] === ' ') return index;
    const spaceIndex = searchText.indexOf(wordAtStart, index);
    const isInSameField = spaceIndex >= 0 && spaceIndex < searchText.indexOf(FIELD_END, index);
    return isInSameField ? spaceIndex + 1 : index;
  };
}

function createTolerantFinder(word: string): MatchFinder {
  const findExact = createExactFinder(word);
  const findTypo = createTypoMatcher(word);
  return (searchText) => {
    const index = findExact(searchText);
    return index >= 0 ? index : (findTypo(searchText)?.start ?? -1);
  };
}

function rankMatch(searchText: string, index: number, wordLength: number): number {
  let fieldRank = 0;
  let fieldStart = 1;
  let fieldEnd = searchText.indexOf(FIELD_END);
  while (fieldEnd < index) {
    fieldRank += RANKS_PER_FIELD;
    fieldStart = fieldEnd + 2;
    fieldEnd = searchText.indexOf(FIELD_END, fieldEnd + 1);
  }
  if (index === fieldStart) {
    return fieldRank + (index + wordLength === fieldEnd ? WHOLE_FIELD_RANK : FIELD_START_RANK);
  }
  return fieldRank + (searchText[index - 1] === ' ' ? WORD_START_RANK : INSIDE_WORD_RANK);
}

function findMatches<Item extends Searchable>(
  items: Item[],
  words: string[],
  createFinder: (word: string) => MatchFinder,
): Item[] {
  let candidates = items;
  let ranks: number[] = [];
  for (const word of words) {
    const findMatch = createFinder(word);
    const previousRanks = ranks;
    ranks = [];
    candidates = candidates.filter(({ searchText }, candidateIndex) => {
      const index = findMatch(searchText);
      if (index < 0) return false;
      ranks.push((previousRanks[candidateIndex] ?? 0) + rankMatch(searchText, index, word.length));
      return true;
    });
  }
  // Ranks are small integers, so a stable bucket sort replaces a comparison sort.
  const buckets: Item[][] = [];
  candidates.forEach((item, index) => (buckets[ranks[index] ?? 0] ??= []).push(item));
  return buckets.flat();
}

/**
 * Returns the items that contain every word of query, best match first and otherwise in their
 * order. Only if there is none, each word of four or more letters may have one typo.
 */
export function searchItems<Item extends Searchable>(items: Item[], query: string): Item[] {
  const words = splitQuery(query);
  if (words.length === 0) return items;
  const exactMatches = findMatches(items, words, createExactFinder);
  return exactMatches.length > 0 ? exactMatches : findMatches(items, words, createTolerantFinder);
}
