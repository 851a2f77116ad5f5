import { loadModels, type Models } from './models';
import { analyzePalm } from './palm/analyze-palm';
import { decodePhoto } from './raster';
import { analyzeRoom } from './room/analyze-room';

const ANALYZERS = { palm: analyzePalm, room: analyzeRoom };

export type Subject = keyof typeof ANALYZERS;

export interface Task {
  subject: Subject;
  jpeg: Uint8Array;
}

export interface TaskResult<TaskSubject extends Subject> {
  analysis: ReturnType<(typeof ANALYZERS)[TaskSubject]>;
  /** From JPEG bytes to measurements, without the wait in the queue. */
  totalMs: number;
  inferenceMs: number;
}

let modelsPromise: Promise<Models> | undefined;

/** The worker thread's entry point. Piscina calls the default export. */
export default async function runTask({ subject, jpeg }: Task): Promise<TaskResult<Subject>> {
  const models = await (modelsPromise ??= loadModels());
  const startedAt = performance.now();
  const previousInferenceMs = models.getInferenceMs();
  const analysis = ANALYZERS[subject](models, await decodePhoto(jpeg));
  return {
    analysis,
    totalMs: performance.now() - startedAt,
    inferenceMs: models.getInferenceMs() - previousInferenceMs,
  };
}
