import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from './KeyValueStorage';

const FORMAT_VERSION = 1;

export type StoredValue<Value> = {
  readValue(): Value | undefined;
  writeValue(value: Value): void;
};

/** Returns `{ formatVersion, value }` as JSON. */
export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Returns undefined if text is malformed, fails schema, or has another format version. */
export function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  const [, value] = attempt(() => schema.parse(envelopeSchema.parse(JSON.parse(text)).value));
  return value ?? undefined;
}

/**
 * A validated, versioned value in storage. An invalid or newer record is never overwritten: the
 * value moves to the first of `<key>.1`, `<key>.2`, … that is absent or readable.
 */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  function findRecord(suffix = 0): { recordKey: string; value?: Value } {
    const recordKey = suffix === 0 ? key : `${key}.${suffix}`;
    const text = storage.getString(recordKey);
    if (text === undefined) return { recordKey };
    const value = parseValue(text, schema);
    return value === undefined ? findRecord(suffix + 1) : { recordKey, value };
  }

  return {
    readValue: () => findRecord().value,
    writeValue: (value) => storage.set(findRecord().recordKey, serializeValue(value)),
  };
}
