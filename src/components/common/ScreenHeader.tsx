import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

// A longer title is set smaller, so that a 40-character sample ID shows whole.
const LONG_TITLE_LENGTH = 24;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Forms close; other screens go back. */
  exit?: 'back' | 'close';
  actions?: ReactNode;
  /** Rendered on the navy ground, under the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <IconButton
          icon={exit === 'back' ? 'arrow-back' : 'close'}
          label={exit === 'back' ? 'Back' : 'Close'}
          color={colors.textOnPrimary}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            color={colors.textOnPrimary}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color={colors.textOnPrimaryMuted} numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary, paddingBottom: spacing.md },
  titleRow: { ...contentColumn, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.sm },
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
