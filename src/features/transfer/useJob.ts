import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { createProgressReporter, type ReportProgress } from './job';
import { getMutationFailureId } from '../errors/createQueryClient';
import { useFailureStore } from '../errors/failureStore';

export interface Job {
  startJob: () => void;
  cancelJob: () => void;
  /** Null while the job is not running. */
  percentage: number | null;
}

/** Runs `runJob` once at a time. Leaving the screen cancels it and withdraws its Retry. */
export function useJob(
  failureTitle: string,
  runJob: (reportProgress: ReportProgress) => Promise<void>,
): Job {
  const failures = useFailureStore();
  const controllerRef = useRef<AbortController>(null);
  const [percentage, setPercentage] = useState<number | null>(null);
  const { mutate } = useMutation({
    async mutationFn() {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercentage(0);
      try {
        await runJob(
          createProgressReporter(signal, (fraction) =>
            setPercentage(Math.min(100, Math.floor(fraction * 100))),
          ),
        );
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        controllerRef.current = null;
        setPercentage(null);
      }
    },
    meta: { failureTitle },
  });

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      failures.getState().removeFailure(getMutationFailureId(failureTitle, undefined));
    },
    [failures, failureTitle],
  );

  return { startJob: mutate, cancelJob: () => controllerRef.current?.abort(), percentage };
}
