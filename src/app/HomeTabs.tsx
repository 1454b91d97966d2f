import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { ProjectsScreen } from './screens/ProjectsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Tabs = createBottomTabNavigator<{ Projects: undefined; Settings: undefined }>();

/** The default bar has a fixed height, which clips the labels at large text sizes. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.highlight : colors.textOnPrimaryMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={route.name === 'Projects' ? 'folder' : 'settings'} color={color} />
            <AppText variant={isSelected ? 'tag' : 'caption'} color={color}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={TabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.primary,
    borderTopWidth: 1,
    borderTopColor: colors.dividerOnPrimary,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
