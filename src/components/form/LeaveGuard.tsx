import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { discardForm } from '@/services/drafts/drafts';
import { writeDraft } from '@/stores/draftWriter';
import type { SampleFormProps } from '@/stores/sampleFormStore';

/** Asks before the close button or the back gesture leaves a form that has input. */
export function LeaveGuard({ store }: SampleFormProps): null {
  const navigation = useNavigation();
  const services = useServices();
  const { askQuestion, runAction, showMessage } = useDialogs();
  const hasInput = useStore(store, ({ form }) => form.firstInput !== null);

  async function confirmLeaving(): Promise<boolean> {
    const { phase, form } = store.getState();
    if (phase !== 'open') return phase === 'closed';
    const answer = await askQuestion({
      title: form.mode === 'capture' ? 'Leave this sample?' : 'Leave your changes?',
      message: 'What you entered has not been saved.',
      answers: [
        { value: 'keep', label: 'Keep as draft', variant: 'secondary' },
        { value: 'discard', label: 'Discard', variant: 'danger' },
      ],
      dismissLabel: 'Keep editing',
    });
    if (answer === null) return false;
    if (answer === 'keep' && store.getState().pendingPhotoCount > 0) {
      showMessage('Photos are still being added', 'Wait until they show in the form, then close it.');
      return false;
    }
    if (answer === 'keep') await writeDraft(services, store);
    store.setState({ phase: 'closed' });
    // A full disk can refuse the removal. The form still closes, and its draft is offered again.
    if (answer === 'discard')
      runAction('The draft could not be removed', () => discardForm(services, store.getState().form));
    return true;
  }

  usePreventRemove(hasInput, ({ data }) =>
    runAction('The form could not be closed', async () => {
      if (await confirmLeaving()) navigation.dispatch(data.action);
    }),
  );
  return null;
}
