import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import { planFileStore } from '@/stores/planFileStore';

import { useDialogs } from './useDialogs';
import { useJobRunner } from './useJobRunner';

/** Returns a function that picks a plan file, reads it and opens its preview. */
export function usePlanImport(projectId: string): () => void {
  const services = useServices();
  const navigation = useNavigation();
  const { runAction } = useDialogs();
  const runJob = useJobRunner();

  async function openPreview(): Promise<void> {
    const pickedDocument = await services.documentPicker.pickDocument();
    if (!pickedDocument) return;
    const planFile = await runJob('Reading the file…', async (control) => {
      const { readPlanFile } = await import('@/services/planImport/readPlanFile');
      return readPlanFile(services, pickedDocument, control);
    });
    if (!planFile) return;
    planFileStore.setState({ planFile });
    navigation.navigate('ImportPlan', { projectId });
  }

  return () => runAction('Nothing was imported', openPreview);
}
