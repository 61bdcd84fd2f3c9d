/** The longest that `steps` may run before the screen gets a turn. */
const TIME_SLICE_MS = 30;

/** Runs `steps` to its end, pausing regularly so that the screen can draw and handle touches. */
export async function runInSteps<Result>(
  steps: Generator<number, Result>,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  let sliceStartMs = -Infinity;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    onProgress(step.value);
    await yieldToScreen();
    sliceStartMs = Date.now();
  }
}

export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
