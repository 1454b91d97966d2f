import { useCallback, type ReactElement } from 'react';

import { SampleFormLoader } from '@/components/form/SampleFormLoader';
import { useServices } from '@/contexts/ServicesContext';
import { createCopiedForm } from '@/services/samples/followOnForms';
import { createCaptureForm } from '@/services/samples/sampleForm';
import type { RootScreenProps } from '@/types/navigation.types';

export function CaptureScreen({ route }: RootScreenProps<'Capture'>): ReactElement {
  const { projectId, shouldResume, sourceUuid } = route.params;
  const services = useServices();
  const createForm = useCallback(
    () =>
      sourceUuid === undefined
        ? createCaptureForm(services, projectId)
        : createCopiedForm(services, sourceUuid),
    [services, projectId, sourceUuid],
  );
  return <SampleFormLoader title="New sample" createForm={createForm} shouldResume={shouldResume} />;
}
