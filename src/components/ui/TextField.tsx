import { useEffect } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

import { usePalette } from './palette';
import { Text } from './Text';

type Props = {
  label: string;
  value: string;
  maxLength: number;
  error?: string;
  onChangeText(text: string): void;
  onSubmit(): void;
};

export function TextField({ label, value, maxLength, error, onChangeText, onSubmit }: Props) {
  const palette = usePalette();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View className="gap-1.5">
      <Text size="detail" weight="semibold" className="px-1">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={value}
        maxLength={maxLength}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        selectTextOnFocus
        selectionColor={palette.switch}
        clearButtonMode="while-editing"
        enterKeyHint="done"
        maxFontSizeMultiplier={2}
        className={cx(
          'min-h-[52px] rounded-2xl border-2 bg-card px-3.5 font-medium text-[17px] text-ink',
          error ? 'border-error' : 'border-card focus:border-switch',
        )}
      />
      {error !== undefined && (
        <Text role="alert" size="detail" weight="medium" color="error" className="px-1">
          {error}
        </Text>
      )}
    </View>
  );
}
