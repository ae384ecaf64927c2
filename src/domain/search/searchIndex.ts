import { normalizeText } from './normalizeText';
import { memoizeByIdentity } from '../memoizeByIdentity';

const FIELD_SEPARATOR = '\n';

export type Searchable = { searchText: string };

/** One occurrence of a word. `fieldWordCount` is the number of words in its field. */
export type Posting = {
  itemIndex: number;
  fieldIndex: number;
  wordIndex: number;
  fieldWordCount: number;
};

/** A home has far fewer distinct words than devices, so a query scans the words, not the items. */
export type SearchIndex = { words: string[]; postingsByWord: Map<string, Posting[]> };

/** Joins fields, most important first. */
export function createSearchText(fields: string[]): string {
  return fields.map(normalizeText).join(FIELD_SEPARATOR);
}

function buildSearchIndex(items: Searchable[]): SearchIndex {
  const postingsByWord = new Map<string, Posting[]>();
  items.forEach(({ searchText }, itemIndex) =>
    searchText.split(FIELD_SEPARATOR).forEach((field, fieldIndex) => {
      const words = field.split(' ').filter(Boolean);
      words.forEach((word, wordIndex) => {
        const postings = postingsByWord.get(word) ?? [];
        postings.push({ itemIndex, fieldIndex, wordIndex, fieldWordCount: words.length });
        postingsByWord.set(word, postings);
      });
    }),
  );
  return { words: [...postingsByWord.keys()], postingsByWord };
}

/** Each array of items is indexed once, so it must not be mutated afterwards. */
export const getSearchIndex = memoizeByIdentity(buildSearchIndex);
