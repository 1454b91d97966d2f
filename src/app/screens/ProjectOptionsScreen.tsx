import { useCallback, type ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { ProjectOptionsForm } from '@/components/project/ProjectOptionsForm';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { requireRecord } from '@/services/storage/requireRecord';
import type { RootScreenProps } from '@/types/navigation.types';

export function ProjectOptionsScreen({ route }: RootScreenProps<'ProjectOptions'>): ReactElement {
  const { projectId } = route.params;
  const services = useServices();
  const loadProject = useCallback(
    () => requireRecord(services, 'projects', projectId),
    [services, projectId],
  );
  const query = useQuery(loadProject, { isLive: false });
  return query.data ? (
    <ProjectOptionsForm project={query.data} />
  ) : (
    <QueryFallbackScreen title="Project options" query={query} />
  );
}
