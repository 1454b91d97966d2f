import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { deletePhotoFiles } from '@/services/photos/photoFiles';
import type { SampleFormProps } from '@/stores/sampleFormStore';

/** Asks before the close button or the back gesture leaves a form that has input. */
export function LeaveGuard({ store }: SampleFormProps): null {
  const navigation = useNavigation();
  const services = useServices();
  const { askQuestion, runAction } = useDialogs();
  const hasInput = useStore(store, ({ form }) => form.firstInput !== null);

  async function confirmLeaving(): Promise<boolean> {
    if (store.getState().isClosed) return true;
    const isDiscarded = await askQuestion({
      title: store.getState().form.mode === 'capture' ? 'Discard this sample?' : 'Discard your changes?',
      message: 'What you entered has not been saved.',
      answers: [{ value: true, label: 'Discard', variant: 'danger' }],
      dismissLabel: 'Keep editing',
    });
    if (!isDiscarded) return false;
    store.setState({ isClosed: true });
    await deletePhotoFiles(services, store.getState().form.importedPhotoPaths);
    return true;
  }

  usePreventRemove(hasInput, ({ data }) =>
    runAction('The form could not be closed', async () => {
      if (await confirmLeaving()) navigation.dispatch(data.action);
    }),
  );
  return null;
}
