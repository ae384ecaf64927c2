import { screen } from '@testing-library/react-native';

import { PositionedMarker } from '@/features/plans/components/PositionedMarker';

import { createLight } from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { renderTab } from '../navigation';
import { addPlanWithMarkers } from '../plans/planSteps';
import { reidentifyHome } from '../plans/reidentifyHome';
import { advanceTime, renderApp } from '../renderApp';

test('Plan sync', async () => {
  const home = createHome({ accessories: [createLight('Lamp'), createLight('Pendant')] });
  const { iCloud } = await renderApp({ homes: [home] });
  await addPlanWithMarkers(['Lamp', 'Pendant']);

  await renderTab('Plans', { homes: [reidentifyHome(home, 'iPad')], iCloud });
  await advanceTime(2_000);

  const positionsByName = screen
    .UNSAFE_getAllByType(PositionedMarker)
    .map(({ props }) => [props.children.props.endpoint.name, [props.x, props.y]]);
  expect(screen.getByTestId('plan-image', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(Object.fromEntries(positionsByName)).toEqual({
    Lamp: [0.25, 0.75],
    Pendant: [0.75, 0.25],
  });
});
