import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colors } from '@/theme/colors';
import type { RootStackParamList } from '@/types/navigation.types';

import { HomeTabs } from './HomeTabs';
import { AboutScreen } from './screens/AboutScreen';
import { CaptureScreen } from './screens/CaptureScreen';
import { EditSampleScreen } from './screens/EditSampleScreen';
import { ExportScreen } from './screens/ExportScreen';
import { ImportPlanScreen } from './screens/ImportPlanScreen';
import { MapScreen } from './screens/MapScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { PlanScreen } from './screens/PlanScreen';
import { ProjectDetailScreen } from './screens/ProjectDetailScreen';
import { ProjectOptionsScreen } from './screens/ProjectOptionsScreen';
import { SampleDetailScreen } from './screens/SampleDetailScreen';
import { SiteMapsScreen } from './screens/SiteMapsScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.primary } };

// From iOS 26 a rightward drag anywhere on a screen goes back. This limits the gesture to the screen's edge.
const PANNABLE_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** `onReady` runs once the first screen is up. */
export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  return (
    <NavigationContainer onReady={onReady} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="ProjectOptions" component={ProjectOptionsScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="SampleDetail" component={SampleDetailScreen} />
        <Stack.Screen name="EditSample" component={EditSampleScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ ...PANNABLE_SCREEN_OPTIONS, animation: 'fade' }}
        />
        <Stack.Screen name="Map" component={MapScreen} options={PANNABLE_SCREEN_OPTIONS} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="ImportPlan" component={ImportPlanScreen} />
        <Stack.Screen name="SiteMaps" component={SiteMapsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
