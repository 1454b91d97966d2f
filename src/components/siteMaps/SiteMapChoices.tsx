import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { RadioIcon } from '@/components/common/RadioIcon';
import { Touchable } from '@/components/common/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { useSiteMapActions } from '@/hooks/useSiteMapActions';
import { useSiteMaps } from '@/hooks/useSiteMaps';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { SiteMap } from '@/types/siteMap.types';

interface ChoiceRowProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function ChoiceRow({ label, isSelected, isDisabled = false, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <RadioIcon isSelected={isSelected} />
      <AppText numberOfLines={2} color={isDisabled ? colors.textMuted : colors.text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The section of the layers dialog that chooses a site map. `onChosen` is not called for "None". */
export function SiteMapChoices({ onChosen }: { onChosen: (siteMap: SiteMap) => void }): ReactElement {
  const { siteMaps, errorMessage } = useSiteMaps();
  const { addMap, chooseMap } = useSiteMapActions(onChosen);
  const siteMapId = useSetting('siteMapId');
  const shownMap = siteMaps.find(({ id, isFileIntact }) => id === siteMapId && isFileIntact);

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color={colors.textMuted}>
        Site map
      </AppText>
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      {siteMaps.length > 0 && (
        <View role="radiogroup" aria-label="Site map">
          <ChoiceRow label="None" isSelected={!shownMap} onPress={() => chooseMap(null)} />
          {siteMaps.map((siteMap) => (
            <ChoiceRow
              key={siteMap.id}
              label={siteMap.isFileIntact ? siteMap.name : `${siteMap.name} (file unreadable)`}
              isSelected={siteMap === shownMap}
              isDisabled={!siteMap.isFileIntact}
              onPress={() => chooseMap(siteMap)}
            />
          ))}
        </View>
      )}
      <Button variant="secondary" isCompact icon="add" label="Add a map" onPress={addMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
