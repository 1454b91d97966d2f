import { useRef, useState } from 'react';

import { getUserMessage } from '@/utils/errors';

interface SubmitState {
  /** Ignored while an earlier call is still running. */
  submit: (action: () => Promise<void>) => void;
  isSubmitting: boolean;
  errorMessage: string | null;
}

/** Runs a form's action once at a time, and keeps its failure for display beside the form. */
export function useSubmit(fallbackErrorMessage: string): SubmitState {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  function submit(action: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    void action()
      .catch((error: unknown) => setErrorMessage(getUserMessage(error, fallbackErrorMessage)))
      .finally(() => {
        isRunning.current = false;
        setIsSubmitting(false);
      });
  }

  return { submit, isSubmitting, errorMessage };
}
