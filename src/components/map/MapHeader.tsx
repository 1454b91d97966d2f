import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface MapHeaderProps {
  projectName: string;
  status: string;
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchChange: (searchText: string | null) => void;
}

/** The thin project strip and the toolbar, which turns into the search field. */
export function MapHeader({ projectName, status, searchText, onSearchChange }: MapHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.strip}>
        <AppText variant="label" color={colors.textOnPrimary} numberOfLines={1} style={styles.title}>
          {projectName}
        </AppText>
        <AppText variant="secondary" color={colors.textOnPrimaryMuted}>
          {status}
        </AppText>
      </Row>
      {searchText === null ? (
        <Row style={[styles.toolbar, styles.lightToolbar]}>
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          <AppText role="heading" variant="title" style={styles.title}>
            Map
          </AppText>
          <IconButton icon="search" label="Search" onPress={() => onSearchChange('')} />
        </Row>
      ) : (
        <Row style={[styles.toolbar, styles.searchToolbar]}>
          <IconButton
            icon="arrow-back"
            label="Close search"
            color={colors.textOnPrimary}
            onPress={() => onSearchChange(null)}
          />
          <SearchField autoFocus value={searchText} onChangeText={onSearchChange} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  strip: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  title: { flex: 1 },
  toolbar: { minHeight: 58, gap: 0, paddingHorizontal: spacing.xs },
  lightToolbar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  searchToolbar: { paddingRight: spacing.lg },
});
