import { attempt } from 'es-toolkit';

const TIMELINE_URL_PATTERN = /^lampcast:\/\/timeline\/?(\?[^#]*)?(?:#|$)/i;
const HOME_ID_PATTERN = /[?&]homeId=([^&]*)/;

export function createTimelineUrl(homeId: string): string {
  return `lampcast://timeline?homeId=${encodeURIComponent(homeId)}`;
}

/** Returns undefined unless url links to the Timeline. An empty or undecodable homeId is omitted. */
export function parseTimelineUrl(url: string): { homeId?: string } | undefined {
  const match = TIMELINE_URL_PATTERN.exec(url);
  if (!match) return undefined;
  const encodedHomeId = match[1]?.match(HOME_ID_PATTERN)?.[1] ?? '';
  const [, homeId] = attempt(() => decodeURIComponent(encodedHomeId));
  return homeId ? { homeId } : {};
}
