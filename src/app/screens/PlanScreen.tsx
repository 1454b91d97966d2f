import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { ActionBar } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PlannedPointList } from '@/components/plan/PlannedPointList';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { usePlanImport } from '@/hooks/usePlanImport';
import { useQuery } from '@/hooks/useQuery';
import {
  POINT_STATUS_LABELS,
  describePlanProgress,
  getPointStatus,
  removePlan,
} from '@/services/plan/plannedPoints';
import { loadProjectSummary } from '@/services/projects/projects';
import { colors } from '@/theme/colors';
import type { RootScreenProps } from '@/types/navigation.types';
import type { PlannedPointStatus } from '@/types/plan.types';
import { groupByKey } from '@/utils/arrays';
import { formatCount, formatInteger } from '@/utils/text';

const TITLE = 'Sampling plan';

export function PlanScreen({ navigation, route }: RootScreenProps<'Plan'>): ReactElement {
  const { projectId } = route.params;
  const services = useServices();
  const { askQuestion, runAction } = useDialogs();
  const importPlan = usePlanImport(projectId);
  const [status, setStatus] = useState<PlannedPointStatus>('pending');
  const query = useQuery(
    useCallback(
      async () => ({
        project: await loadProjectSummary(services, projectId),
        points: await services.repository.listPlannedPoints(projectId),
      }),
      [services, projectId],
    ),
  );
  const pointsByStatus = useMemo(() => groupByKey(query.data?.points ?? [], getPointStatus), [query.data]);

  if (!query.data) return <QueryFallbackScreen title={TITLE} query={query} />;
  const { project } = query.data;
  const progress = describePlanProgress(project);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askQuestion({
      title: 'Remove the plan?',
      message: `${formatCount(project.plannedCount, 'planned point')} and any skip reasons will be removed. Every sample stays.`,
      answers: [{ value: true, label: 'Remove', variant: 'danger' }],
    });
    if (isConfirmed) await removePlan(services, projectId);
  }

  if (progress === null) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} subtitle={project.name} />
        <EmptyState
          title="No planned points"
          message="Import the points from the office as CSV, Excel, KML, KMZ, GPX or GeoJSON, then walk to each one."
        />
        <ActionBar>
          <Button icon="file-open" label="Import points" onPress={importPlan} />
        </ActionBar>
      </Screen>
    );
  }

  const statusChoices = listChoices(POINT_STATUS_LABELS).map(({ value, label }) => ({
    value,
    label: `${label} ${formatInteger(pointsByStatus.get(value)?.length ?? 0)}`,
  }));
  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        subtitle={progress}
        actions={
          <IconButton
            icon="delete-outline"
            label="Remove plan"
            color={colors.textOnPrimary}
            onPress={() => runAction('The plan could not be removed', confirmRemoval)}
          />
        }
      >
        <ProgressBar
          tone="onPrimary"
          label="Plan progress"
          fraction={project.sampledPlannedCount / project.plannedCount}
        />
        <ChoiceChips
          tone="onPrimary"
          label="Status"
          isLabelHidden
          choices={statusChoices}
          value={status}
          onChange={setStatus}
        />
      </ScreenHeader>
      <PlannedPointList
        projectId={projectId}
        points={pointsByStatus.get(status) ?? []}
        emptyTitle={`No ${status} points`}
      />
      <ActionBar>
        <ButtonRow>
          <Button variant="secondary" icon="file-open" label="Import points" onPress={importPlan} />
          <Button icon="map" label="Map" onPress={() => navigation.navigate('Map', { projectId })} />
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}
