import { useDeferredValue } from 'react';

/** False on the first render, so that a screen can start its transition before its content mounts. */
export function useIsAfterFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
