import { t } from '@/translations';

/** Returns "A, B and C", or "A, B and 4 more" if names has more than maxCount items. */
export function formatNames(names: string[], maxCount = Infinity): string {
  const items =
    names.length > maxCount
      ? [...names.slice(0, maxCount - 1), t('common.more', { count: names.length - maxCount + 1 })]
      : names;
  if (items.length <= 1) return items.join('');
  return t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}
