import { screen } from '@testing-library/react-native';

import { createHome } from '../../dev/fixtures/homes';
import { pressButton, pressControl, renderApp } from '../renderApp';

const homes = [createHome({ name: 'Cottage', isPrimary: false }), createHome()];

test('is absent when there is one home', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /change home/ })).toBeNull();
});

test('the primary home opens first', async () => {
  await renderApp({ homes });

  expect(screen.getByRole('button', { name: 'Maple House, change home' })).toBeVisible();
});

test('the last chosen home opens after a relaunch', async () => {
  const { storage } = await renderApp({ homes });
  await pressButton(/change home/);
  await pressControl('radio', /Cottage/);
  screen.unmount();

  await renderApp({ homes, storage });

  expect(screen.getByRole('button', { name: 'Cottage, change home' })).toBeVisible();
});
