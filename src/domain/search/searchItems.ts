import { range } from 'es-toolkit';

import { splitQuery } from './normalizeText';
import { getSearchIndex, type Posting, type Searchable } from './searchIndex';
import { allowsTypo, matchPrefixWithTypo } from './typos';

/** The ranks of a match within one field. Lower is better. */
const WHOLE_FIELD_RANK = 0;
const FIELD_START_RANK = 1;
const WORD_START_RANK = 2;
const INSIDE_WORD_RANK = 3;
const RANKS_PER_FIELD = 4;

/** The rank of each matching item, by its index. */
type Ranks = Map<number, number>;

/** bestRank is what the match earns if its word is alone in its field. */
function addPostings(ranks: Ranks, postings: Posting[] = [], bestRank: number) {
  for (const { itemIndex, fieldIndex, wordIndex, fieldWordCount } of postings) {
    let rank = bestRank;
    if (fieldWordCount > 1 && rank < FIELD_START_RANK) rank = FIELD_START_RANK;
    if (wordIndex > 0 && rank < WORD_START_RANK) rank = WORD_START_RANK;
    rank += fieldIndex * RANKS_PER_FIELD;
    if (rank < (ranks.get(itemIndex) ?? Infinity)) ranks.set(itemIndex, rank);
  }
}

function rankExactMatches(items: Searchable[], queryWord: string): Ranks {
  const { words, postingsByWord } = getSearchIndex(items);
  const ranks: Ranks = new Map();
  for (const word of words.filter((candidate) => candidate.includes(queryWord))) {
    const partialRank = word.startsWith(queryWord) ? FIELD_START_RANK : INSIDE_WORD_RANK;
    addPostings(
      ranks,
      postingsByWord.get(word),
      word === queryWord ? WHOLE_FIELD_RANK : partialRank,
    );
  }
  return ranks;
}

function rankTolerantMatches(items: Searchable[], queryWord: string): Ranks {
  const { words, postingsByWord } = getSearchIndex(items);
  const ranks = rankExactMatches(items, queryWord);
  if (!allowsTypo(queryWord)) return ranks;
  for (const word of words.filter((candidate) => matchPrefixWithTypo(candidate, queryWord))) {
    addPostings(ranks, postingsByWord.get(word), INSIDE_WORD_RANK);
  }
  // A missing space is a typo too: "livingroom".
  for (const splitIndex of range(1, queryWord.length)) {
    const firstWord = queryWord.slice(0, splitIndex);
    const phrase = `${firstWord} ${queryWord.slice(splitIndex)}`;
    const postings = postingsByWord
      .get(firstWord)
      ?.filter(({ itemIndex }) => items[itemIndex]?.searchText.includes(phrase));
    addPostings(ranks, postings, FIELD_START_RANK);
  }
  return ranks;
}

/** Returns the items that are in both, with the sum of their ranks. */
function intersectRanks(first: Ranks, second: Ranks): Ranks {
  const ranks: Ranks = new Map();
  first.forEach((rank, itemIndex) => {
    const otherRank = second.get(itemIndex);
    if (otherRank !== undefined) ranks.set(itemIndex, rank + otherRank);
  });
  return ranks;
}

/**
 * Returns the items that contain every word of query, best match first and otherwise in their
 * order. Only if there is none, each word of four or more letters may have one typo.
 */
export function searchItems<Item extends Searchable>(items: Item[], query: string): Item[] {
  const queryWords = splitQuery(query);
  if (queryWords.length === 0) return items;
  let ranks = queryWords.map((word) => rankExactMatches(items, word)).reduce(intersectRanks);
  if (ranks.size === 0) {
    ranks = queryWords.map((word) => rankTolerantMatches(items, word)).reduce(intersectRanks);
  }
  // One number holds both sort keys, because a typed array sorts without calling a comparator.
  const sortKeys: number[] = [];
  ranks.forEach((rank, itemIndex) => sortKeys.push(rank * items.length + itemIndex));
  return Array.from(
    Uint32Array.from(sortKeys).sort(),
    (sortKey) => items[sortKey % items.length] as Item,
  );
}
