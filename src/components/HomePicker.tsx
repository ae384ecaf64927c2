import { Pressable } from 'react-native';

import { useAppState, useHomeState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { HomeOptions } from './HomeOptions';
import { Icon } from './ui/Icon';
import { Sheet, useSheetRef } from './ui/Sheet';
import { Text } from './ui/Text';

/** Names the selected home, and opens a list of homes if there is more than one. */
export function HomePicker() {
  const { home } = useAppState();
  const { id, name } = useSnapshot().home;
  const homeCount = useHomeState((state) => state.homes.length);
  const sheetRef = useSheetRef();

  function selectHome(homeId: string) {
    sheetRef.current?.dismiss();
    void home.selectHome(homeId);
  }

  const label = (
    <Text size="detail" weight="medium" color="muted" numberOfLines={1} className="shrink">
      {name}
    </Text>
  );
  if (homeCount <= 1) return label;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.homePicker.label', { name })}
        onPress={() => sheetRef.current?.present()}
        className="z-10 -mb-[26px] max-w-full flex-row items-center gap-0.5 self-start pb-[26px] active:opacity-60"
      >
        {label}
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
      <Sheet ref={sheetRef} title={t('common.homePicker.title')}>
        <HomeOptions selectedHomeId={id} onSelect={selectHome} />
      </Sheet>
    </>
  );
}
