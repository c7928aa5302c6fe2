const MAX_BUSY_MS = 16;

/**
 * Long work awaits this between chunks, with its progress from 0 to 1. It lets the UI and the fix
 * pipeline run, and rejects once the work has been cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let yieldedAtMs = Date.now();
  return async (fraction) => {
    if (Math.abs(Date.now() - yieldedAtMs) >= MAX_BUSY_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      yieldedAtMs = Date.now();
    }
    if (signal.aborted) throw new Error('The job was cancelled');
  };
}

/** Maps the progress of one step onto the part from `start` to `end` of the whole. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + (end - start) * fraction);
}
