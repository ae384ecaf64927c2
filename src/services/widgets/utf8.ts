const encoder = new TextEncoder();

export function countBytes(text: string): number {
  return encoder.encode(text).length;
}

/** Shortens text to at most maxByteCount bytes, at a code point boundary and with an ellipsis. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  if (countBytes(text) <= maxByteCount) return text;
  let prefix = '';
  for (const codePoint of text) {
    if (countBytes(`${prefix}${codePoint}…`) > maxByteCount) break;
    prefix += codePoint;
  }
  return `${prefix}…`;
}
