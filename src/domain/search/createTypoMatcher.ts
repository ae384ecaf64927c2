import { escapeRegExp, range } from 'es-toolkit';

const MIN_TYPO_WORD_LENGTH = 4;

/** A half-open range of normalized text. */
export type TextRange = { start: number; end: number };

/** Matches word at a word start with one letter inserted, transposed, replaced or missing. */
function createTypoPattern(word: string): RegExp {
  const letters = Array.from(word, escapeRegExp);
  const replaceLetters = (index: number, count: number, replacement: string) =>
    letters.slice(0, index).join('') + replacement + letters.slice(index + count).join('');
  const variants = [
    ...range(1, letters.length).map((index) => replaceLetters(index, 0, '.')),
    ...range(1, letters.length).map((index) =>
      replaceLetters(index - 1, 2, `${letters[index]}${letters[index - 1]}`),
    ),
    ...range(letters.length).map((index) => replaceLetters(index, 1, '\\S?')),
  ];
  return new RegExp(` (?:${variants.join('|')})`);
}

/** Returns a function that finds word with one typo in text, whose words all follow a space. */
export function createTypoMatcher(word: string): (text: string) => TextRange | undefined {
  if (word.length < MIN_TYPO_WORD_LENGTH || /^\d+$/.test(word)) return () => undefined;

  // One typo leaves the part before or the part after the middle letter intact. Testing for those
  // is much faster than the pattern, and rejects almost every text.
  const middleIndex = Math.floor(word.length / 2);
  const head = ` ${word.slice(0, middleIndex)}`;
  const tail = word.slice(middleIndex + 1);
  const pattern = createTypoPattern(word);

  return (text) => {
    const match = (text.includes(head) || text.includes(tail)) && pattern.exec(text);
    return match ? { start: match.index + 1, end: match.index + match[0].length } : undefined;
  };
}
