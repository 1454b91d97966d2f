import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { Basemap } from '@/hooks/useBasemap';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useSiteMapActions } from '@/hooks/useSiteMapActions';
import { isBasemapUnavailable } from '@/services/map/basemap';
import { colors } from '@/theme/colors';
import { RADIUS, floatingShadow, spacing } from '@/theme/metrics';
import type { MapCamera } from '@/types/map.types';
import type { SiteMap } from '@/types/siteMap.types';

const MESSAGE = 'Basemap unavailable offline';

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
    <Touchable aria-label="Add a map" accessibilityHint={MESSAGE} onPress={addMap} style={styles.card}>
      <Icon name="cloud-off" size={20} />
      <View style={styles.labels}>
        <AppText variant="secondary">{MESSAGE}</AppText>
        <AppText variant="label" color={colors.controlSelected}>
          Add a map
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.warningSurface,
  },
  labels: { flex: 1 },
});
