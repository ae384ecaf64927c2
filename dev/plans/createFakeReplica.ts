/** A device's copy of a server's map, with the writes that it has not sent yet. */
export function createFakeReplica<Value>() {
  const entries = new Map<string, Value>();
  const unsentKeys = new Set<string>();

  /** An undefined value deletes key. */
  function writeEntry(key: string, value: Value | undefined) {
    if (value === undefined) entries.delete(key);
    else entries.set(key, value);
    unsentKeys.add(key);
  }

  /** A new key stays unsent while server has maxCount entries. */
  function sendEntries(server: Map<string, Value>, maxCount = Infinity) {
    for (const key of unsentKeys) {
      const value = entries.get(key);
      if (value === undefined) server.delete(key);
      else if (server.has(key) || server.size < maxCount) server.set(key, value);
      else continue;
      unsentKeys.delete(key);
    }
  }

  /** Returns whether an entry changed. */
  function receiveEntries(server: Map<string, Value>): boolean {
    const changedKeys = [...entries.keys(), ...server.keys()].filter(
      (key) => !unsentKeys.has(key) && entries.get(key) !== server.get(key),
    );
    for (const key of changedKeys) {
      writeEntry(key, server.get(key));
      unsentKeys.delete(key);
    }
    return changedKeys.length > 0;
  }

  return { entries, unsentKeys, writeEntry, sendEntries, receiveEntries };
}
