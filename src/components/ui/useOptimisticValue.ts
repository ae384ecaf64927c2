import { delay } from 'es-toolkit';
import { startTransition, useOptimistic } from 'react';

/** For a control whose change renders many views. It shows the new value, and then calls onChange. */
export function useOptimisticValue<Value>(value: Value, onChange: (newValue: Value) => void) {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function changeValue(newValue: Value) {
    startTransition(async () => {
      setOptimisticValue(newValue);
      // An update after an await is not part of the transition, so its render is not interrupted.
      await delay(0);
      onChange(newValue);
    });
  }

  return [optimisticValue, changeValue] as const;
}
