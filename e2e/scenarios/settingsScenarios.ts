import { addSamplePlan } from '../steps';
import { createPressStep, EDGE_CASES, openCottage } from './scenarioSteps';

export const SETTINGS_SCENARIOS = {
  settings: { steps: [createPressStep('Settings')], text: 'Syncing' },
  'settings-signed-out': {
    parameters: `${EDGE_CASES}&account=signedOut`,
    steps: [createPressStep('Settings')],
    text: 'Not syncing',
  },
  'settings-waiting': {
    parameters: 'offline=1',
    steps: [addSamplePlan, createPressStep('Back', 'Settings')],
    text: '1 change waiting',
  },
  'settings-full': {
    parameters: 'iCloudFull=1',
    steps: [addSamplePlan, createPressStep('Back', 'Settings')],
    text: 'iCloud is full',
  },
  'settings-kept-local': {
    steps: [
      addSamplePlan,
      (page) => page.evaluate(() => standIns.iCloud.setAccount('second')),
      createPressStep('Back', 'Keep them here', 'Settings'),
    ],
    text: 'You chose to keep',
  },
  'settings-widget': { steps: [createPressStep('Settings', /^Widget home/)], text: 'Updated' },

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
  'location-no-match': {
    steps: [
      openCottage,
      createPressStep('Set location'),
      (page) => page.getByRole('searchbox').fill('Xyzzyville'),
    ],
    text: '“Xyzzyville”',
  },
};
