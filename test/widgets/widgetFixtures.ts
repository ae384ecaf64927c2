import { range } from 'es-toolkit';

import { mapHome } from '@/services/homeKit/mapHome';

import { createFakeSystem } from '../../dev/fakeSystem';
import { createLight } from '../../dev/fixtures/accessories';
import { createHome, LONDON } from '../../dev/fixtures/homes';
import { createTimeTrigger, switchOn } from '../../dev/fixtures/triggers';

export const FRIDAY_EVENING_MS = Date.parse('2027-01-08T20:00Z');
export const LOCALE = createFakeSystem().behavior.locale;
export const LAMP = createLight('Lamp');

export function createLampTrigger(clockTime, overrides = {}) {
  return createTimeTrigger(clockTime, clockTime, switchOn(LAMP), overrides);
}

/** Returns 40 daily triggers, 36 minutes apart from 00:10 on. */
export function createFortyTriggers(actions, overrides = {}) {
  return range(10, 24 * 60, 36).map((minute) =>
    createTimeTrigger(
      `At ${minute}`,
      `${Math.floor(minute / 60)}:${minute % 60}`,
      actions,
      overrides,
    ),
  );
}

export function createSnapshot(triggers, { location = LONDON, ...homeFields } = {}) {
  return mapHome(createHome({ accessories: [LAMP], triggers, ...homeFields }), location);
}

export function listTimes(props) {
  return props.rows.map(({ time }) => time);
}
