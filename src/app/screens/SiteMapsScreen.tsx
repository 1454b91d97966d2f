import { useCallback, type ReactElement } from 'react';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SiteMapCard } from '@/components/siteMaps/SiteMapCard';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { useSetting } from '@/hooks/useSetting';
import { useSiteMapActions } from '@/hooks/useSiteMapActions';
import { listSiteMaps } from '@/services/siteMaps/siteMaps';
import { colors } from '@/theme/colors';
import { formatByteSize, formatCount } from '@/utils/text';

const TITLE = 'Site maps';

export function SiteMapsScreen(): ReactElement {
  const services = useServices();
  const query = useQuery(useCallback(() => listSiteMaps(services), [services]));
  const siteMapId = useSetting('siteMapId');
  const { addMap, deleteMap } = useSiteMapActions();
  const siteMaps = query.data;
  if (!siteMaps) return <QueryFallbackScreen title={TITLE} query={query} />;

  const totalBytes = siteMaps.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const summary = `${formatCount(siteMaps.length, 'map')} · ${formatByteSize(totalBytes)}`;
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={siteMaps.length > 0 ? summary : undefined} />
      {siteMaps.length === 0 ? (
        <EmptyState
          icon="map"
          title="No site maps yet"
          message="Add a raster MBTiles or PMTiles file to see your own imagery or geology under the pins, with no signal."
        />
      ) : (
        <ScreenContent>
          {siteMaps.map((siteMap) => (
            <SiteMapCard
              key={siteMap.id}
              siteMap={siteMap}
              isChosen={siteMap.id === siteMapId}
              onDelete={() => deleteMap(siteMap)}
            />
          ))}
          <AppText variant="secondary" color={colors.textMuted}>
            Choose a map with the Layers button on a project’s map. Backups do not include site maps.
          </AppText>
        </ScreenContent>
      )}
      <ActionBar>
        <Button icon="add" label="Add a map" onPress={addMap} />
      </ActionBar>
    </Screen>
  );
}
