import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Shown in place of the whole app, on the navy root. */
export function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps): ReactElement {
  return (
    <EmptyState tone="onPrimary" icon="error-outline" title={title} message={message}>
      <Button icon="refresh" label={actionLabel} onPress={onAction} />
    </EmptyState>
  );
}
