import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { runAndSettle } from './renderApp';

/** Fires a whole gesture, from its start to its release, whose last event has the fields of event. */
export function fireGesture(testId, event) {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId(testId), [event, event, event]));
}

export function swipeRow(name, distance = 120) {
  return fireGesture(`swipe:${name}`, { translationX: -distance });
}
