import { Piscina } from 'piscina';
import type { Subject, Task, TaskResult } from './worker';

/** At under a second a photo, a full queue drains well inside a reading's lease. */
const QUEUED_TASKS_PER_WORKER = 6;
/** Frees the slot of a task whose worker hangs or cannot start. Piscina then ends that worker. */
const TASK_TIMEOUT_MS = 45_000;
/** An idle worker exits after this long, which frees its 400 MB. */
const IDLE_TIMEOUT_MS = 15 * 60_000;

/** The pool's queue is full. The photo was not analyzed. */
export class AnalyzerBusyError extends Error {
  override readonly name = 'AnalyzerBusyError';
}

export interface PhotoAnalyzer {
  /** Rejects with `AnalyzerBusyError` at once if the queue is full. */
  analyzePhoto<TaskSubject extends Subject>(
    subject: TaskSubject,
    jpeg: Uint8Array,
  ): Promise<TaskResult<TaskSubject>>;
  close(): Promise<void>;
}

interface PhotoAnalyzerOptions {
  /** Defaults to 1. Each worker loads its own copy of the models. */
  workerCount?: number;
  /** The bundle of `worker.ts`. By default its source is loaded through tsx. */
  workerUrl?: URL;
}

/** Creates a bounded pool of worker threads, which start with the first photo. */
export function createPhotoAnalyzer({
  workerCount = 1,
  workerUrl = new URL('./source-worker.mjs', import.meta.url),
}: PhotoAnalyzerOptions = {}): PhotoAnalyzer {
  const pool = new Piscina<Task, unknown>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  const maxTaskCount = workerCount * (1 + QUEUED_TASKS_PER_WORKER);
  let taskCount = 0;

  return {
    async analyzePhoto<TaskSubject extends Subject>(subject: TaskSubject, jpeg: Uint8Array) {
      if (taskCount >= maxTaskCount)
        throw new AnalyzerBusyError(`The pool already holds ${maxTaskCount} tasks`);
      taskCount++;
      try {
        const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
        return (await pool.run({ subject, jpeg }, { signal })) as TaskResult<TaskSubject>;
      } finally {
        taskCount--;
      }
    },
    close: () => pool.destroy(),
  };
}
