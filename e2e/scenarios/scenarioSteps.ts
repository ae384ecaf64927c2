import { openTab, pressButtons } from '../steps';

export const PROBLEMS = 'unreachable=1&jammed=1';
export const EDGE_CASES = 'home=edgeCases&clock=12&unit=fahrenheit';

export async function openCottage(page) {
  await pressButtons(page, /change home/);
  await page.getByRole('radio', { name: 'Seaview Cottage' }).click();
}

async function replaceHome(page, changes) {
  await page.evaluate(
    (fields) => standIns.home.setHomes([{ ...standIns.home.getHomes()[0], ...fields }]),
    changes,
  );
}

export const createTabStep = (name) => (page) => openTab(page, name);
export const createPressStep =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
export const clearHome = (page) =>
  replaceHome(page, { accessories: [], actionSets: [], triggers: [] });
