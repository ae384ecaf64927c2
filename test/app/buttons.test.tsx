import { screen } from '@testing-library/react-native';

import {
  createAccessory,
  createButton,
  createLight,
  getCharacteristicId,
  getService,
} from '../../dev/fixtures/accessories';
import { createValuePredicate } from '../../dev/fixtures/predicates';
import { createService } from '../../dev/fixtures/services';
import {
  createEventTrigger,
  createPressEvent,
  createScene,
  MONDAY_TO_FRIDAY,
  SHORTCUT_ACTION,
  switchOff,
  switchOn,
  WEEKEND,
} from '../../dev/fixtures/triggers';
import { renderDeviceDetail, renderTab } from '../navigation';
import { pressButton } from '../renderApp';

const lamp = createLight('Lamp');
const button = createButton('Clicker');
const remote = createAccessory(
  'Remote',
  [3, 1, 2].map((labelIndex) =>
    createService('button', '', { labelIndex, buttonPress: { minValue: 0, maxValue: 0 } }),
  ),
);
const accessories = [lamp, button, remote];

function createPressTrigger(name, actions, overrides) {
  return createEventTrigger(name, createPressEvent(button, 'single'), actions, overrides);
}

const opposedTriggers = [
  createPressTrigger('Dark', switchOff(lamp)),
  createPressTrigger('Bright', switchOn(lamp)),
];
const toggleTriggers = [
  createPressTrigger('Bright', switchOn(lamp), {
    predicate: createValuePredicate(lamp, 'power', false),
  }),
  createPressTrigger('Dark', switchOff(lamp), {
    predicate: createValuePredicate(lamp, 'power', true),
  }),
];

async function simulateSinglePress(triggers) {
  const standIns = await renderDeviceDetail(button, { accessories, triggers });
  await pressButton(/^Simulate single press/);
  return standIns;
}

describe('simulation', () => {
  test('offers the supported presses of each button in label order', async () => {
    await renderDeviceDetail(remote);

    expect(
      screen
        .getAllByRole('button', { name: /^Simulate/ })
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Simulate single press: Button 1',
      'Simulate single press: Button 2',
      'Simulate single press: Button 3',
    ]);
  });

  test('the last automation in the list wins', async () => {
    const { fakeHome } = await simulateSinglePress(opposedTriggers);

    expect(fakeHome.getValue(lamp, 'power')).toBe(true);
  });

  test('evaluates conditions once, so a toggle does not undo itself', async () => {
    const { writeValue } = await simulateSinglePress(toggleTriggers);

    expect(writeValue.mock.calls).toEqual([['Living Room/Lamp/0/power', true]]);
  });

  test('names an automation that it skips for its weekdays', async () => {
    await simulateSinglePress([
      createPressTrigger('Lie-in', switchOn(lamp), { recurrences: WEEKEND }),
    ]);

    expect(screen.getByText('Skipped Lie-in: the conditions aren’t met right now.')).toBeVisible();
  });

  test('names a shortcut that it cannot run', async () => {
    await simulateSinglePress([createPressTrigger('Radio', [SHORTCUT_ACTION])]);

    expect(screen.getByText('Radio: shortcuts and music need a real press.')).toBeVisible();
  });

  test('reads the press from a condition when the trigger names none', async () => {
    const anyPress = {
      kind: 'characteristic',
      characteristicId: getCharacteristicId(button, 'buttonPress'),
    };
    const triggers = [
      createEventTrigger('Hold', anyPress, switchOn(lamp), {
        predicate: createValuePredicate(button, 'buttonPress', 2),
      }),
    ];

    await renderDeviceDetail(button, { accessories, triggers });

    expect(screen.getByRole('button', { name: /^Simulate/, disabled: false })).toHaveAccessibleName(
      'Simulate long press: Clicker',
    );
  });

  test('describes an unnamed automation by what it does', async () => {
    await renderDeviceDetail(button, {
      accessories,
      triggers: [createPressTrigger('id', switchOn(lamp), { name: '' })],
    });

    expect(screen.getByText('Lamp → On')).toBeVisible();
  });
});

describe('conflicts', () => {
  test('include the actions inside a scene', async () => {
    const actionSets = [createScene('Night', switchOff(lamp))];
    const triggers = [
      createPressTrigger('Bright', switchOn(lamp)),
      createPressTrigger('Dark', [], { actionSets }),
    ];

    await renderDeviceDetail(button, { accessories, actionSets, triggers });

    expect(screen.getByText('Two automations disagree')).toBeVisible();
  });

  test.each([
    ['conditions', toggleTriggers],
    [
      'no shared weekday',
      [
        createPressTrigger('Bright', switchOn(lamp), { recurrences: WEEKEND }),
        createPressTrigger('Dark', switchOff(lamp), { recurrences: MONDAY_TO_FRIDAY }),
      ],
    ],
  ])('are qualified when there are %s', async (_, triggers) => {
    await renderDeviceDetail(button, { accessories, triggers });

    expect(screen.getByText(/They clash only when both apply\.$/)).toBeVisible();
  });

  test('do not arise between two buttons of one remote', async () => {
    const triggers = [
      createEventTrigger(
        'Bright',
        createPressEvent(getService(remote, 0), 'single'),
        switchOn(lamp),
      ),
      createEventTrigger(
        'Dark',
        createPressEvent(getService(remote, 1), 'single'),
        switchOff(lamp),
      ),
    ];

    await renderDeviceDetail(remote, { accessories, triggers });

    expect(screen.queryByText(/disagree/)).toBeNull();
  });

  test('put a chip on the list row', async () => {
    await renderTab('Devices', { accessories, triggers: opposedTriggers });

    expect(screen.getByText('conflict')).toBeVisible();
  });

  test('put no chip on the row of a toggle', async () => {
    await renderTab('Devices', { accessories, triggers: toggleTriggers });

    expect(screen.queryByText('conflict')).toBeNull();
  });
});
