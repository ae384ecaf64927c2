import { useState } from 'react';

/** Returns whether task is running, and a function that starts it. */
export function usePendingTask(task: () => Promise<unknown>) {
  const [isPending, setIsPending] = useState(false);

  function startTask() {
    setIsPending(true);
    void task().finally(() => setIsPending(false));
  }

  return [isPending, startTask] as const;
}
