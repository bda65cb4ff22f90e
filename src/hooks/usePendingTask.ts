import { useState } from 'react';

interface PendingTask<Name> {
  pendingName: Name | undefined;
  /** Sets `pendingName` to `name` until `task` settles, and passes a rejection to `onFailure`. */
  runTask: (name: Name, task: () => Promise<unknown>, onFailure: (error: unknown) => void) => void;
}

/** Tracks which of a component's asynchronous actions is running, so that its control can show it. */
export function usePendingTask<Name extends string>(): PendingTask<Name> {
  const [pendingName, setPendingName] = useState<Name>();
  return {
    pendingName,
    runTask(name, task, onFailure) {
      setPendingName(name);
      void task()
        .catch(onFailure)
        .finally(() => setPendingName(undefined));
    },
  };
}
