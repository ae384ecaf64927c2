import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import { memoize } from 'es-toolkit';

const DIGEST_BYTE_COUNT = 16;
const BUCKET_COUNT = 65_521;

/** `text` describes the HomeKit object with the local `id` in the same way on every device. */
export type Identity = { id: string; text: string };

function computeBucket(text: string, seed = 0): number {
  let bucket = seed;
  for (let index = 0; index < text.length; index++) {
    bucket = (bucket * 257 + text.charCodeAt(index)) % BUCKET_COUNT;
  }
  return bucket;
}

/**
 * Returns `<bucket>:<SHA-256 prefix>` of text, salted with planId. SHA-256 is slow without a JIT
 * compiler; the bucket, a polynomial checksum, lets a search skip it for nearly every candidate.
 */
export function hashIdentity(planId: string, text: string): string {
  const digest = sha256(utf8ToBytes(planId + text)).subarray(0, DIGEST_BYTE_COUNT);
  return `${computeBucket(planId + text)}:${bytesToHex(digest)}`;
}

/** Returns a memoized function from a hash to the id of its only match among identities. */
export function createHashLookup(planId: string, identities: Identity[]) {
  const seed = computeBucket(planId);
  const identitiesByBucket = new Map<number, Identity[]>();
  for (const identity of identities) {
    const bucket = computeBucket(identity.text, seed);
    const candidates = identitiesByBucket.get(bucket);
    if (candidates) candidates.push(identity);
    else identitiesByBucket.set(bucket, [identity]);
  }

  return memoize((hash: string): string | undefined => {
    const candidates = identitiesByBucket.get(Number.parseInt(hash, 10)) ?? [];
    const match = candidates.find(({ text }) => hashIdentity(planId, text) === hash);
    const matchCount = candidates.filter(({ text }) => text === match?.text).length;
    return matchCount === 1 ? match?.id : undefined;
  });
}
