import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScroll } from '@/components/common/FormScroll';
import { Screen, paddedContent } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import type { PositionTracker } from '@/services/location/positionTracker';
import { keepDraftWritten } from '@/stores/draftWriter';
import { createSampleFormStore } from '@/stores/sampleFormStore';
import type { SampleForm } from '@/types/sampleForm.types';

import { DepthFields } from './DepthFields';
import { FormTextField } from './FormTextField';
import { LeaveGuard } from './LeaveGuard';
import { ManualCoordinateFields } from './ManualCoordinateFields';
import { ObservationFields } from './ObservationFields';
import { PhotoField } from './PhotoField';
import { PositionCard } from './PositionCard';
import { QcFields } from './QcFields';
import { SampleIdField } from './SampleIdField';
import { SampleTypeField } from './SampleTypeField';
import { SaveActions } from './SaveActions';
import { StorageWarning } from './StorageWarning';

interface SampleFormViewProps {
  title: string;
  subtitle: string;
  initialForm: SampleForm;
  tracker: PositionTracker;
  /** The ID that "Save and next" stored just before this form opened. */
  previousSampleId: string | null;
  onNextForm: (form: SampleForm, savedSampleId: string) => void;
}

/** The form of Capture and Edit. Each part subscribes to its own slice of the store, so this never re-renders on input. */
export function SampleFormView({
  title,
  subtitle,
  initialForm,
  tracker,
  previousSampleId,
  onNextForm,
}: SampleFormViewProps): ReactElement {
  const services = useServices();
  const accuracyWarnM = useSetting('accuracyWarnM');
  const [store] = useState(() => createSampleFormStore(initialForm, tracker, accuracyWarnM));
  useEffect(() => store.followTracker(), [store]);
  useEffect(() => keepDraftWritten(services, store), [services, store]);

  return (
    <Screen>
      <ScreenHeader exit="close" title={title} subtitle={subtitle} />
      <FormScroll
        actions={<SaveActions store={store} previousSampleId={previousSampleId} onNextForm={onNextForm} />}
      >
        <PositionCard store={store} />
        <View style={paddedContent}>
          <StorageWarning store={store} />
          <ManualCoordinateFields store={store} />
          <SampleIdField store={store} />
          <SampleTypeField store={store} />
          {initialForm.sections.hasQc && <QcFields store={store} />}
          {initialForm.sections.hasDepth && <DepthFields store={store} />}
          <PhotoField store={store} />
          <FormTextField store={store} field="description" multiline />
          <ObservationFields store={store} />
          <FormTextField store={store} field="notes" multiline style={styles.notes} />
          {initialForm.sections.hasCollector && (
            <FormTextField store={store} field="collectedBy" autoCapitalize="words" />
          )}
        </View>
      </FormScroll>
      <LeaveGuard store={store} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 104 },
});
