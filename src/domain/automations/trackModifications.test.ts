import { trackModifications } from './trackModifications';
import { createLight } from '../../../dev/fixtures/accessories';
import { createHome, LONDON } from '../../../dev/fixtures/homes';
import {
  createTimerTrigger,
  createTimeTrigger,
  switchOff,
  switchOn,
} from '../../../dev/fixtures/triggers';
import { mapHome } from '../../services/homeKit/mapHome';

const lamp = createLight('Lamp');
const evening = createTimeTrigger('Evening', '19:00', switchOn(lamp));
const timer = createTimerTrigger('Timer', Date.UTC(2027, 0, 9), switchOn(lamp), {
  recurrence: { day: 1 },
});

function trackTrigger(trigger, previousRecords, nowMs) {
  const snapshot = mapHome(createHome({ accessories: [lamp], triggers: [trigger] }), LONDON);
  return trackModifications(snapshot, previousRecords, nowMs);
}

test.each([
  ['a new time', createTimeTrigger('Evening', '19:30', switchOn(lamp))],
  ['a new target', createTimeTrigger('Evening', '19:00', switchOff(lamp))],
  ['a new automation', timer],
])('dates %s', (_, trigger) => {
  expect(
    trackTrigger(trigger, trackTrigger(evening, undefined, 1), 2)[trigger.id].modifiedAtMs,
  ).toBe(2);
});

test.each([
  ['an unchanged automation', evening, evening],
  ['switching off', evening, { ...evening, isEnabled: false }],
  ['a timer that advances by itself', timer, { ...timer, fireDateMs: Date.UTC(2027, 0, 10) }],
])('does not date %s', (_, before, after) => {
  expect(
    trackTrigger(after, trackTrigger(before, undefined, 1), 2)[after.id].modifiedAtMs,
  ).toBeUndefined();
});

test('dates a new clock time of a repeating timer', () => {
  const editedTimer = { ...timer, fireDateMs: Date.UTC(2027, 0, 9, 8, 30) };

  expect(trackTrigger(editedTimer, trackTrigger(timer, undefined, 1), 2).Timer.modifiedAtMs).toBe(
    2,
  );
});
