import removeAccents from 'remove-accents';

const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors. */
const COMBINING_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
/** The soft hyphen, zero-width characters and direction marks, which pasted text can contain. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** People leave these out when they type "sams" or "tv". */
const APOSTROPHES_AND_DOTS = /['`´‘’ʼ.]/g;
const SEPARATORS = /[\s\-_/,:;()"“”·‐–—]/g;

/**
 * Returns text in lower case, without accents, apostrophes and dots, and with a space for each separator.
 * Each character is normalized on its own, so that matches can be mapped back to the original.
 */
export function normalizeText(text: string): string {
  let result = text.replace(APOSTROPHES_AND_DOTS, '');
  if (NON_ASCII.test(result)) {
    const decomposed = result.normalize('NFKD').replace(COMBINING_MARKS, '');
    result = removeAccents(decomposed.toLowerCase())
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/ß/g, 'ss')
      .replace(/ς/g, 'σ');
  }
  return result.toLowerCase().replace(SEPARATORS, ' ');
}

export function splitQuery(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}
