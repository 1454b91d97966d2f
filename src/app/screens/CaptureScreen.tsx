import { useCallback, type ReactElement } from 'react';

import { SampleFormLoader } from '@/components/form/SampleFormLoader';
import { useServices } from '@/contexts/ServicesContext';
import { createCopiedForm, createPlannedForm } from '@/services/samples/followOnForms';
import { createCaptureForm } from '@/services/samples/sampleForm';
import type { RootScreenProps } from '@/types/navigation.types';

export function CaptureScreen({ route }: RootScreenProps<'Capture'>): ReactElement {
  const { projectId, shouldResume, sourceUuid, plannedId } = route.params;
  const services = useServices();
  const createForm = useCallback(() => {
    if (sourceUuid !== undefined) return createCopiedForm(services, sourceUuid);
    return plannedId === undefined
      ? createCaptureForm(services, projectId)
      : createPlannedForm(services, projectId, plannedId);
  }, [services, projectId, sourceUuid, plannedId]);
  return <SampleFormLoader title="New sample" createForm={createForm} shouldResume={shouldResume} />;
}
