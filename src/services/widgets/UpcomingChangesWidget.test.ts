import { range, uniq } from 'es-toolkit';

import { formatMessage } from './createPropsFormatter';
import {
  findModifier,
  findText,
  listModifiers,
  listNodes,
  listSymbols,
  listTexts,
  readProjectFile,
  renderWidget,
} from '../../../test/widgets/renderWidget';

const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];
const MULTILINE_FAMILIES = [...HOME_SCREEN_FAMILIES, 'accessoryRectangular'];
const FAMILIES = [...MULTILINE_FAMILIES, 'accessoryInline'];

const ROWS = range(8).map((index) => ({
  time: `21:0${index}`,
  name: `Lamp ${index}`,
  target: `On 4${index}%`,
}));
const PROPS = {
  url: 'lampcast://timeline?homeId=1',
  homeName: 'Maple House',
  updatedLabel: 'Updated Fri 20:00',
  rows: ROWS,
};
const CONDITIONAL_PROPS = {
  ...PROPS,
  rows: [{ ...ROWS[0], isConditional: true }],
  conditionalLabel: 'May not run',
};

function renderText(props, family) {
  return listTexts(renderWidget(props, family)).join('\n');
}

it.each([
  ['systemSmall', 2],
  ['systemMedium', 4],
  ['systemLarge', 8],
  ['accessoryRectangular', 2],
  ['accessoryInline', 1],
])('%s shows the first %i rows', (family, rowCount) => {
  const text = renderText(PROPS, family);
  const expectedRows = ROWS.slice(0, rowCount);
  expect(text.match(/21:0\d/g)).toEqual(expectedRows.map(({ time }) => time));
  expect(text.match(/Lamp \d/g)).toEqual(expectedRows.map(({ name }) => name));
  expect(text.match(/On 4\d%/g)).toEqual(expectedRows.map(({ target }) => target));
});

describe.each(FAMILIES)('%s', (family) => {
  it.each([
    ['empty', 'Nothing scheduled'],
    ['locationUnknown', 'Set home location'],
    ['expired', 'Open Lampcast to update'],
    ['noAccess', 'No home access'],
    ['noHomes', 'No homes yet'],
  ])('shows the %s message', (kind, expectedTitle) => {
    expect(renderText({ message: formatMessage(kind) }, family)).toContain(expectedTitle);
  });

  it('asks to open the app when it has no data', () => {
    expect(renderText({}, family)).toContain('Open Lampcast');
  });

  it('has one link, to the Timeline of its home', () => {
    const links = listModifiers(renderWidget(PROPS, family)).filter(
      ({ $type }) => $type === 'widgetURL',
    );
    expect(links).toEqual([{ $type: 'widgetURL', url: 'lampcast://timeline?homeId=1' }]);
  });

  it('has a container background', () => {
    expect(findModifier(renderWidget({}, family), 'containerBackground').container).toBe('widget');
  });

  it('shows a warning', () => {
    expect(renderText({ ...PROPS, warning: 'No hub' }, family)).toContain('No hub');
  });

  it('marks only a row that may not run', () => {
    expect(listSymbols(renderWidget(CONDITIONAL_PROPS, family))).toContain('questionmark.circle');
    expect(listSymbols(renderWidget(PROPS, family))).not.toContain('questionmark.circle');
  });

  it('makes all of a private row, and no other row, privacy-sensitive', () => {
    const rows = [{ time: '07:00', name: 'Door', target: 'Unlock', isPrivate: true }, ROWS[0]];
    const privateTexts = listNodes(renderWidget({ ...PROPS, rows }, family))
      .filter((node) => findModifier(node, 'privacySensitive')?.sensitive)
      .flatMap(listTexts);
    expect(
      privateTexts
        .join(' ')
        .match(/[\w:]+/g)
        .sort(),
    ).toEqual(['07:00', 'Door', 'Unlock']);
  });

  it('uses only views that the widget extension renders', () => {
    const source = readProjectFile('node_modules/expo-widgets/ios/Widgets/DynamicView.swift');
    const nodes = [CONDITIONAL_PROPS, {}].flatMap((props) =>
      listNodes(renderWidget(props, family)),
    );
    const types = uniq(nodes.map(({ type }) => type));
    expect(types.filter((type) => !source.includes(`case "${type}"`))).toEqual([]);
  });

  it('uses only modifiers that the widget extension registers', () => {
    const source =
      readProjectFile('node_modules/@expo/ui/ios/Modifiers/ViewModifierRegistry.swift') +
      readProjectFile('node_modules/expo-widgets/ios/Widgets/WidgetModifiers.swift');
    const tree = renderWidget(CONDITIONAL_PROPS, family, { widgetContentMargins: undefined });
    const types = uniq(listModifiers(tree).map(({ $type }) => $type));
    expect(types.filter((type) => !source.includes(`register("${type}")`))).toEqual([]);
  });
});

it.each(HOME_SCREEN_FAMILIES)('%s names the home and the time of the update', (family) => {
  expect(listTexts(renderWidget(PROPS, family))).toEqual(
    expect.arrayContaining(['Maple House', 'Updated Fri 20:00']),
  );
});

it.each(MULTILINE_FAMILIES)('%s names a time zone that differs from the phone’s', (family) => {
  expect(renderText({ ...PROPS, timeZoneLabel: 'Oslo time' }, family)).toContain('Oslo time');
});

it('truncates the name before the time and the target', () => {
  const tree = renderWidget(PROPS, 'systemMedium');
  expect(findModifier(findText(tree, '21:00'), 'fixedSize')).toBeDefined();
  expect(findModifier(findText(tree, 'On 40%'), 'layoutPriority').priority).toBe(1);
  expect(findModifier(findText(tree, 'Lamp 0'), 'layoutPriority')).toBeUndefined();
});

it('gives a Lock Screen row with a long time two lines', () => {
  const rows = [{ ...ROWS[0], time: 'Wed 10:30 pm' }];
  expect(renderText({ ...PROPS, rows }, 'accessoryRectangular')).toBe(
    'Lamp 0\nWed 10:30 pm · On 40%',
  );
});

it('ends the inline text with the name', () => {
  expect(renderText(PROPS, 'accessoryInline')).toBe('21:00 On 40% · Lamp 0');
});

it('gives VoiceOver one label per row', () => {
  expect(listModifiers(renderWidget(CONDITIONAL_PROPS, 'systemMedium'))).toContainEqual({
    $type: 'accessibilityLabel',
    label: '21:00, Lamp 0, On 40%, May not run',
  });
});

it.each([
  [{ colorScheme: 'light' }, '#1B1B1B'],
  [{ colorScheme: 'dark' }, '#FAFAFA'],
  [{ widgetRenderingMode: 'accented' }, '#FFFFFF'],
  [{ widgetRenderingMode: 'vibrant' }, '#FFFFFF'],
])('in %j the text color is %s', (environment, expectedColor) => {
  const name = findText(renderWidget(PROPS, 'systemMedium', environment), 'Lamp 0');
  expect(findModifier(name, 'foregroundStyle').style.color).toBe(expectedColor);
});

it('adds margins only where the system has none', () => {
  const ios16Tree = renderWidget(PROPS, 'systemSmall', { widgetContentMargins: undefined });
  expect(findModifier(ios16Tree, 'padding').all).toBe(16);
  expect(findModifier(renderWidget(PROPS, 'systemSmall'), 'padding')).toBeUndefined();
});
