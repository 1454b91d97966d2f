import { useCallback, type ReactElement } from 'react';

import { SampleFormLoader } from '@/components/form/SampleFormLoader';
import { useServices } from '@/contexts/ServicesContext';
import { createEditForm } from '@/services/samples/sampleForm';
import type { RootScreenProps } from '@/types/navigation.types';

export function EditSampleScreen({ route }: RootScreenProps<'EditSample'>): ReactElement {
  const { sampleUuid, shouldResume } = route.params;
  const services = useServices();
  const createForm = useCallback(() => createEditForm(services, sampleUuid), [services, sampleUuid]);
  return <SampleFormLoader title="Edit sample" createForm={createForm} shouldResume={shouldResume} />;
}
