/**
 * Returns a function that requests a run of `task`, which must not reject.
 * Runs never overlap, and all requests during one run cause one more run.
 */
export function createCoalescedRunner(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    isRunning = false;
  };
}
