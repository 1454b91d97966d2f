import { createStore } from 'zustand';

import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { useServices } from '@/contexts/ServicesContext';
import { yieldToEventLoop } from '@/services/archive/eventLoop';
import { JobCancelledError, runKeepingAwake, type JobControl } from '@/services/jobs';

/** Resolves with null after Cancel. */
type JobRunner = <Result>(
  title: string,
  job: (control: JobControl) => Promise<Result>,
  options?: { isCancellable: boolean },
) => Promise<Result | null>;

/** Runs long work under a progress dialog, with the screen kept awake. */
export function useJobRunner(): JobRunner {
  const services = useServices();

  return async (title, job, { isCancellable } = { isCancellable: true }) => {
    const controller = new AbortController();
    const progressStore = createStore<{ percent: number | null }>(() => ({ percent: null }));
    const onProgress = (fraction: number): void => {
      const percent = Math.round(fraction * 100);
      if (percent !== progressStore.getState().percent) progressStore.setState({ percent });
    };
    const closeDialog = services.overlayStore
      .getState()
      .openDialog(() => (
        <ProgressDialog
          title={title}
          progressStore={progressStore}
          onCancel={isCancellable ? () => controller.abort() : undefined}
        />
      ));
    try {
      // Lets the dialog render before the work starts.
      await yieldToEventLoop();
      return await runKeepingAwake(services, () => job({ signal: controller.signal, onProgress }));
    } catch (error) {
      if (error instanceof JobCancelledError) return null;
      throw error;
    } finally {
      closeDialog();
    }
  };
}
