import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { TOUCH_TARGET, contentColumn, floatingShadow, spacing } from '@/theme/metrics';

const TOAST_DURATION_MS = 2500;

function Toast(): ReactElement | null {
  const { overlayStore } = useServices();
  const toast = useStore(overlayStore, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => overlayStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [overlayStore, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Banner severity="success" message={toast.message} style={[contentColumn, floatingShadow]} />
    </View>
  );
}

/**
 * Draws the open dialogs and the toast above `children`. Only the top layer is visible to screen readers.
 * A collapsable layer would be a native view only while `aria-hidden` is true, so each dialog would detach and
 * reattach the navigator, and Android would destroy the fragments of its screens.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const dialogs = useStore(useServices().overlayStore, (state) => state.dialogs);
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={dialogs.length > 0} style={styles.fill}>
        {children}
      </View>
      {dialogs.map(({ id, element }, index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < dialogs.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', left: TOUCH_TARGET, right: TOUCH_TARGET, pointerEvents: 'none' },
});
