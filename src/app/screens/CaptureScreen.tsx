import { useCallback, type ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { SampleFormView } from '@/components/form/SampleFormView';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { createCaptureForm } from '@/services/samples/sampleForm';
import { requireRecord } from '@/services/storage/requireRecord';
import type { RootScreenProps } from '@/types/navigation.types';

const TITLE = 'New sample';

export function CaptureScreen({ route }: RootScreenProps<'Capture'>): ReactElement {
  const { projectId } = route.params;
  const services = useServices();
  const loadForm = useCallback(
    async () => ({
      project: await requireRecord(services, 'projects', projectId),
      form: await createCaptureForm(services, projectId),
    }),
    [services, projectId],
  );
  const query = useQuery(loadForm, { isLive: false });

  if (!query.data) return <QueryFallbackScreen title={TITLE} query={query} />;
  return <SampleFormView title={TITLE} subtitle={query.data.project.name} initialForm={query.data.form} />;
}
