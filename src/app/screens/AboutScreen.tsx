import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ScreenContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StrataIllustration } from '@/components/common/StrataIllustration';
import { SettingCard } from '@/components/settings/SettingCard';
import { useServices } from '@/contexts/ServicesContext';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const CREDITS = [
  { name: 'World map', terms: 'Made with Natural Earth, public domain' },
  { name: 'MapLibre, PMTiles, supercluster', terms: 'BSD and ISC Licenses' },
  { name: 'EGM96 geoid', terms: 'NGA and NASA, public domain' },
  { name: 'Roboto Slab, Material Icons', terms: 'Google, Apache License 2.0' },
  { name: 'React Native, Expo, React Navigation, zustand', terms: 'MIT License' },
  { name: 'JSZip, ExcelJS, fflate, piexif, Papa Parse, xmldom, Zod, date-fns', terms: 'MIT License' },
  { name: 'togeojson, crc-32', terms: 'BSD and Apache Licenses' },
  { name: 'geodesy', terms: 'Chris Veness, MIT License' },
  { name: 'SQLite', terms: 'Public domain' },
];

export function AboutScreen(): ReactElement {
  const { device } = useServices();
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <ScreenHeader title="About" />
      <ScreenContent>
        <View style={styles.identity}>
          <StrataIllustration />
          <AppText variant="display" color={colors.textOnPrimary}>
            Lithopin
          </AppText>
          <AppText color={colors.textOnPrimaryMuted}>Version {device.appVersion}</AppText>
        </View>
        <SettingCard
          title="Your data stays here"
          example="There is no account and no server. Samples leave this phone only in the files that you share."
        />
        <Card tone="onPrimary">
          <AppText role="heading" variant="heading" color={colors.textOnPrimary}>
            Credits
          </AppText>
          {CREDITS.map(({ name, terms }) => (
            <View key={name}>
              <AppText variant="control" color={colors.textOnPrimary}>
                {name}
              </AppText>
              <AppText variant="secondary" color={colors.textOnPrimaryMuted}>
                {terms}
              </AppText>
            </View>
          ))}
        </Card>
      </ScreenContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  identity: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
});
