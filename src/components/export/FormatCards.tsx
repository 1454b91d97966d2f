import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { RadioIcon } from '@/components/common/RadioIcon';
import { Touchable } from '@/components/common/Touchable';
import { FORMAT_DEFINITIONS } from '@/services/export/exportFormats';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';
import { EXPORT_FORMATS, type ExportFormat } from '@/types/export.types';

const MAIN_FORMATS: readonly ExportFormat[] = ['kmz', 'pdf', 'xlsx'];

export const FORMAT_CARDS: Record<ExportFormat, { icon: IconName; description: string }> = {
  kmz: { icon: 'public', description: 'Google Earth, QGIS and ArcGIS' },
  pdf: { icon: 'picture-as-pdf', description: 'Field report with photos' },
  xlsx: { icon: 'table-chart', description: 'Sample log for the lab or office' },
  csv: { icon: 'description', description: 'Plain table for any database' },
  geojson: { icon: 'data-object', description: 'Points for GIS and web maps' },
};

interface FormatCardsProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatCards({ value, onChange }: FormatCardsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const formats = isExpanded || !MAIN_FORMATS.includes(value) ? EXPORT_FORMATS : MAIN_FORMATS;
  return (
    <View role="radiogroup" aria-label="Format" style={styles.group}>
      {formats.map((format) => {
        const { label } = FORMAT_DEFINITIONS[format];
        const { icon, description } = FORMAT_CARDS[format];
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onChange(format)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Icon name={icon} size={30} color={colors.controlSelected} />
            <View style={styles.labels}>
              <AppText variant="heading">{label}</AppText>
              <AppText variant="secondary" color={colors.textMuted}>
                {description}
              </AppText>
            </View>
            <RadioIcon isSelected={isSelected} />
          </Touchable>
        );
      })}
      {formats === MAIN_FORMATS && (
        <Button
          variant="text"
          icon="expand-more"
          label="More formats"
          onPress={() => setIsExpanded(true)}
          style={styles.moreFormats}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The padding gives up what the border gains, so that the content does not shift.
  selected: {
    padding: 13,
    borderWidth: 2,
    borderColor: colors.controlSelected,
    backgroundColor: colors.controlSelectedSurface,
  },
  moreFormats: { marginVertical: -spacing.sm },
  labels: { flex: 1 },
});
