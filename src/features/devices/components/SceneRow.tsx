import { uniq } from 'es-toolkit';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { usePalette } from '@/components/ui/palette';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsCommandRunning, useRunCommand } from '@/components/useRunCommand';
import type { SceneItem } from '@/domain/devices/types';
import { t } from '@/translations';

import { ItemName } from './ItemText';

/** HomeKit does not expose the icon chosen in the Home app. */
const NAME_ICONS: [RegExp, IconName][] = [
  [/film|movie|cinema/i, 'movie-open-outline'],
  [/night|bedtime|sleep/i, 'weather-night'],
  [/morning|wake/i, 'white-balance-sunny'],
  [/leav|away/i, 'home-export-outline'],
  [/home|arriv/i, 'home-heart'],
];

export function SceneRow({ item, query }: { item: SceneItem; query: string }) {
  const { id, name, actions } = item.scene;
  const palette = usePalette();
  const runCommand = useRunCommand();
  const isRunning = useIsCommandRunning(id);
  const count = uniq(actions.map(({ endpointId }) => endpointId)).length;
  const icon = NAME_ICONS.find(([pattern]) => pattern.test(name))?.[1] ?? 'creation-outline';

  function runScene() {
    void runCommand(
      { id, sceneId: id, actions },
      {
        subject: name,
        createSuccessToast: ({ endpointCount }) => ({
          kind: 'success',
          title: t('commands.ran', { names: name }),
          message: endpointCount > 0 ? t('commands.changed', { count: endpointCount }) : undefined,
        }),
      },
    );
  }

  return (
    <Row
      aria-label={t('devices.runScene', { name })}
      leading={<IconWell icon={icon} tone="accent" />}
      onPress={runScene}
    >
      <View className="flex-row items-center gap-2 pr-0.5">
        <View className="flex-1 gap-0.5">
          <ItemName item={item} query={query} />
          <Text size="detail" color="muted">
            {t('devices.sceneSummary', { count })}
          </Text>
        </View>
        <View className="size-10 items-center justify-center rounded-full bg-accent-soft">
          {isRunning ? (
            <ActivityIndicator color={palette['accent-strong']} />
          ) : (
            <Icon name="play" color="accent-strong" />
          )}
        </View>
      </View>
    </Row>
  );
}
