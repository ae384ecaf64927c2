import { AUTOMATION_SCENARIOS } from './automationScenarios';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import { GATE_SCENARIOS } from './gateScenarios';
import { PLAN_SCENARIOS } from './planScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';
import { TIMELINE_SCENARIOS } from './timelineScenarios';
import { openApp } from '../steps';

/** Every screen and state: its URL parameters, the steps to it, and a text that shows it has appeared. */
export const SCENARIOS = {
  ...GATE_SCENARIOS,
  ...TIMELINE_SCENARIOS,
  ...DEVICE_SCENARIOS,
  ...AUTOMATION_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...PLAN_SCENARIOS,
};

export async function openScenario(
  page,
  { parameters = '', showsGate, steps = [], text },
  extraParameters = '',
) {
  await openApp(page, `${parameters}&${extraParameters}`, { showsGate });
  for (const runStep of steps) await runStep(page);
  const shownElements = page.locator(':not([aria-hidden=true] *)');
  if (text) await page.getByText(text).and(shownElements).first().waitFor();
}
