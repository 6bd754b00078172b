import { useEffect } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/selectors/lock';
import { useTask } from './useTask';

/** A task that locking cancels, since its share sheet would cover the lock. */
export function useShareTask() {
  const task = useTask();
  const { cancelTask } = task;
  const isLocked = useAppSelector(selectIsLocked);

  useEffect(() => {
    if (isLocked) {
      cancelTask();
    }
  }, [cancelTask, isLocked]);

  return task;
}
