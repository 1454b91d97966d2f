import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '@/components/common/ActionBar';
import { MeasuredView } from '@/components/common/MeasuredView';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { MapHeader } from '@/components/map/MapHeader';
import { SurveyMap } from '@/components/map/SurveyMap';
import { UserPositionRow } from '@/components/map/UserPositionRow';
import { GuidancePanel } from '@/components/plan/GuidancePanel';
import { SampleLogList } from '@/components/sample/SampleLogList';
import { useServices } from '@/contexts/ServicesContext';
import { useBasemap } from '@/hooks/useBasemap';
import { useMapFocus } from '@/hooks/useMapFocus';
import { usePositionTracker } from '@/hooks/usePositionTracker';
import { useQuery } from '@/hooks/useQuery';
import { loadMapPins } from '@/services/map/mapPins';
import { describePlanProgress } from '@/services/plan/plannedPoints';
import { loadProjectSummary } from '@/services/projects/projects';
import { createMapStore } from '@/stores/mapStore';
import { colors, mapColors } from '@/theme/colors';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatCount } from '@/utils/text';

export function MapScreen({ navigation, route }: RootScreenProps<'Map'>): ReactElement {
  const { projectId } = route.params;
  const services = useServices();
  const basemap = useBasemap();
  const [store] = useState(createMapStore);
  const targetId = useStore(store, (state) => state.targetId);
  const tracker = usePositionTracker({
    isEnabled: useIsFocused(),
    shouldRequestPermission: targetId !== null,
  });
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useQuery(
    useCallback(
      async () => ({
        project: await loadProjectSummary(services, projectId),
        pins: await loadMapPins(services, projectId),
      }),
      [services, projectId],
    ),
  );
  const focus = useMapFocus(store, query.data?.pins, route.params.focus);
  // Guidance ends by itself once its planned point is sampled or skipped.
  const target = useMemo(
    () => query.data?.pins.find(({ id, kind }) => id === targetId && kind !== 'skipped'),
    [query.data, targetId],
  );

  // The back gesture closes the search first.
  usePreventRemove(searchText !== null, () => setSearchText(null));

  const showSearchResult = useCallback(
    (sampleUuid: string) => {
      Keyboard.dismiss();
      setSearchText(null);
      navigation.setParams({ focus: { pinId: sampleUuid } });
    },
    [navigation],
  );

  if (!query.data || !basemap) return <QueryFallbackScreen title="Map" query={query} />;
  const { project, pins } = query.data;

  return (
    <Screen>
      <MapHeader
        projectName={project.name}
        status={describePlanProgress(project) ?? formatCount(project.sampleCount, 'sample')}
        searchText={searchText}
        onSearchChange={setSearchText}
      />
      <View style={styles.body}>
        <View collapsable={false} aria-hidden={searchText !== null} style={styles.body}>
          <MeasuredView testID="map-area" style={styles.map}>
            {(size) => <SurveyMap {...{ projectId, pins, focus, target, size, basemap, store, tracker }} />}
          </MeasuredView>
        </View>
        {searchText !== null && (
          <View style={styles.searchResults}>
            <SampleLogList projectId={projectId} searchText={searchText} onSelect={showSearchResult} />
          </View>
        )}
      </View>
      <ActionBar>
        {target ? (
          <GuidancePanel
            key={target.id}
            projectId={projectId}
            target={target}
            tracker={tracker}
            onStop={() => store.setState({ targetId: null })}
          />
        ) : (
          <UserPositionRow tracker={tracker} />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  map: { backgroundColor: mapColors.land },
  searchResults: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
