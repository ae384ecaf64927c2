import { HStack, Image, type ImageProps, Label, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  privacySensitive,
  type ViewModifier,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetProps, WidgetRow } from './WidgetService';

type SymbolName = ImageProps['systemName'];
type TextStyle = {
  size: number;
  color: string;
  weight?: 'medium' | 'semibold';
  lineCount?: number;
};

/**
 * Babel compiles this function to a string that the widget extension evaluates. It can refer only
 * to its parameters and to @expo/ui, and cannot use syntax that needs a Babel helper, such as spread.
 */
export function UpcomingChangesWidget(props: WidgetProps, environment: WidgetEnvironment) {
  'widget';
  const PALETTES = {
    light: { text: '#1B1B1B', muted: '#626975', accent: '#365314', warning: '#9A3412' },
    dark: { text: '#FAFAFA', muted: '#A1A1AA', accent: '#BEF264', warning: '#FDBA74' },
    // The tinted Home Screen and the Lock Screen discard hue, so opacity sets the hierarchy.
    tinted: { text: '#FFFFFF', muted: '#FFFFFFBF', accent: '#FFFFFF', warning: '#FFFFFF' },
  };
  const SYMBOLS = {
    app: 'clock',
    warning: 'exclamationmark.triangle.fill',
    conditional: 'questionmark.circle',
    timeZone: 'globe',
    noData: 'sun.haze.fill',
    empty: 'moon.stars.fill',
    locationUnknown: 'sunset.fill',
    expired: 'arrow.clockwise',
    noAccess: 'lock.fill',
    noHomes: 'house.fill',
  } as const;
  // Empty props carry no translated text.
  const NO_DATA_MESSAGE = {
    kind: 'noData',
    title: 'Open Lampcast',
    detail: 'See what your home will do next.',
  } as const;

  const family = environment.widgetFamily;
  const isSmall = family === 'systemSmall';
  const isWide = family === 'systemMedium' || family === 'systemLarge';
  const isLockScreen = !isSmall && !isWide;
  const isDark = environment.colorScheme === 'dark';
  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode ?? '');
  const colors = isTinted ? PALETTES.tinted : PALETTES[isDark ? 'dark' : 'light'];
  const rows = (props.rows ?? []).slice(0, family === 'systemLarge' ? 8 : isWide ? 4 : 2);
  const message = props.message ?? NO_DATA_MESSAGE;
  // A long time leaves a Lock Screen row no width for the name, so two-line rows replace the header.
  const hasLongTime = rows.some((row) => row.time.length > 'Sat 07:30'.length);
  const hasNotice = Boolean(props.warning ?? props.timeZoneLabel);
  const isStacked = isSmall || (isLockScreen && hasLongTime && !hasNotice);

  const bodyStyle: TextStyle = { size: isLockScreen ? 12 : 14, color: colors.text };
  const strongStyle: TextStyle = { size: bodyStyle.size, color: colors.text, weight: 'semibold' };
  const detailStyle: TextStyle = { size: 12, color: colors.muted, weight: 'medium' };
  const homeStyle: TextStyle = { size: 12, color: colors.accent, weight: 'semibold' };
  const fillHeight = frame({ maxHeight: Infinity });
  const fitText = [minimumScaleFactor(0.7), layoutPriority(1)];

  function renderText(text: string, style: TextStyle, modifiers: ViewModifier[] = []) {
    const styleModifiers = [
      font({ size: style.size, weight: style.weight ?? 'regular' }),
      foregroundStyle(style.color),
      lineLimit(style.lineCount ?? 1),
    ];
    return <Text modifiers={modifiers.concat(styleModifiers)}>{text}</Text>;
  }

  function renderSymbol(name: SymbolName, size: number, color: string) {
    return (
      <Image systemName={name} size={size} color={color} modifiers={[accessibilityHidden()]} />
    );
  }

  function renderNote(text: string | undefined, color: string, symbolName?: SymbolName) {
    if (!text) return null;
    return (
      <HStack spacing={3} modifiers={[layoutPriority(1)]}>
        {symbolName && renderSymbol(symbolName, 10, color)}
        {renderText(text, { size: 11, color }, fitText)}
      </HStack>
    );
  }

  function renderConditionalMark(row: WidgetRow) {
    return row.isConditional && renderSymbol(SYMBOLS.conditional, 12, colors.warning);
  }

  function getRowModifiers(row: WidgetRow) {
    const parts = [row.time, row.name, row.target, row.isConditional && props.conditionalLabel];
    const label = accessibilityLabel(parts.filter(Boolean).join(', '));
    return [fillHeight, accessibilityElement(), label, privacySensitive(row.isPrivate === true)];
  }

  function renderStackedRow(row: WidgetRow) {
    return (
      <VStack alignment="leading" spacing={0} modifiers={getRowModifiers(row)}>
        <HStack spacing={4}>
          {renderText(row.name, strongStyle)}
          {renderConditionalMark(row)}
        </HStack>
        {renderText(`${row.time} · ${row.target}`, detailStyle, fitText)}
      </VStack>
    );
  }

  function renderTimeCell(row: WidgetRow) {
    const modifiers = [fillHeight, accessibilityHidden(), privacySensitive(row.isPrivate === true)];
    const time = renderText(row.time, strongStyle, [monospacedDigit(), fixedSize()]);
    return <HStack modifiers={modifiers}>{time}</HStack>;
  }

  function renderChangeCell(row: WidgetRow) {
    const nameFrame = frame({
      minWidth: isWide ? 64 : 32,
      maxWidth: Infinity,
      alignment: 'leading',
    });
    return (
      <HStack spacing={4} modifiers={getRowModifiers(row)}>
        <HStack spacing={isWide ? 4 : 2} modifiers={[nameFrame]}>
          {renderText(row.name, bodyStyle)}
          {renderConditionalMark(row)}
        </HStack>
        {isWide && renderSymbol('arrow.right', 10, colors.muted)}
        {renderText(row.target, strongStyle, fitText)}
      </HStack>
    );
  }

  /** Cells share the height equally, which aligns the columns: widgets cannot render a Grid. */
  function renderColumn(renderCell: typeof renderTimeCell, priority: number) {
    const maxHeight = rows.length * (isStacked ? 48 : isWide ? 40 : 22);
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxHeight }), layoutPriority(priority)]}
      >
        {rows.map(renderCell)}
      </VStack>
    );
  }

  function renderRows() {
    return (
      <HStack
        spacing={isWide ? 12 : 4}
        modifiers={[frame({ maxHeight: Infinity, alignment: 'top' })]}
      >
        {!isStacked && renderColumn(renderTimeCell, 1)}
        {renderColumn(isStacked ? renderStackedRow : renderChangeCell, 0)}
      </HStack>
    );
  }

  function renderMessage() {
    const size = isLockScreen ? 12 : 16;
    const alignment = isWide ? 'center' : 'leading';
    const symbolSize = family === 'systemLarge' ? 44 : 26;
    const titleStyle: TextStyle = { size, color: colors.text, weight: 'semibold', lineCount: 2 };
    const modifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment })];
    return (
      <VStack alignment={alignment} spacing={isWide ? 4 : 2} modifiers={modifiers}>
        {isWide && renderSymbol(SYMBOLS[message.kind], symbolSize, colors.accent)}
        {renderText(message.title, titleStyle, fitText)}
        {renderText(message.detail, { size: isWide ? 13 : 11, color: colors.muted, lineCount: 2 })}
      </VStack>
    );
  }

  const link = widgetURL(props.url ?? 'lampcast://timeline');
  const cardColor = isDark ? '#1A1A1D' : '#FFFFFF';
  const container = containerBackground(isLockScreen ? '#00000000' : cardColor, 'widget');

  function renderInline(title: string, symbolName: SymbolName, isPrivate = false) {
    const modifiers = [privacySensitive(isPrivate), container, link];
    return <Label title={title} systemImage={symbolName} modifiers={modifiers} />;
  }

  if (family === 'accessoryInline') {
    const row = rows[0];
    if (!row) return renderInline(message.title, SYMBOLS[message.kind]);
    if (props.warning) return renderInline(props.warning, SYMBOLS.warning);
    const symbolKey = row.isConditional ? 'conditional' : props.timeZoneLabel ? 'timeZone' : 'app';
    // The system truncates the end of the line, so the name comes last.
    return renderInline(
      `${row.time} ${row.target} · ${row.name}`,
      SYMBOLS[symbolKey],
      row.isPrivate,
    );
  }

  const updatedNote = renderNote(props.updatedLabel, colors.muted);
  const notice =
    renderNote(props.warning, colors.warning, SYMBOLS.warning) ??
    renderNote(props.timeZoneLabel, colors.muted, SYMBOLS.timeZone);
  const legend =
    isWide &&
    rows.some((row) => row.isConditional) &&
    renderNote(props.conditionalLabel, colors.warning, SYMBOLS.conditional);
  const header = (
    <HStack spacing={4}>
      {renderSymbol(SYMBOLS[isWide || rows.length > 0 ? 'app' : message.kind], 12, colors.accent)}
      {renderText(props.homeName ?? 'Lampcast', homeStyle)}
      {isWide && <Spacer minLength={0} />}
      {isWide && updatedNote}
    </HStack>
  );
  // iOS 16 has neither content margins nor container backgrounds.
  const needsMargins = !isLockScreen && !environment.widgetContentMargins;
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
  ]
    .concat(needsMargins ? [padding({ all: 16 }), background(cardColor)] : [])
    .concat([container, link]);

  return (
    <VStack alignment="leading" spacing={isWide ? 4 : 1} modifiers={rootModifiers}>
      {isLockScreen ? !isStacked && (notice ?? header) : header}
      {rows.length > 0 ? renderRows() : renderMessage()}
      {!isLockScreen && (notice || legend) && <HStack spacing={12}>{[notice, legend]}</HStack>}
      {isSmall && updatedNote}
    </VStack>
  );
}
