import { fireEvent, screen } from '@testing-library/react-native';

import { fireGesture } from '../gestures';
import { pressButton, runAndSettle } from '../renderApp';

/** Beside the side list, this content area shows the fake 2000 × 1000 photo at 200 × 100. */
const CONTENT_AREA_LAYOUT = { x: 0, y: 0, width: 296, height: 100 };

export function layOutPlan() {
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('plan-content-area'), 'layout', {
      nativeEvent: { layout: CONTENT_AREA_LAYOUT },
    }),
  );
}

export async function choosePlanSource(sourceName) {
  await pressButton('Plans');
  await pressButton('Add plan');
  await pressButton(sourceName);
}

/** Adds a photo plan and leaves it open. Markers go to (0.25, 0.75) and (0.75, 0.25). */
export async function addPlanWithMarkers(deviceNames) {
  const points = [
    { x: 50, y: 75 },
    { x: 150, y: 25 },
  ];
  await choosePlanSource(/Choose a photo/);
  await pressButton('Save plan');
  await layOutPlan();
  for (const [index, name] of deviceNames.entries()) {
    await pressButton(`Place ${name}`);
    await fireGesture('plan-tap', points[index]);
  }
  await pressButton('Done');
}
