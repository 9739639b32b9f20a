import { Failure } from '@/lib/failure';
import type { Job } from '@/lib/job';

export interface Watch {
  signal?: AbortSignal;
  /** Gets the share done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** About one frame, so that touches are answered between slices. */
const SLICE_MS = 12;

export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Failure('cancelled');
}

/** Gives the thread back, so that touches are answered and the screen is drawn. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs a job in short slices, giving the thread back between them. */
export async function runJob<Result>(job: Job<Result>, { signal, onProgress }: Watch = {}): Promise<Result> {
  for (;;) {
    stopIfCancelled(signal);
    const untilMs = performance.now() + SLICE_MS;
    let step = job.next();
    while (!step.done && performance.now() < untilMs) step = job.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await breathe();
  }
}
