import { useCallback, type ReactElement } from 'react';

import { SampleFormLoader } from '@/components/form/SampleFormLoader';
import { useServices } from '@/contexts/ServicesContext';
import { createCaptureForm } from '@/services/samples/sampleForm';
import type { RootScreenProps } from '@/types/navigation.types';

export function CaptureScreen({ route }: RootScreenProps<'Capture'>): ReactElement {
  const { projectId, shouldResume } = route.params;
  const services = useServices();
  const createForm = useCallback(() => createCaptureForm(services, projectId), [services, projectId]);
  return <SampleFormLoader title="New sample" createForm={createForm} shouldResume={shouldResume} />;
}
