import { Pressable, TextInput, View } from 'react-native';

import { t } from '@/translations';

import { Icon } from './Icon';
import { usePalette } from './palette';

type Props = { value: string; placeholder: string; onChangeText(text: string): void };

export function SearchField({ value, placeholder, onChangeText }: Props) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center rounded-full bg-card pl-3.5">
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        selectionColor={palette.switch}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        className="min-h-11 min-w-0 flex-1 px-2 font-regular text-[16px] text-ink"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="size-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close-circle" size={19} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
