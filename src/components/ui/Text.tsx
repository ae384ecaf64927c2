import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants/lite';

import { type ColorName, usePalette } from './palette';

const MAX_FONT_SCALE = 2;

const getTextClasses = tv({
  variants: {
    size: {
      display: 'text-[56px] leading-[66px] tracking-[-1.5px]',
      title: 'text-[30px] leading-[36px] tracking-[-0.6px]',
      headline: 'text-[20px] leading-[25px] tracking-[-0.3px]',
      section: 'text-[17px] leading-[22px] tracking-[-0.2px]',
      row: 'text-[15px] leading-[20px]',
      detail: 'text-[13px] leading-[18px]',
      chip: 'text-[12px] leading-[16px]',
      caption: 'text-[11px] leading-[14px]',
      micro: 'text-[10px] leading-[12px] tracking-[-0.2px]',
    },
    weight: {
      regular: 'font-regular',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
  },
  defaultVariants: { size: 'row', weight: 'regular' },
});

export type TextProps = NativeTextProps &
  VariantProps<typeof getTextClasses> & { color?: ColorName; hasTabularFigures?: boolean };

/** Keeps "10:00 pm" and "19.0 °C" on one line, with a no-break space. */
function joinUnits(text: string): string {
  return text.replace(/(\d) ([ap]m\b|°)/g, '$1\u00a0$2');
}

export function Text({
  size,
  weight,
  color = 'ink',
  hasTabularFigures,
  className,
  style,
  children,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      className={getTextClasses({ size, weight, className })}
      style={[
        { color: palette[color] },
        hasTabularFigures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </NativeText>
  );
}
