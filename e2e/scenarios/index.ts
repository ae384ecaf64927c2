import { Buffer } from 'node:buffer';

import {
  addSamplePlan,
  chooseFile,
  openApp,
  openDevice,
  openTab,
  placeMarker,
  pressButtons,
  searchDevices,
} from './steps';

const PROBLEMS = 'unreachable=1&jammed=1';
const EDGE_CASES = 'home=edgeCases&clock=12&unit=fahrenheit';

async function openCottage(page) {
  await pressButtons(page, /change home/);
  await page.getByRole('radio', { name: 'Seaview Cottage' }).click();
}

async function chooseFilter(page, name) {
  await openTab(page, 'Devices');
  await page.getByRole('radio', { name }).click();
}

async function scrollList(page, distance) {
  await page.getByTestId('timeline-list').getByText('Today').first().hover();
  await page.mouse.wheel(0, distance);
}

async function replaceHome(page, changes) {
  await page.evaluate(
    (fields) => standIns.home.setHomes([{ ...standIns.home.getHomes()[0], ...fields }]),
    changes,
  );
}

async function addFurnishedPlan(page) {
  await addSamplePlan(page);
  await placeMarker(page, 'Fairy lights', 0.68, 0.1);
  await placeMarker(page, 'Spotlights', 0.72, 0.38);
  await placeMarker(page, 'Bedside lamp', 0.13, 0.74);
  await placeMarker(page, 'Hall light', 0.56, 0.72);
  await placeMarker(page, 'Floor lamp', 0.29, 0.33);
}

const createTabStep = (name) => (page) => openTab(page, name);
const createDeviceStep = (name) => (page) => openDevice(page, name);
const createPressStep =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
const clearHome = (page) => replaceHome(page, { accessories: [], actionSets: [], triggers: [] });

/** Every screen and state: its URL parameters, the steps to it, and a text that shows it has appeared. */
export const SCENARIOS = {
  gate: { showsGate: true, text: 'See what your home will do next' },
  'gate-denied': { parameters: 'access=denied', text: 'Home access is off' },
  'gate-restricted': { parameters: 'access=restricted', text: 'Home access is restricted' },
  'gate-no-homes': { parameters: 'home=none', text: 'Set up a home' },
  'gate-failed': { parameters: 'load=failing', text: 'Your home didn’t load' },
  'gate-loading': {
    parameters: 'load=slow',
    steps: [(page) => page.getByLabel('Loading').waitFor()],
  },

  timeline: { parameters: 'unreachable=1', text: 'on now' },
  'timeline-toast': { steps: [createPressStep(/^Run now/)], text: 'Still scheduled' },
  'timeline-partial': {
    parameters: PROBLEMS,
    steps: [createPressStep('Run all: Bedtime')],
    text: '1 of 2 changed',
  },
  'timeline-pending': { parameters: 'slow=1', steps: [createPressStep(/^Run now/)], text: 'Today' },
  'timeline-untimed': { steps: [(page) => scrollList(page, 9_000)], text: 'Not time-based' },
  'timeline-notices': { parameters: 'hub=disconnected&timeZone=Asia/Tokyo', text: 'Times are in' },
  'timeline-reload-failed': {
    steps: [
      (page) => page.getByText('Today').waitFor(),
      (page) =>
        page.evaluate(() => {
          standIns.home.behavior.failsToLoad = true;
          standIns.system.enterForeground();
        }),
    ],
    text: 'may be out of date',
  },
  'timeline-empty': { steps: [openCottage], text: 'Nothing scheduled' },
  'timeline-long-names': {
    parameters: EDGE_CASES,
    steps: [(page) => scrollList(page, 260)],
    text: 'Today',
  },
  'timeline-large-scene': {
    parameters: `${EDGE_CASES}&now=2027-01-08T23:00Z`,
    steps: [(page) => scrollList(page, 320)],
    text: 'Today',
  },
  'home-picker': {
    parameters: EDGE_CASES,
    steps: [createPressStep(/change home/)],
    text: 'Your homes',
  },
  location: { steps: [openCottage, createPressStep('Set location')], text: 'I’m at this home now' },
  'location-denied': {
    parameters: 'locationDenied=1',
    steps: [openCottage, createPressStep('Set location', /^I’m at/)],
    text: 'Location access is off',
  },
  'location-search': {
    steps: [
      openCottage,
      createPressStep('Set location'),
      (page) => page.getByRole('searchbox').fill('port'),
    ],
    text: 'Portland',
  },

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

  automations: { steps: [createTabStep('Automations')], text: 'Next today' },
  'automations-guest': {
    parameters: `${EDGE_CASES}&guest=1`,
    steps: [
      createTabStep('Automations'),
      (page) => page.getByRole('radio', { name: 'Modified' }).click(),
    ],
    text: 'doesn’t share dates',
  },
  'automations-empty': {
    steps: [createTabStep('Automations'), clearHome],
    text: 'No automations yet',
  },
  settings: { steps: [createPressStep('Settings')], text: 'Syncing' },
  'settings-signed-out': {
    parameters: `${EDGE_CASES}&account=signedOut`,
    steps: [createPressStep('Settings')],
    text: 'Not syncing',
  },
  'settings-widget': { steps: [createPressStep('Settings', /^Widget home/)], text: 'Updated' },

  'plans-empty': { steps: [createTabStep('Plans')], text: 'See your home at a glance' },
  'plans-add': {
    steps: [createTabStep('Plans'), createPressStep('Add plan')],
    text: 'Sample house',
  },
  'plans-name': {
    steps: [createTabStep('Plans'), createPressStep('Add plan', /^Sample flat/)],
    text: 'Plan name',
  },
  'plans-unreadable': {
    steps: [
      (page) =>
        chooseFile(page, /^Choose a PDF/, {
          name: 'plan.pdf',
          mimeType: 'application/pdf',
          buffer: Buffer.from('text'),
        }),
    ],
    text: "This PDF can't be opened.",
  },
  'plan-edit': { parameters: PROBLEMS, steps: [addFurnishedPlan], text: 'Tap the plan to move it' },
  plan: {
    parameters: PROBLEMS,
    steps: [addFurnishedPlan, createPressStep('Done')],
    text: 'Changing soon',
  },
  'plan-marker': {
    steps: [addFurnishedPlan, createPressStep('Done', /^Spotlights, /)],
    text: 'Power',
  },
  'plan-removed-device': {
    steps: [addFurnishedPlan, clearHome, createPressStep('Done', 'Removed device')],
    text: 'Relink',
  },
  plans: {
    parameters: PROBLEMS,
    steps: [addFurnishedPlan, createPressStep('Back')],
    text: '5 devices',
  },
  'plans-account-changed': {
    steps: [
      addSamplePlan,
      createPressStep('Back'),
      (page) => page.evaluate(() => standIns.iCloud.setAccount('second')),
    ],
    text: 'Your iCloud account has changed',
  },
  'plans-delete': {
    steps: [addSamplePlan, createPressStep('Back', /^More for/, 'Delete plan')],
    text: 'Delete Ground floor?',
  },
};

export async function openScenario(
  page,
  { parameters = '', showsGate, steps = [], text },
  extraParameters = '',
) {
  await openApp(page, `${parameters}&${extraParameters}`, { showsGate });
  for (const runStep of steps) await runStep(page);
  if (text) await page.getByText(text).filter({ visible: true }).first().waitFor();
}
