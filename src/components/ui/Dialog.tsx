import { Modal, ScrollView, View } from 'react-native';

import { t } from '@/translations';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before an action that is risky or cannot be undone. It is visible while it is mounted. */
export function Dialog({ icon, title, message, confirmLabel, onConfirm, onCancel }: Props) {
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center p-7"
        alwaysBounceVertical={false}
      >
        <View
          role="alertdialog"
          aria-modal
          onAccessibilityEscape={onCancel}
          className="w-full max-w-[330px] items-center rounded-sheet border border-glass-edge bg-card px-5 pt-6 pb-5"
        >
          <IconWell icon={icon} tone="warning" size={56} />
          <Text role="heading" size="headline" weight="bold" className="mt-3.5 text-center">
            {title}
          </Text>
          <Text color="muted" className="mt-1.5 text-center">
            {message}
          </Text>
          <View className="mt-5 flex-row flex-wrap gap-2 self-stretch">
            <Button
              label={t('common.cancel')}
              variant="neutral"
              onPress={onCancel}
              className="grow"
            />
            <Button label={confirmLabel} variant="danger" onPress={onConfirm} className="grow" />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
