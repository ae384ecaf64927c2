import { clearHome, createTabStep, EDGE_CASES } from './scenarioSteps';

export const AUTOMATION_SCENARIOS = {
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
};
