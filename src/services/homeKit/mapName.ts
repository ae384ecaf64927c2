const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

/** Returns name trimmed, or undefined if it is empty or contains a UUID. */
export function mapName(name: string | undefined): string | undefined {
  const trimmedName = name?.trim();
  return trimmedName && !UUID_PATTERN.test(trimmedName) ? trimmedName : undefined;
}
