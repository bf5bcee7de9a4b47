import { useRef, useState } from 'react';

import { describeError } from '@/domain/errors';

export interface Submission {
  /** Runs the task. A call while the task is running does nothing. */
  submit: () => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | null;
}

/** Without `fallbackMessage`, an unrecognized error is described as a failed save. */
export function useSubmission(task: () => Promise<unknown>, fallbackMessage?: string): Submission {
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submit(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      setErrorMessage(describeError(error, fallbackMessage));
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, errorMessage };
}
