/**
 * Long work that can be paused. It yields the share done, from 0 to 1, between short steps, so that whoever drives it
 * can let the screen breathe, show progress or give up.
 */
export type Job<Result> = Generator<number, Result, void>;

/** Runs a job to its end without pausing. */
export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/** Runs `job` as the part of a larger one that lies between the shares `from` and `to`. */
export function* stage<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
