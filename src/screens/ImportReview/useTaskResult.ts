import { useEffect, useState } from 'react';
import { useTask } from '../../hooks/useTask';
import { logFailure } from '../../services/logFailure';
import { useServices } from '../../services/ServicesContext';
import { throwIfCancelled, type Task } from '../../services/task';

type Work<Value> = (task: Task) => Promise<Value>;

/**
 * Runs `work` whenever its identity changes. The previous outcome stays, marked
 * as stale, until the new one arrives.
 */
export function useTaskResult<Value>(operation: string, work: Work<Value>) {
  const { logger } = useServices();
  const { progress, runTask } = useTask();
  const [outcome, setOutcome] = useState<{
    work?: Work<Value>;
    value?: Value;
    error?: unknown;
  }>({});

  useEffect(() => {
    runTask(async task => {
      const value = await work(task);
      throwIfCancelled(task);
      setOutcome({ work, value });
    }).catch(error => {
      logFailure(logger, operation, error);
      setOutcome({ work, error });
    });
  }, [logger, operation, runTask, work]);

  const { value, error } = outcome;
  return {
    value,
    error,
    progress: progress ?? 0,
    isStale: outcome.work !== work,
  };
}
