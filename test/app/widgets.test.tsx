import { screen } from '@testing-library/react-native';

import { createLight } from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createTimeTrigger, switchOn } from '../../dev/fixtures/triggers';
import { pressButton, pressControl, renderApp, runAndSettle } from '../renderApp';

const COTTAGE_URL = 'lampcast://timeline?homeId=Cottage';

const lantern = createLight('Lantern');
const homes = [
  createHome(),
  createHome({
    name: 'Cottage',
    isPrimary: false,
    accessories: [lantern],
    triggers: [createTimeTrigger('Dusk', '21:00', switchOn(lantern), { executeOnce: true })],
  }),
];

async function chooseWidgetHome(name) {
  await pressButton('Settings');
  await pressButton(/Widget home/);
  await pressControl('radio', new RegExp(name));
}

test('the widget follows the widget home while another home is on screen', async () => {
  const { fakeWidgets } = await renderApp({ homes });

  await chooseWidgetHome('Cottage');

  expect(fakeWidgets.getVisibleProps(Date.now())).toMatchObject({
    url: COTTAGE_URL,
    rows: [{ name: 'Lantern' }],
  });
});

test('Settings previews the entries of the widget home', async () => {
  await renderApp({ homes });

  await chooseWidgetHome('Cottage');

  expect(screen.getByText('Lantern')).toBeVisible();
});

test('a widget tap opens its home from a cold start', async () => {
  await renderApp({ homes, launchUrl: COTTAGE_URL });

  expect(screen.getByRole('button', { name: 'Run now: Lantern, On' })).toBeVisible();
});

test('a widget tap opens the Timeline of its home from another screen', async () => {
  const { fakeSystem } = await renderApp({ homes });
  await pressButton('Devices');
  await pressButton('Settings');

  await runAndSettle(() => fakeSystem.openLink(COTTAGE_URL));

  expect(screen.getByRole('button', { name: 'Run now: Lantern, On' })).toBeVisible();
});

test('a link never writes to a device', async () => {
  const { writeValue } = await renderApp({ homes, launchUrl: `${COTTAGE_URL}&run=Dusk` });

  expect(writeValue).not.toHaveBeenCalled();
});
