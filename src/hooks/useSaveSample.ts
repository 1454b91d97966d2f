import { useNavigation } from '@react-navigation/native';

import { confirmSaveRequest } from '@/components/form/positionQuestions';
import { useServices } from '@/contexts/ServicesContext';
import { fillPlaceName } from '@/services/samples/placeNames';
import { saveSample } from '@/services/samples/saveSample';
import type { SampleFormStore } from '@/stores/sampleFormStore';

import { useDialogs } from './useDialogs';
import { useHaptic } from './useHaptic';
import { useSetting } from './useSetting';
import { useSubmit } from './useSubmit';

interface SaveState {
  saveForm: () => void;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useSaveSample(store: SampleFormStore): SaveState {
  const navigation = useNavigation();
  const services = useServices();
  const dialogs = useDialogs();
  const playHaptic = useHaptic();
  const isPlaceLookupOn = useSetting('placeLookup');
  const { submit, isSubmitting, errorMessage } = useSubmit(
    'Everything you entered is still here. Try again.',
  );

  async function saveAndClose(): Promise<void> {
    const { form, phase } = store.getState();
    if (phase !== 'open') return;
    const liveFix = store.tracker.store.getState().fix;
    const storedPosition = await services.repository.getRecord('samples', form.sampleUuid);
    const request = await confirmSaveRequest(services, dialogs, { form, liveFix, storedPosition });
    if (!request) return;

    store.setState({ phase: 'saving' });
    const sample = await saveSample(services, request).catch((error: unknown) => {
      store.setState({ phase: 'open' });
      playHaptic('error');
      throw error;
    });
    playHaptic('success');
    if (isPlaceLookupOn) void fillPlaceName(services, sample);
    store.setState({ phase: 'closed' });
    navigation.goBack();
  }

  return { saveForm: () => submit(saveAndClose), isSaving: isSubmitting, errorMessage };
}
