import { useCallback, type ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { SampleFormView } from '@/components/form/SampleFormView';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { createEditForm } from '@/services/samples/sampleForm';
import type { RootScreenProps } from '@/types/navigation.types';

const TITLE = 'Edit sample';

export function EditSampleScreen({ route }: RootScreenProps<'EditSample'>): ReactElement {
  const { sampleUuid } = route.params;
  const services = useServices();
  const loadForm = useCallback(() => createEditForm(services, sampleUuid), [services, sampleUuid]);
  const query = useQuery(loadForm, { isLive: false });

  if (!query.data) return <QueryFallbackScreen title={TITLE} query={query} />;
  return <SampleFormView title={TITLE} subtitle={query.data.texts.sampleId} initialForm={query.data} />;
}
