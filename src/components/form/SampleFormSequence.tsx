import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { usePositionTracker } from '@/hooks/usePositionTracker';
import type { SampleForm } from '@/types/sampleForm.types';

import { SampleFormView } from './SampleFormView';

interface SampleFormSequenceProps {
  title: string;
  subtitle: string;
  initialForm: SampleForm;
}

/** Shows one form after another through "Save and next". They share a tracker, so the next one already has a fix. */
export function SampleFormSequence({ title, subtitle, initialForm }: SampleFormSequenceProps): ReactElement {
  const isFocused = useIsFocused();
  const tracker = usePositionTracker({
    isEnabled: isFocused && initialForm.mode === 'capture',
    shouldRequestPermission: true,
  });
  const [current, setCurrent] = useState({ form: initialForm, previousSampleId: null as string | null });
  return (
    <SampleFormView
      key={current.form.sampleUuid}
      title={title}
      subtitle={subtitle}
      initialForm={current.form}
      tracker={tracker}
      previousSampleId={current.previousSampleId}
      onNextForm={(form, previousSampleId) => setCurrent({ form, previousSampleId })}
    />
  );
}
