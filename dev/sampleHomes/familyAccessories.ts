import {
  createAccessory,
  createButton,
  createDevice,
  createLight,
  createLock,
  createPlug,
  createThermostat,
} from '../fixtures/accessories';
import { createService } from '../fixtures/services';

const livingRoom = { room: 'Living Room' };
const hall = { room: 'Hall' };
const kitchen = { room: 'Kitchen' };
const bedroom = { room: 'Bedroom' };
const childRoom = { room: 'Zoë’s Room' };
const porch = { room: 'Porch' };
const garden = { room: 'Garden' };

export const familyAccessories = {
  floorLamp: createLight('Floor lamp', { ...livingRoom, power: true, brightness: 80 }),
  pendant: createLight('Pendant', { ...livingRoom, brightness: 70, colorTemperature: 370 }),
  tvStrip: createAccessory(
    'TV strip',
    [
      createService('plug', 'Television', { power: true }),
      createService('plug', 'Soundbar', { power: true }),
      createService('plug', 'Console', { power: false }),
    ],
    livingRoom,
  ),
  blind: createDevice('blind', 'Bay blind', {
    ...livingRoom,
    position: 0,
    targetPosition: 0,
    batteryLevel: 64,
  }),
  climateSensor: createAccessory(
    'Climate sensor',
    [
      createService('temperatureSensor', 'Climate sensor', { temperature: 20.5, batteryLevel: 71 }),
      createService('humiditySensor', 'Climate sensor', { humidity: 46 }),
    ],
    livingRoom,
  ),

  frontDoor: createLock('Front door', { ...hall, batteryLevel: 58 }),
  heating: createThermostat('Heating', { ...hall, heatingMode: { value: 1, validValues: [0, 1] } }),
  hallLight: createLight('Hall light', { ...hall, power: true, brightness: 55 }),
  motionSensor: createDevice('motionSensor', 'Stairs sensor', {
    ...hall,
    motion: false,
    batteryLevel: 90,
  }),
  alarm: createDevice('alarm', 'Alarm', { ...hall, alarmState: 3, targetAlarmState: 3 }),

  spotlights: createLight('Spotlights', { ...kitchen, power: true }),
  worktop: createLight('Worktop', { ...kitchen, brightness: 60 }),
  coffeeMachine: createPlug('Coffee machine', kitchen),
  backDoor: createLock('Back door', { ...kitchen, batteryLevel: 77 }),
  leakSensor: createDevice('leakSensor', 'Sink sensor', { ...kitchen, leak: 0, batteryLevel: 95 }),
  wallRemote: createAccessory(
    'Wall remote',
    [2, 1].map((labelIndex) =>
      createService('button', '', { labelIndex, buttonPress: { validValues: [0, 2] } }),
    ),
    kitchen,
  ),

  ceilingLight: createLight('Ceiling light', { ...bedroom, power: true, brightness: 60 }),
  bedsideLamp: createLight('Bedside lamp', { ...bedroom, brightness: 30, colorTemperature: 400 }),
  bedsideButton: createButton('Bedside button', { ...bedroom, batteryLevel: 82 }),
  blanket: createPlug('Electric blanket', bedroom),
  windowSensor: createDevice('contactSensor', 'Window sensor', {
    ...bedroom,
    contact: 0,
    batteryLevel: 9,
    lowBattery: 1,
  }),
  airConditioner: createDevice('heaterCooler', 'Air conditioner', {
    ...bedroom,
    power: true,
    heaterCoolerMode: 0,
    heatingThreshold: 18,
    coolingThreshold: 24,
    temperature: 19.5,
  }),

  nightLight: createLight('Night light', {
    ...childRoom,
    power: true,
    brightness: 10,
    hue: 30,
    saturation: 80,
  }),
  deskLamp: createLight('Desk lamp', childRoom),
  fan: createDevice('fan', 'Fan', { ...childRoom, power: false, fanSpeed: 50 }),

  porchLight: createDevice('light', 'Porch light', { ...porch, power: true }),
  doorbell: createDevice('doorbell', 'Doorbell', { ...porch, buttonPress: {} }),
  garageDoor: createDevice('garageDoor', 'Garage door', {
    ...porch,
    doorState: 1,
    targetDoorState: 1,
  }),

  fairyLights: createPlug('Fairy lights', { ...garden, power: true }),
  sprinkler: createDevice('valve', 'Greenhouse drip', { ...garden, power: false }),
};
