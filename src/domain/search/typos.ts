const MIN_TYPO_WORD_LENGTH = 4;

export function allowsTypo(queryWord: string): boolean {
  return queryWord.length >= MIN_TYPO_WORD_LENGTH && !/^\d+$/.test(queryWord);
}

/**
 * Returns the length of the start of text that queryWord matches with at most one replaced,
 * transposed, missing or extra letter, or 0 if there is no such match.
 */
export function matchPrefixWithTypo(text: string, queryWord: string): number {
  // One typo leaves one of the first two letters near its position. This rejects most texts cheaply.
  if (
    text[0] !== queryWord[0] &&
    text[0] !== queryWord[1] &&
    text[1] !== queryWord[0] &&
    text[1] !== queryWord[1]
  )
    return 0;

  let index = 0;
  while (index < queryWord.length && text[index] === queryWord[index]) index += 1;
  const remainder = queryWord.slice(index + 1);
  const isTransposed = text[index] === queryWord[index + 1] && text[index + 1] === queryWord[index];

  if (index === queryWord.length) return index;
  if (text.startsWith(queryWord.slice(index), index + 1)) return queryWord.length + 1;
  if (text.startsWith(remainder, index + 1)) return queryWord.length;
  if (isTransposed && text.startsWith(remainder.slice(1), index + 2)) return queryWord.length;
  return text.startsWith(remainder, index) ? queryWord.length - 1 : 0;
}
