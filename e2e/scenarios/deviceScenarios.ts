import { openDevice, openTab, searchDevices } from '../steps';
import {
  clearHome,
  createPressStep,
  createTabStep,
  EDGE_CASES,
  openCottage,
  PROBLEMS,
} from './scenarioSteps';

async function chooseFilter(page, name) {
  await openTab(page, 'Devices');
  await page.getByRole('radio', { name }).click();
}

const createDeviceStep = (name) => (page) => openDevice(page, name);

export const DEVICE_SCENARIOS = {
  devices: {
    parameters: PROBLEMS,
    steps: [createTabStep('Devices')],
    text: '2 devices need attention',
  },
  'devices-search': { steps: [(page) => searchDevices(page, 'bed')], text: 'conflict' },
  'devices-long-names': {
    parameters: EDGE_CASES,
    steps: [createTabStep('Devices')],
    text: 'Lights',
  },
  'devices-problems': {
    parameters: PROBLEMS,
    steps: [(page) => chooseFilter(page, 'Problems')],
    text: 'Due to turn off',
  },
  'devices-no-problems': {
    steps: [(page) => chooseFilter(page, 'Problems')],
    text: 'No problems found',
  },
  'devices-no-match': { steps: [(page) => searchDevices(page, 'zebra')], text: 'No match' },
  'devices-no-locks': {
    steps: [openCottage, (page) => chooseFilter(page, 'Locks')],
    text: 'No locks yet',
  },
  'devices-empty': { steps: [createTabStep('Devices'), clearHome], text: 'No devices yet' },

  'detail-light': { steps: [createDeviceStep('Floor lamp')], text: 'Power' },
  'detail-socket': { steps: [createDeviceStep('Console')], text: 'Power' },
  'detail-thermostat': { steps: [createDeviceStep('Heating')], text: 'in the room' },
  'detail-thresholds': {
    parameters: EDGE_CASES,
    steps: [createDeviceStep('Underfloor')],
    text: 'in the room',
  },
  'detail-button': {
    steps: [createDeviceStep('Bedside button')],
    text: 'Two automations disagree',
  },
  'detail-sensor': { steps: [createDeviceStep('Window sensor')], text: 'Battery 9%' },
  'detail-blind': { steps: [createDeviceStep('Bay blind')], text: 'Battery 64%' },
  'detail-unlock': {
    steps: [createDeviceStep('Front door'), createPressStep('Unlock Front door')],
    text: 'Unlock Front door?',
  },
  'detail-jammed': {
    parameters: PROBLEMS,
    steps: [createDeviceStep('Back door')],
    text: 'It may not be secure',
  },
  'detail-not-responding': {
    parameters: PROBLEMS,
    steps: [createDeviceStep('Fairy lights')],
    text: 'Lampcast can’t reach it',
  },
  'detail-removed': {
    steps: [createDeviceStep('Floor lamp'), clearHome],
    text: 'no longer in your home',
  },
};
