import { buildDeviceList } from './buildDeviceList';
import { searchDevices } from './searchDevices';
import {
  createDevice,
  createLight,
  createPlug,
  createStrip,
} from '../../../dev/fixtures/accessories';
import { createHome, LONDON } from '../../../dev/fixtures/homes';
import { createScene, switchOn } from '../../../dev/fixtures/triggers';
import { mapHome } from '../../services/homeKit/mapHome';

function searchNames(accessories, query, actionSets = []) {
  const items = buildDeviceList(mapHome(createHome({ accessories, actionSets }), LONDON));
  return searchDevices(items, query).map(({ name }) => name);
}

test.each([
  ['Floor lamp', 'LAMP floor'],
  ['Floor lamp', '  floor\u00a0 lamp\n'],
  ['Floor lamp', 'loor'],
  ['Floor lamp', 'floor-lamp'],
  ['Floor lamp', 'floorlamp'],
  ['Floor lamp', 'ｌａｍｐ'],
  ['Floor lamp', '\u200bfloor.'],
  ['Lámpara salón', 'lampara'],
  ['Lampara', 'la\u0301mpara'],
  ['Sam’s lamp', "sam's"],
  ["Sam's lamp", 'sam’s'],
  ['Sam’s lamp', 'sams'],
  ['T.V.', 'tv'],
  ['Łazienka', 'laz'],
  ['Straßenlicht', 'strass'],
  ['IŞIK', 'ışık'],
  ['Φως κήπου', 'ΦΩΣ ΚΗΠΟΥ'],
  ['Ёлка', 'елк'],
  ['客厅灯', '灯'],
  ['거실 조명', '조명'],
  ['Tree 🎄', '🎄'],
  ['Lamp (left)', '(left'],
  ['Lamp [a+b]', '[a+b'],
])('finds "%s" by %j', (name, query) => {
  expect(searchNames([createLight(name), createPlug('插座')], query)).toEqual([name]);
});

test.each(['kitchn', 'kitchien', 'ktichen', 'kitcjen', 'kithcen', 'jitchen'])(
  'tolerates the typo in "%s"',
  (query) => {
    expect(searchNames([createLight('Kitchen'), createLight('Porch')], query)).toEqual(['Kitchen']);
  },
);

test.each(['ktichn', 'kot', '*.*+?\\'])('finds nothing for "%s"', (query) => {
  expect(searchNames([createLight('Kitchen')], query)).toEqual([]);
});

test('tolerates no typo when there is an exact match', () => {
  expect(searchNames([createLight('Hall'), createLight('Wall')], 'hall')).toEqual(['Hall']);
});

test('ranks name start, word start, inside a word, then room', () => {
  const accessories = [
    createLight('Ceiling', { room: 'Bedroom' }),
    createLight('Flowerbed'),
    createLight('Above bed'),
    createLight('Bedside'),
  ];

  expect(searchNames(accessories, 'bed')).toEqual(['Bedside', 'Above bed', 'Flowerbed', 'Ceiling']);
});

test('combines a room and a kind', () => {
  const accessories = [
    createLight('Pendant', { room: 'Kitchen' }),
    createPlug('Kettle', { room: 'Kitchen' }),
    createLight('Lamp'),
  ];

  expect(searchNames(accessories, 'kitchen lights')).toEqual(['Pendant']);
});

test('finds a sensor by what it measures', () => {
  const sensor = createDevice('temperatureSensor', 'Eve Degree', { temperature: 20 });

  expect(searchNames([sensor, createLight('Lamp')], 'temperature')).toEqual(['Eve Degree']);
});

test('finds a strip by the name of a socket', () => {
  expect(searchNames([createStrip('Strip', ['Printer', 'Router'])], 'router')).toEqual(['Strip']);
});

test('finds a scene', () => {
  const lamp = createLight('Lamp');

  expect(searchNames([lamp], 'film', [createScene('Film night', switchOn(lamp))])).toEqual([
    'Film night',
  ]);
});

test('a blank query keeps every item in natural order', () => {
  expect(searchNames([createLight('Lamp 10'), createLight('lamp 2')], ' ')).toEqual([
    'lamp 2',
    'Lamp 10',
  ]);
});
