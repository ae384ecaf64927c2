import type { Endpoint } from '@/domain/home/types';
import { formatNextChange } from '@/formatting/formatNextChange';

import { Text } from './ui/Text';
import { useNextChangeText } from './useNextChangeText';

export function NextChange({ endpoint }: { endpoint: Endpoint }) {
  const text = useNextChangeText([endpoint], formatNextChange);
  if (text === undefined) return null;
  return (
    <Text size="detail" color="muted" className="shrink">
      {text}
    </Text>
  );
}
