import { createLight, createThermostat } from '../fixtures/accessories';
import { createHome } from '../fixtures/homes';
import {
  createActions,
  createEventTrigger,
  createSolarEvent,
  switchOn,
} from '../fixtures/triggers';

const lantern = createLight('Lantern', { room: 'Porch' });
const radiator = createThermostat('Radiator', {
  room: 'Snug',
  targetTemperature: 12,
  temperature: 11.5,
});

/** Has no stored location, and so has nothing on its Timeline until one is set. */
export const cottageHome = createHome({
  name: 'Seaview Cottage',
  isPrimary: false,
  accessories: [lantern, radiator],
  triggers: [
    createEventTrigger(
      'Welcome home',
      { kind: 'presence', eventType: 'firstEntry', userType: 'homeUsers' },
      createActions(radiator, { targetTemperature: 20 }),
    ),
    createEventTrigger('Evening lights', createSolarEvent('sunset'), switchOn(lantern)),
  ],
});
