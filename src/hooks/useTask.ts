import { useCallback, useEffect, useRef, useState } from 'react';
import type { Task } from '../services/task';

/**
 * Runs one long operation at a time. Starting another, or unmounting, cancels
 * the one that is running. `progress` is null while none is.
 */
export function useTask() {
  const [progress, setProgress] = useState<number | null>(null);
  const activeController = useRef<AbortController>(null);

  const cancelTask = useCallback(() => activeController.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  /** Resolves to undefined when a cancellation makes `work` reject. */
  const runTask = useCallback(
    async <Result>(work: (task: Task) => Promise<Result>) => {
      cancelTask();
      const controller = new AbortController();
      activeController.current = controller;
      const updateProgress = (value: number | null) => {
        if (activeController.current === controller) {
          setProgress(value);
        }
      };

      updateProgress(0);
      try {
        return await work({
          signal: controller.signal,
          onProgress: updateProgress,
        });
      } catch (error) {
        if (controller.signal.aborted) {
          return undefined;
        }
        throw error;
      } finally {
        updateProgress(null);
      }
    },
    [cancelTask],
  );

  return { progress, runTask, cancelTask };
}
