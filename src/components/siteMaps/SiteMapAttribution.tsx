import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Basemap } from '@/hooks/useBasemap';
import { mapColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

export function SiteMapAttribution({ basemap }: { basemap: Basemap }): ReactElement | null {
  const attribution = basemap.siteMap?.attribution;
  if (!attribution) return null;
  return (
    <AppText variant="caption" numberOfLines={2} style={styles.attribution}>
      {attribution}
    </AppText>
  );
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: mapColors.labelGround,
    pointerEvents: 'none',
  },
});
