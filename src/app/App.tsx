import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/modals/OverlayHost';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import { recoverAfterLaunch } from '@/services/recovery/recoverAfterLaunch';
import { colors } from '@/theme/colors';
import { bundledFonts } from '@/theme/fonts';
import type { PlatformServices } from '@/types/platform.types';
import { logError } from '@/utils/errors';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { FailureScreen } from './screens/FailureScreen';

SplashScreen.preventAutoHideAsync().catch((error: unknown) => logError('preventAutoHideAsync', error));

function AppContent({ platform }: { platform: PlatformServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(bundledFonts);
  const { startup, retryStartup } = useStartup(platform);
  // Without its fonts the app is still usable in the system typeface.
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'opening';

  useEffect(() => {
    if (fontError) logError('useFonts', fontError);
    if (isReady) SplashScreen.hide();
  }, [fontError, isReady]);

  if (!isReady) return null;
  if (startup.status === 'failed') {
    return (
      <FailureScreen
        title="Your samples could not be opened"
        message={`${startup.cause} Nothing has been erased.`}
        actionLabel="Retry"
        onAction={retryStartup}
      />
    );
  }
  const { services, launchTimeMs } = startup;
  const startRecovery = (): void =>
    void recoverAfterLaunch(services, launchTimeMs, services.settingsStore.getState().settings.photoQuality);
  return (
    <ServicesContext value={services}>
      <ErrorBoundary onRestart={() => services.overlayStore.setState({ dialogs: [] })}>
        <OverlayHost>
          <RootNavigator onReady={startRecovery} />
        </OverlayHost>
      </ErrorBoundary>
    </ServicesContext>
  );
}

export function App({ platform }: { platform: PlatformServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <AppContent platform={platform} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primary },
});
