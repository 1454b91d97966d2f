import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { ImportForm } from '@/components/planImport/ImportForm';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { planFileStore } from '@/stores/planFileStore';
import type { RootScreenProps } from '@/types/navigation.types';

export function ImportPlanScreen({ route }: RootScreenProps<'ImportPlan'>): ReactElement {
  const { projectId } = route.params;
  const { repository } = useServices();
  const [planFile] = useState(() => planFileStore.getState().planFile);
  // The parsed file is then released together with this screen.
  useEffect(() => planFileStore.setState({ planFile: null }), []);
  const loadPlannedPoints = useCallback(
    () => repository.listPlannedPoints(projectId),
    [repository, projectId],
  );
  const query = useQuery(loadPlannedPoints, { isLive: false });

  if (!planFile)
    throw new Error('ImportPlanScreen requires a planFile in planFileStore; open it with usePlanImport');
  return query.data ? (
    <ImportForm projectId={projectId} planFile={planFile} plannedPoints={query.data} />
  ) : (
    <QueryFallbackScreen title="Import points" query={query} />
  );
}
