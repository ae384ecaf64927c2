/** Returns the result of map, or defaultValue if map throws on a malformed HomeKit object. */
export function mapOrDefault<Result>(map: () => Result, defaultValue: Result): Result {
  try {
    return map();
  } catch {
    return defaultValue;
  }
}
