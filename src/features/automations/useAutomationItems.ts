import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useValueAfterPaint } from '@/components/ui/useValueAfterPaint';
import { type AutomationSort, sortAutomations } from '@/domain/automations/sortAutomations';
import type { Automation } from '@/domain/home/automationTypes';
import { getHomeIndex } from '@/domain/home/getHomeIndex';
import { formatAutomationName } from '@/formatting/formatTrigger';
import { useAutomationState, useFormatOptions, useNowMs, useSnapshot } from '@/state/hooks';

const NO_PINNED_AUTOMATIONS: Record<string, Automation> = {};

/**
 * Returns the sorted automations. A pinned one sorts as it was when pinned until the user leaves the
 * tab, so that flipping its switch does not move another row under the user's finger.
 */
export function useAutomationItems(sort: AutomationSort) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const nowMs = useNowMs();
  const modifications = useAutomationState((state) => state.modifications);
  const [requestedPins, setRequestedPins] = useState(NO_PINNED_AUTOMATIONS);
  const pinnedAutomations = useValueAfterPaint(requestedPins);
  useFocusEffect(useCallback(() => () => setRequestedPins(NO_PINNED_AUTOMATIONS), []));

  const items = useMemo(() => {
    const unsortedItems = snapshot.automations.map((automation) => ({
      automation: pinnedAutomations[automation.id] ?? automation,
      name: formatAutomationName(automation, snapshot, options),
      modifiedAtMs: modifications[automation.id]?.modifiedAtMs,
    }));
    const { automations } = getHomeIndex(snapshot);
    return sortAutomations(unsortedItems, sort, snapshot.home, nowMs).map((item) => ({
      ...item,
      automation: automations.get(item.automation.id) ?? item.automation,
    }));
  }, [snapshot, options, nowMs, modifications, pinnedAutomations, sort]);

  function pinPosition(automation: Automation) {
    setRequestedPins((pinned) => ({ [automation.id]: automation, ...pinned }));
  }

  return { items, pinPosition };
}
