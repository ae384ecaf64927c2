import { startTransition, useOptimistic } from 'react';

/**
 * For a control whose change renders many views. The control shows the new value in the next frame,
 * and the state that onChange sets follows in an interruptible render.
 */
export function useOptimisticValue<Value>(
  value: Value,
  onChange: (newValue: Value) => void | Promise<void>,
) {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function changeValue(newValue: Value) {
    startTransition(() => {
      setOptimisticValue(newValue);
      return onChange(newValue);
    });
  }

  return [optimisticValue, changeValue] as const;
}
