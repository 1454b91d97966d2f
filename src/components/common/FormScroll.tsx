import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

import { ActionBar } from './ActionBar';

/** A form above its action bar. The bar rides on the keyboard, and the focused field stays above the bar. */
export function FormScroll({ actions, children }: { actions: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={actionBarHeight + spacing.xl}
        bounces={false}
        style={styles.scroll}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}>
          {actions}
        </ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
});
