import { BackupError, type BackupFault } from '@arzi/core/backup/backupError';
import type { ProgressListener } from '@arzi/core/backup/backupKey';
import { useEffect, useRef, useState } from 'react';

const PROGRESS_STEP_COUNT = 20;

type TaskPhase = 'opening' | 'locking' | 'writing' | 'unlocking' | 'validating' | 'restoring';

export type PhaseStarter = (phase: TaskPhase) => ProgressListener;

export interface TaskProgress {
  phase: TaskPhase;
  fraction: number;
}

export interface BackupTask {
  progress: TaskProgress | undefined;
  /** Why the last run failed. */
  fault: BackupFault | 'device' | undefined;
  /** Ignored while another task runs. Never rejects. */
  runTask: (task: (startPhase: PhaseStarter) => Promise<void>) => Promise<void>;
}

/** A long operation with progress. Leaving the screen aborts it at its next progress report. */
export function useBackupTask(): BackupTask {
  const [progress, setProgress] = useState<TaskProgress>();
  const [fault, setFault] = useState<BackupTask['fault']>();
  const isMounted = useRef(false);
  const isRunning = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function startPhase(phase: TaskPhase): ProgressListener {
    let lastFraction = 0;
    setProgress({ phase, fraction: 0 });
    return (fraction) => {
      if (!isMounted.current) throw new Error(`Aborted in phase "${phase}"`);
      if (fraction - lastFraction < 1 / PROGRESS_STEP_COUNT) return;
      lastFraction = fraction;
      setProgress({ phase, fraction });
    };
  }

  return {
    progress,
    fault,
    async runTask(task) {
      if (isRunning.current) return;
      isRunning.current = true;
      setFault(undefined);
      await task(startPhase).catch((error) =>
        setFault(error instanceof BackupError ? error.fault : 'device'),
      );
      isRunning.current = false;
      setProgress(undefined);
    },
  };
}
