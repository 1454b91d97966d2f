import { saveDraft } from '@/services/drafts/drafts';
import type { ServiceContext } from '@/services/serviceContext';
import type { Unsubscribe } from '@/types/platform.types';
import { getUserMessage } from '@/utils/errors';

import type { SampleFormStore } from './sampleFormStore';

/** Writes the form as it is when its turn in the queue comes. `onStart` runs at that moment. */
export function writeDraft(
  context: ServiceContext,
  store: SampleFormStore,
  onStart?: () => void,
): Promise<void> {
  return context.runExclusive(async () => {
    onStart?.();
    const { form, phase } = store.getState();
    if (phase === 'open' && form.firstInput) await saveDraft(context, form);
  });
}

/** Writes the draft after every change. Changes made while a write is queued share that write. */
export function keepDraftWritten(context: ServiceContext, store: SampleFormStore): Unsubscribe {
  let isWriteQueued = false;
  return store.subscribe((state, previous) => {
    if (isWriteQueued || (state.form === previous.form && state.phase === previous.phase)) return;
    isWriteQueued = true;
    writeDraft(context, store, () => (isWriteQueued = false)).then(
      () => store.setState({ draftError: null }),
      (error: unknown) => store.setState({ draftError: getUserMessage(error, 'Save the sample soon.') }),
    );
  });
}
