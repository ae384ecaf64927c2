import { fireEvent, screen } from '@testing-library/react-native';

import { createLight } from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createTimeTrigger, switchOff } from '../../dev/fixtures/triggers';
import { renderTab } from '../navigation';
import { addPlanWithMarkers, choosePlanSource } from '../plans/planSteps';
import { advanceTime, pressButton, renderApp, runAndSettle } from '../renderApp';

const lamp = createLight('Lamp', { power: true });

async function renderPlan(options) {
  const standIns = await renderApp({ accessories: [lamp], ...options });
  await addPlanWithMarkers(['Lamp']);
  return standIns;
}

function typeName(name) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Plan name'), name));
}

describe('adding a plan', () => {
  test.each([
    [
      'an unreadable PDF',
      /Choose a PDF/,
      { pickedFile: { width: 595, height: 842, isUnreadable: true } },
      "This PDF can't be opened.",
    ],
    [
      'an unreadable image',
      /Choose a photo/,
      { pickedFile: { width: 1, height: 1, isUnreadable: true } },
      'This picture can’t be opened.',
    ],
    ['a refused camera', /Take a photo/, { allowsCamera: false }, 'Camera access is off'],
  ])('explains %s', async (_, sourceName, behavior, expectedMessage) => {
    const { fakeImages } = await renderApp();
    Object.assign(fakeImages.behavior, behavior);

    await choosePlanSource(sourceName);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('going back leaves no file', async () => {
    const { fakeImages } = await renderApp();
    await choosePlanSource(/Choose a photo/);

    await pressButton('Back');

    expect(fakeImages.files.size).toBe(0);
  });

  test('asks before it discards a typed name', async () => {
    await renderApp();
    await choosePlanSource(/Sample flat/);
    await typeName('Attic');

    await pressButton('Back');

    expect(screen.getByText('“Attic” hasn’t been saved yet.')).toBeVisible();
  });

  test('needs a name', async () => {
    await renderApp();
    await choosePlanSource(/Sample house/);
    await typeName('  ');

    await pressButton('Save plan');

    expect(screen.getByText('Give the plan a name')).toBeVisible();
  });
});

describe('the list', () => {
  async function chooseFromMenu(actionName) {
    await renderPlan();
    await pressButton('Back');
    await pressButton('More for Floor plan');
    await pressButton(actionName);
  }

  test('shows a new name', async () => {
    await chooseFromMenu('Rename plan');
    await typeName(' Attic ');

    await pressButton('Save name');

    expect(screen.getByRole('button', { name: 'More for Attic' })).toBeVisible();
  });

  test('deletes a plan after confirmation', async () => {
    await chooseFromMenu('Delete plan');

    await pressButton('Delete');

    expect(screen.getByText('See your home at a glance')).toBeVisible();
  });

  async function renderUnassignedPlan() {
    const { iCloud } = await renderPlan();
    await renderTab('Plans', { name: 'Cottage', iCloud });
    await advanceTime(2_000);
  }

  test('a plan of an unknown home replaces the empty state', async () => {
    await renderUnassignedPlan();

    expect(screen.getByText('Not linked to a home')).toBeVisible();
    expect(screen.queryByText('See your home at a glance')).toBeNull();
  });

  test('a plan of an unknown home can be assigned', async () => {
    await renderUnassignedPlan();

    await pressButton('Use in Cottage');

    expect(screen.queryByText('Not linked to a home')).toBeNull();
  });
});

describe('markers', () => {
  async function openRemovedMarker() {
    const { fakeHome } = await renderPlan();
    await runAndSettle(() =>
      fakeHome.setHomes([createHome({ accessories: [createLight('Pendant')] })]),
    );
    await pressButton('Removed device');
  }

  test('show their name beside an open sheet', async () => {
    await renderPlan();

    await pressButton(/^Lamp, /);

    expect(screen.getByRole('button', { name: /^Lamp, / })).toHaveTextContent(/Lamp/);
  });

  test('hide their name and their sheet on Close', async () => {
    await renderPlan();
    await pressButton(/^Lamp, /);

    await pressButton('Close');

    expect(screen.queryByText('Lamp')).toBeNull();
  });

  test('follow a change made elsewhere', async () => {
    const { fakeHome } = await renderPlan();
    expect(screen.getByTestId('marker-on')).toBeVisible();

    await runAndSettle(() => fakeHome.setValue(lamp, 'power', false));

    expect(screen.getByTestId('marker-off')).toBeVisible();
  });

  test.each([
    [0, 'Lamp, on now'],
    [2, 'Lamp, on now, changing soon'],
    [62, 'Lamp, on now'],
  ])('%d minutes after 20:00, with a change at 21:02, read "%s"', async (minutes, expectedName) => {
    await renderPlan({ triggers: [createTimeTrigger('Bedtime', '21:02', switchOff(lamp))] });

    await advanceTime(minutes * 60_000);

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  test('a removed device can be relinked', async () => {
    await openRemovedMarker();

    await pressButton('Relink');
    await pressButton(/Pendant/);

    expect(screen.getByRole('button', { name: 'Pendant, off now' })).toBeVisible();
  });

  test('removing an unresolved marker says that it applies to all devices', async () => {
    await openRemovedMarker();

    await pressButton('Remove marker');

    expect(screen.getByText(/on all your devices/)).toBeVisible();
  });
});

describe('the sync state in Settings', () => {
  test.each([
    ['Syncing', () => {}],
    ['2 changes waiting', (iCloudDevice) => iCloudDevice.setOnline(false)],
    ['Not syncing', (iCloudDevice) => iCloudDevice.setAccount(undefined)],
  ])('reads "%s"', async (expectedText, changeICloud) => {
    const { iCloudDevice } = await renderApp({ accessories: [lamp] });
    await runAndSettle(() => changeICloud(iCloudDevice));
    await addPlanWithMarkers(['Lamp']);

    await pressButton('Back');
    await pressButton('Settings');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('asks before uploading to another account', async () => {
    const { iCloudDevice } = await renderPlan();
    await pressButton('Back');

    await runAndSettle(() => iCloudDevice.setAccount('other'));

    expect(screen.getByText('Upload the plans on this device to the new account?')).toBeVisible();
  });
});
