import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { useDialogs } from '@/hooks/useDialogs';
import { usePlannedPointActions } from '@/hooks/usePlannedPointActions';
import { usePositionTracker } from '@/hooks/usePositionTracker';
import { getPointStatus, sortPlannedPoints } from '@/services/plan/plannedPoints';
import type { Coordinates } from '@/types/geo.types';
import type { PlannedPointEntry } from '@/types/plan.types';
import { measureDistanceM } from '@/utils/geometry';

import { PlannedPointRow } from './PlannedPointRow';

// Sorting again on every fix would move rows under the user's thumb.
const RESORT_DISTANCE_M = 20;

interface PlannedPointListProps {
  projectId: string;
  points: PlannedPointEntry[];
  emptyTitle: string;
}

/** Nearest first. */
export function PlannedPointList({ projectId, points, emptyTitle }: PlannedPointListProps): ReactElement {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { samplePoint, skipPoint, unskipPoint } = usePlannedPointActions(projectId);
  const tracker = usePositionTracker({ isEnabled: useIsFocused(), shouldRequestPermission: true });
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const sortedPoints = useMemo(() => sortPlannedPoints(points, origin), [origin, points]);

  useEffect(
    () =>
      tracker.store.subscribe(({ fix }) => {
        if (fix && (!origin || measureDistanceM(origin, fix) > RESORT_DISTANCE_M)) setOrigin(fix);
      }),
    [origin, tracker],
  );

  function openPoint(point: PlannedPointEntry): void {
    if (point.sampleUuid !== null)
      return navigation.navigate('SampleDetail', { sampleUuid: point.sampleUuid });
    const goToPoint = (): void =>
      navigation.navigate('Map', { projectId, focus: { pinId: point.id, isGuided: true } });
    showMenu(
      point.pointId,
      getPointStatus(point) === 'pending'
        ? [
            { label: 'Go to', icon: 'near-me', onPress: goToPoint },
            { label: 'Sample here', icon: 'add-location', onPress: () => samplePoint(point) },
            { label: 'Skip', icon: 'block', onPress: () => skipPoint(point) },
          ]
        : [
            {
              label: 'Make pending',
              description: `Skipped: ${point.skipReason}`,
              icon: 'undo',
              onPress: () => unskipPoint(point),
            },
          ],
    );
  }

  if (points.length === 0)
    return (
      <EmptyState icon="route" title={emptyTitle} message="Choose another status above to see the rest." />
    );
  return (
    <FlashList
      data={sortedPoints}
      keyExtractor={(point) => point.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <PlannedPointRow point={item} tracker={tracker} onPress={() => openPoint(item)} />
      )}
    />
  );
}
