import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import type { Basemap } from '@/hooks/useBasemap';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useSiteMapActions } from '@/hooks/useSiteMapActions';
import { isBasemapUnavailable } from '@/services/map/basemap';
import { colors } from '@/theme/colors';
import { RADIUS, floatingShadow } from '@/theme/metrics';
import type { MapCamera } from '@/types/map.types';
import type { SiteMap } from '@/types/siteMap.types';

interface BasemapBannerProps {
  basemap: Basemap;
  viewport: MapCamera;
  /** Receives a map that was added through the banner. */
  onChosen?: (siteMap: SiteMap) => void;
}

export function BasemapBanner({ basemap, viewport, onChosen }: BasemapBannerProps): ReactElement | null {
  const isConnected = useIsConnected();
  const { addMap } = useSiteMapActions(onChosen);
  if (!isBasemapUnavailable({ ...basemap, isConnected }, viewport)) return null;
  return (
    <View style={styles.card}>
      <Banner icon="cloud-off" message="Basemap unavailable offline" />
      <View style={styles.action}>
        <Button variant="text" icon="add" label="Add a map" onPress={addMap} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...floatingShadow, borderRadius: RADIUS, backgroundColor: colors.warningSurface },
  action: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.highlight },
});
