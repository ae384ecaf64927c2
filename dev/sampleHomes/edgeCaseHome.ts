import { range } from 'es-toolkit';

import {
  createDevice,
  createLight,
  createLock,
  createStrip,
  createThermostat,
  getService,
} from '../fixtures/accessories';
import { createHome } from '../fixtures/homes';
import { SOMEONE_HOME_PREDICATE } from '../fixtures/predicates';
import {
  createActions,
  createScene,
  createTimerTrigger,
  createTimeTrigger,
  switchOff,
  switchOn,
} from '../fixtures/triggers';

const room = 'Upstairs guest bedroom and dressing room';

const lamp = createLight('Reading lamp beside the big green armchair', {
  room,
  hue: 0,
  saturation: 0,
});
const lock = createLock('Side entrance by the recycling containers', { room });
const thermostat = createThermostat('Underfloor heating and cooling controller', {
  room,
  heatingMode: 3,
  heatingThreshold: 19,
  coolingThreshold: 24,
});
const strip = createStrip('Desk strip', ['', '', ''], { room: 'Study' });
const purifier = createDevice('airPurifier', 'Air purifier', {
  room: 'Study',
  power: true,
  fanSpeed: 40,
  other: 0,
});
const downlights = range(25).map((index) =>
  createLight(`Downlight ${index + 1}`, {
    room: ['Kitchen', 'Hall', 'Lounge', 'Landing'][index % 4],
    power: index % 3 > 0,
  }),
);
const allOffScene = createScene('Every downlight in the whole house off', switchOff(...downlights));

/** Strains the layout: 40-character names, a 25-light scene and automations that share a time. */
export const edgeCaseHome = createHome({
  id: 'Maple House',
  name: 'The Old Schoolhouse at Little Wittenham',
  accessories: [lamp, lock, thermostat, strip, purifier, ...downlights],
  actionSets: [allOffScene],
  triggers: [
    createTimerTrigger(
      'Keep the printer awake',
      Date.UTC(2026, 0, 1),
      switchOn(getService(strip, 1)),
      {
        recurrence: { minute: 5 },
      },
    ),
    createTimeTrigger(
      'Get the guest room ready for the evening',
      '22:00',
      [
        ...createActions(lamp, { power: true, brightness: 100, hue: 275, saturation: 90 }),
        ...createActions(thermostat, {
          heatingMode: 3,
          heatingThreshold: 19,
          coolingThreshold: 24,
        }),
        ...createActions(lock, { lock: 0 }),
      ],
      { predicate: SOMEONE_HOME_PREDICATE },
    ),
    createTimeTrigger('Quiet hours', '22:30', createActions(purifier, { other: 1 }), {
      predicate: SOMEONE_HOME_PREDICATE,
    }),
    createTimeTrigger('Desk off', '22:30', switchOff(getService(strip, 0), getService(strip, 2))),
    createTimeTrigger('Pause the music', '22:45', []),
    createTimeTrigger('Lights out', '23:30', [], { actionSets: [allOffScene] }),
  ],
});
