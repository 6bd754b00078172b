import { CodedError } from '../domain/errors';

/** Lets the caller of a long operation observe and cancel it. */
export interface Task {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
}

const DEFAULT_CHUNK_SIZE = 2500;

export function throwIfCancelled({ signal }: Task): void {
  if (signal?.aborted) {
    throw new CodedError('cancelled', 'task.signal was aborted');
  }
}

/** Reports `progress`, and lets the event loop render it and deliver a press. */
export async function yieldToEventLoop(
  task: Task,
  progress: number,
): Promise<void> {
  task.onProgress?.(progress);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  throwIfCancelled(task);
}

/** Returns a task whose progress maps to `start` through `end` of `task`. */
export function createSubtask(task: Task, start: number, end: number): Task {
  return {
    signal: task.signal,
    onProgress: progress => task.onProgress?.(start + progress * (end - start)),
  };
}

export async function forEachChunk<Item>(
  items: readonly Item[],
  task: Task,
  processChunk: (chunk: Item[]) => void | Promise<void>,
  chunkSize = DEFAULT_CHUNK_SIZE,
): Promise<void> {
  throwIfCancelled(task);
  for (let start = 0; start < items.length; start += chunkSize) {
    if (start > 0) {
      await yieldToEventLoop(task, start / items.length);
    }
    await processChunk(items.slice(start, start + chunkSize));
  }
}
