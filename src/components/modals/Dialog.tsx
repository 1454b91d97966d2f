import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface DialogProps {
  title: string;
  /** Runs on the Android back gesture, on the screen reader's escape gesture and on a tap outside. */
  onDismiss: () => void;
  /** Ignores taps outside, which would lose typed text or stop work in progress. */
  isPersistent?: boolean;
  /** Buttons, which stay visible while the content scrolls. */
  actions?: ReactNode;
  children?: ReactNode;
}

/**
 * A centred dialog over a dimmed screen. Open it with `useDialogs().showDialog`, which mounts it at the root.
 * It is not a native Modal: iOS drops a picker, share sheet or second Modal presented while one is closing.
 */
export function Dialog({
  title,
  onDismiss,
  isPersistent = false,
  actions,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();

  // BackHandler calls the newest listener first, so subscribing again would put a covered dialog ahead of the top one.
  const dismissDialog = useEffectEvent(onDismiss);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissDialog();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      {!isPersistent && (
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      )}
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.dialog,
          { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  scroll: { flexGrow: 0 },
  content: { padding: 20, paddingBottom: spacing.sm, gap: spacing.md },
  actions: { paddingTop: spacing.sm, paddingHorizontal: 20, paddingBottom: spacing.lg, gap: spacing.sm },
});
