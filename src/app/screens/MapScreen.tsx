import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { MeasuredView } from '@/components/common/MeasuredView';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { MapHeader } from '@/components/map/MapHeader';
import { SurveyMap } from '@/components/map/SurveyMap';
import { UserPositionRow } from '@/components/map/UserPositionRow';
import { SampleLogList } from '@/components/sample/SampleLogList';
import { useServices } from '@/contexts/ServicesContext';
import { useBasemap } from '@/hooks/useBasemap';
import { useMapFocus } from '@/hooks/useMapFocus';
import { usePositionTracker } from '@/hooks/usePositionTracker';
import { useQuery } from '@/hooks/useQuery';
import { requireRecord } from '@/services/storage/requireRecord';
import { createMapStore } from '@/stores/mapStore';
import { colors, mapColors } from '@/theme/colors';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatCount } from '@/utils/text';

export function MapScreen({ navigation, route }: RootScreenProps<'Map'>): ReactElement {
  const { projectId } = route.params;
  const services = useServices();
  const basemap = useBasemap();
  const tracker = usePositionTracker({ isEnabled: useIsFocused(), shouldRequestPermission: false });
  const [store] = useState(createMapStore);
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useQuery(
    useCallback(
      async () => ({
        project: await requireRecord(services, 'projects', projectId),
        points: await services.repository.listSamplePoints(projectId),
      }),
      [services, projectId],
    ),
  );
  const focus = useMapFocus(store, query.data?.points, route.params.focus);

  const showSearchResult = useCallback(
    (sampleUuid: string) => {
      Keyboard.dismiss();
      setSearchText(null);
      navigation.setParams({ focus: { sampleUuid } });
    },
    [navigation],
  );

  if (!query.data || !basemap) return <QueryFallbackScreen title="Map" query={query} />;
  const { project, points } = query.data;

  return (
    <Screen>
      <MapHeader
        projectName={project.name}
        status={formatCount(points.length, 'sample')}
        searchText={searchText}
        onSearchChange={setSearchText}
      />
      <View style={styles.body}>
        <View aria-hidden={searchText !== null} style={styles.body}>
          <MeasuredView testID="map-area" style={styles.map}>
            {(size) => <SurveyMap {...{ projectId, points, focus, size, basemap, store, tracker }} />}
          </MeasuredView>
        </View>
        {searchText !== null && (
          <View style={styles.searchResults}>
            <SampleLogList projectId={projectId} searchText={searchText} onSelect={showSearchResult} />
          </View>
        )}
      </View>
      <ActionBar>
        <UserPositionRow tracker={tracker} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  map: { backgroundColor: mapColors.land },
  searchResults: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
