import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/common/ActionBar';
import { Screen, paddedContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { usePositionTracker } from '@/hooks/usePositionTracker';
import { useSetting } from '@/hooks/useSetting';
import { keepDraftWritten } from '@/stores/draftWriter';
import { createSampleFormStore } from '@/stores/sampleFormStore';
import { spacing } from '@/theme/metrics';
import type { SampleForm } from '@/types/sampleForm.types';

import { FormTextField } from './FormTextField';
import { LeaveGuard } from './LeaveGuard';
import { ManualCoordinateFields } from './ManualCoordinateFields';
import { ObservationFields } from './ObservationFields';
import { PhotoField } from './PhotoField';
import { PositionCard } from './PositionCard';
import { SampleIdField } from './SampleIdField';
import { SampleTypeField } from './SampleTypeField';
import { SaveActions } from './SaveActions';
import { StorageWarning } from './StorageWarning';

interface SampleFormViewProps {
  title: string;
  subtitle: string;
  initialForm: SampleForm;
}

/** The form of Capture and Edit. Each part subscribes to its own slice of the store, so this never re-renders on input. */
export function SampleFormView({ title, subtitle, initialForm }: SampleFormViewProps): ReactElement {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const accuracyWarnM = useSetting('accuracyWarnM');
  const isFocused = useIsFocused();
  const tracker = usePositionTracker({
    isEnabled: isFocused && initialForm.mode === 'capture',
    shouldRequestPermission: true,
  });
  const [store] = useState(() => createSampleFormStore(initialForm, tracker, accuracyWarnM));
  useEffect(() => keepDraftWritten(services, store), [services, store]);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  return (
    <Screen>
      <ScreenHeader exit="close" title={title} subtitle={subtitle} />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={actionBarHeight + spacing.xl}
        bounces={false}
        style={styles.scroll}
      >
        <PositionCard store={store} />
        <View style={paddedContent}>
          <StorageWarning store={store} />
          <ManualCoordinateFields store={store} />
          <SampleIdField store={store} />
          <SampleTypeField store={store} />
          <PhotoField store={store} />
          <FormTextField store={store} field="description" multiline />
          <ObservationFields store={store} />
          <FormTextField store={store} field="notes" multiline style={styles.notes} />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}>
          <SaveActions store={store} />
        </ActionBar>
      </KeyboardStickyView>
      <LeaveGuard store={store} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  notes: { minHeight: 104 },
});
