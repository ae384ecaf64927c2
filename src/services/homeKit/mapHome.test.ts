import { mapHome } from './mapHome';
import {
  createAccessory,
  createDevice,
  createLight,
  createStrip,
  getService,
} from '../../../dev/fixtures/accessories';
import { createHome, LONDON } from '../../../dev/fixtures/homes';
import { createService, getServiceType } from '../../../dev/fixtures/services';
import {
  createActions,
  createScene,
  createTimeTrigger,
  switchOn,
} from '../../../dev/fixtures/triggers';

const lamp = createLight('Lamp');

function mapFields(fields) {
  return mapHome({ ...createHome(), ...fields }, LONDON);
}

function mapServices(name, services) {
  return mapFields({ accessories: [createAccessory(name, services)] }).endpoints;
}

function getNames(items) {
  return items.map(({ name }) => name);
}

describe('endpoint names', () => {
  test('trims the service name', () => {
    expect(getNames(mapServices('Hue 1', [createService('light', ' Lamp  ', {})]))).toEqual([
      'Lamp',
    ]);
  });

  test('uses the accessory name for an empty service name', () => {
    expect(getNames(mapServices('Porch', [createService('light', '', {})]))).toEqual(['Porch']);
  });

  test('uses the accessory name for a service name that is a UUID', () => {
    const service = createService('light', '8F2A6C1E-5B3D-4E7F-9A10-C2D4E6F80B13', {});

    expect(getNames(mapServices('Porch', [service]))).toEqual(['Porch']);
  });

  test('uses the accessory name for an only control that has its factory name', () => {
    const service = createService('lock', 'Lock Mechanism', { factoryName: 'Lock Mechanism' });

    expect(getNames(mapServices('Front door', [service]))).toEqual(['Front door']);
  });

  test('keeps the factory names of several controls', () => {
    const services = [
      createService('fan', 'Fan', { factoryName: 'Fan' }),
      createService('light', 'Light', { factoryName: 'Light' }),
    ];

    expect(getNames(mapServices('Ceiling', services))).toEqual(['Fan', 'Light']);
  });

  test('numbers sockets that share a name', () => {
    const strip = createStrip('Desk Strip', ['Desk Strip', 'Desk Strip', 'Desk Strip']);

    expect(getNames(mapFields({ accessories: [strip] }).endpoints)).toEqual([
      'Desk Strip · Socket 1',
      'Desk Strip · Socket 2',
      'Desk Strip · Socket 3',
    ]);
  });

  test('keeps the name of a renamed socket among numbered ones', () => {
    const { endpoints } = mapFields({ accessories: [createStrip('Strip', ['TV', '', ''])] });

    expect(endpoints.map(({ shortName }) => shortName)).toEqual(['TV', 'Socket 2', 'Socket 3']);
  });

  test('orders and numbers buttons by label index', () => {
    const services = [3, 1, 2].map((labelIndex) => createService('button', '', { labelIndex }));

    expect(mapServices('Remote', services)).toMatchObject([
      { id: 'Living Room/Remote/1', shortName: 'Button 1' },
      { id: 'Living Room/Remote/2', shortName: 'Button 2' },
      { id: 'Living Room/Remote/0', shortName: 'Button 3' },
    ]);
  });
});

describe('endpoint kinds', () => {
  test('follows "Display As" for a plug', () => {
    const service = createService('plug', 'Lamp', {}, { associatedType: getServiceType('light') });

    expect(mapServices('Plug', [service])).toMatchObject([{ kind: 'light' }]);
  });

  test('keeps a contact sensor that is displayed as a garage door a sensor', () => {
    const service = createService(
      'contactSensor',
      'Garage',
      {},
      { associatedType: getServiceType('garageDoor') },
    );

    expect(mapServices('Sensor', [service])).toMatchObject([{ kind: 'contactSensor' }]);
  });

  test('accepts a type UUID in lower case', () => {
    const service = createService(
      'thermostat',
      'Heating',
      {},
      { type: '0000004a-0000-1000-8000-0026bb765291' },
    );

    expect(mapServices('Heating', [service])).toMatchObject([{ kind: 'thermostat' }]);
  });

  test('omits a vendor service that nothing refers to', () => {
    expect(mapServices('Logger', [createService('other', 'History', { other: 1 })])).toEqual([]);
  });

  test('includes a vendor service that an automation changes', () => {
    const diffuser = createDevice('other', 'Diffuser', { other: 0 });
    const triggers = [createTimeTrigger('Scent', '08:00', createActions(diffuser, { other: 2 }))];

    expect(getNames(mapFields({ accessories: [diffuser], triggers }).endpoints)).toEqual([
      'Diffuser',
    ]);
  });
});

describe('scenes', () => {
  test('hides empty and trigger-owned action sets', () => {
    const actionSets = [
      createScene('Arrive', []),
      { ...createScene('Owned', switchOn(lamp)), isTriggerOwned: true },
      createScene('Reading', switchOn(lamp)),
    ];

    expect(getNames(mapFields({ accessories: [lamp], actionSets }).scenes)).toEqual(['Reading']);
  });

  test('converts a numeric power target to a boolean', () => {
    const actionSets = [createScene('Dark', createActions(lamp, { power: 0 }))];

    expect(mapFields({ accessories: [lamp], actionSets }).scenes[0].actions).toMatchObject([
      { characteristic: 'power', value: false },
    ]);
  });
});

describe('malformed objects', () => {
  test.each(['rooms', 'accessories', 'actionSets', 'triggers'])(
    'a null among the %s costs nothing else',
    (field) => {
      const home = createHome({
        accessories: [lamp],
        actionSets: [createScene('Reading', switchOn(lamp))],
        triggers: [createTimeTrigger('Morning', '07:00', switchOn(lamp))],
      });

      expect(mapHome({ ...home, [field]: [null, ...home[field]] }, LONDON)).toEqual(
        mapHome(home, LONDON),
      );
    },
  );

  test('a service without a type does not cost its accessory', () => {
    const accessory = { ...lamp, services: [{ id: 'broken' }, ...lamp.services] };

    expect(getNames(mapFields({ accessories: [accessory] }).endpoints)).toEqual(['Lamp']);
  });

  test('a characteristic without a type does not cost its service', () => {
    const service = getService(lamp);
    const services = [
      { ...service, characteristics: [{ id: 'broken' }, ...service.characteristics] },
    ];

    const [endpoint] = mapFields({ accessories: [{ ...lamp, services }] }).endpoints;

    expect(Object.keys(endpoint.characteristics)).toEqual(['power', 'brightness']);
  });
});
