import type { BackgroundTask } from '../listeners';

export function startReminders(): BackgroundTask {
  return () => () => undefined;
}
