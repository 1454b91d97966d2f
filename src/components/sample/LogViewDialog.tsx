import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { Dialog } from '@/components/modals/Dialog';
import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { SampleOrder } from '@/types/repository.types';

import type { LogView } from './SampleLogList';

const ALL_TYPES_LABEL = 'All types';
const ORDER_LABELS: Record<SampleOrder, string> = { time: 'Newest first', id: 'By ID' };
const TYPE_CHOICES = [{ value: undefined, label: ALL_TYPES_LABEL }, ...listChoices(SAMPLE_TYPE_LABELS)];

export function describeLogView({ type, order }: LogView): string {
  return `${type ? `${SAMPLE_TYPE_LABELS[type]} only` : ALL_TYPES_LABEL} · ${ORDER_LABELS[order]}`;
}

interface LogViewDialogProps {
  initialView: LogView;
  onChange: (view: LogView) => void;
  onClose: () => void;
}

export function LogViewDialog({ initialView, onChange, onClose }: LogViewDialogProps): ReactElement {
  const [view, setView] = useState(initialView);

  function changeView(changes: Partial<LogView>): void {
    const newView = { ...view, ...changes };
    setView(newView);
    onChange(newView);
  }

  return (
    <Dialog title="Filter and sort" onDismiss={onClose} actions={<Button label="Done" onPress={onClose} />}>
      <ChoiceChips
        label="Show"
        choices={TYPE_CHOICES}
        value={view.type}
        onChange={(type) => changeView({ type })}
      />
      <ChoiceChips
        label="Sort"
        choices={listChoices(ORDER_LABELS)}
        value={view.order}
        onChange={(order) => changeView({ order })}
      />
    </Dialog>
  );
}
