import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Card } from '@/components/common/Card';
import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { paddedContent } from '@/components/common/Screen';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TabScreen } from '@/components/common/TabScreen';
import { AccuracyThresholdCard } from '@/components/settings/AccuracyThresholdCard';
import { SettingCard, SettingLink } from '@/components/settings/SettingCard';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { CoordinateFormat, PhotoQuality, Settings } from '@/types/settings.types';
import { formatCoordinates } from '@/utils/coordinateFormat';

const EXAMPLE_COORDINATES = { lat: -30.749148, lon: 121.465318 };

const FORMAT_CHOICES = listChoices<CoordinateFormat>({
  dd: 'Decimal degrees',
  dms: 'Deg, min, sec',
  utm: 'UTM',
});
const QUALITY_CHOICES = listChoices<PhotoQuality>({ high: 'High', compressed: 'Compressed' });

const QUALITY_EFFECTS: Record<PhotoQuality, string> = {
  high: 'The camera’s full size, for larger files',
  compressed: 'Up to 1,920 px on the longest edge',
};

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { settingsStore, reverseGeocoder, device } = useServices();
  const { runAction } = useDialogs();
  const { settings, updateSettings } = useStore(settingsStore);
  const changeSettings = (changes: Partial<Settings>): void =>
    runAction('The setting could not be saved', () => updateSettings(changes));

  return (
    <TabScreen title="Settings">
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={TOUCH_TARGET}
        contentContainerStyle={paddedContent}
      >
        <SettingCard
          title="Coordinate display"
          example={formatCoordinates(EXAMPLE_COORDINATES, settings.coordFormat)}
        >
          <ChoiceChips
            tone="onPrimary"
            label="Coordinate display"
            isLabelHidden
            choices={FORMAT_CHOICES}
            value={settings.coordFormat}
            onChange={(coordFormat) => changeSettings({ coordFormat })}
          />
        </SettingCard>
        <SettingCard title="Photo quality" example={QUALITY_EFFECTS[settings.photoQuality]}>
          <ChoiceChips
            tone="onPrimary"
            label="Photo quality"
            isLabelHidden
            choices={QUALITY_CHOICES}
            value={settings.photoQuality}
            onChange={(photoQuality) => changeSettings({ photoQuality })}
          />
        </SettingCard>
        <AccuracyThresholdCard
          thresholdM={settings.accuracyWarnM}
          onChange={(accuracyWarnM) => changeSettings({ accuracyWarnM })}
        />
        <Card tone="onPrimary">
          <SwitchRow
            tone="onPrimary"
            label="Nearby place-name lookup"
            isHeading
            description={
              reverseGeocoder
                ? 'Adds the nearest place name after Save'
                : 'No place-name source is available, so names stay empty'
            }
            value={settings.placeLookup}
            onChange={(placeLookup) => changeSettings({ placeLookup })}
          />
        </Card>
        <SettingLink
          title="Site maps"
          example="Your own maps and imagery, for use offline"
          onPress={() => navigation.navigate('SiteMaps')}
        />
        <SettingLink
          title="About"
          example={`Lithopin ${device.appVersion}`}
          onPress={() => navigation.navigate('About')}
        />
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}
