import { StackActions, useNavigation } from '@react-navigation/native';

import { confirmSaveRequest } from '@/components/form/positionQuestions';
import { offerNextPoint } from '@/components/plan/offerNextPoint';
import { useServices } from '@/contexts/ServicesContext';
import { createNextForm } from '@/services/samples/followOnForms';
import { fillPlaceName } from '@/services/samples/placeNames';
import { saveSample } from '@/services/samples/saveSample';
import type { SampleFormStore } from '@/stores/sampleFormStore';
import type { Sample } from '@/types/sample.types';
import type { SampleForm } from '@/types/sampleForm.types';

import { useDialogs } from './useDialogs';
import { useHaptic } from './useHaptic';
import { useSetting } from './useSetting';
import { useSubmit } from './useSubmit';

interface SaveState {
  saveAndClose: () => void;
  saveAndContinue: () => void;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useSaveSample(
  store: SampleFormStore,
  onNextForm: (form: SampleForm, savedSampleId: string) => void,
): SaveState {
  const navigation = useNavigation();
  const services = useServices();
  const dialogs = useDialogs();
  const playHaptic = useHaptic();
  const isPlaceLookupOn = useSetting('placeLookup');
  const { submit, isSubmitting, errorMessage } = useSubmit(
    'Everything you entered is still here. Try again.',
  );

  /** `onSaved` runs apart from the save, so that its failure is never shown as "Not saved". */
  async function saveForm(onSaved: (sample: Sample, form: SampleForm) => Promise<void>): Promise<void> {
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
    store.setState({ phase: 'closed' });
    playHaptic('success');
    if (isPlaceLookupOn) void fillPlaceName(services, sample);
    dialogs.runAction(`${sample.sampleId} was saved, but the next step failed`, async () => {
      const nextPoint = form.mode === 'capture' ? await offerNextPoint(services, dialogs, sample) : null;
      if (!nextPoint) return onSaved(sample, form);
      navigation.dispatch(
        StackActions.popTo('Map', {
          projectId: sample.projectId,
          focus: { pinId: nextPoint.id, isGuided: true },
        }),
      );
    });
  }

  async function closeForm(): Promise<void> {
    navigation.goBack();
  }

  async function openNextForm(sample: Sample, form: SampleForm): Promise<void> {
    onNextForm(await createNextForm(services, form), sample.sampleId);
  }

  return {
    saveAndClose: () => submit(() => saveForm(closeForm)),
    saveAndContinue: () => submit(() => saveForm(openNextForm)),
    isSaving: isSubmitting,
    errorMessage,
  };
}
