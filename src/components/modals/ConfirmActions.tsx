import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonVariant } from '@/components/common/Button';
import { Row } from '@/components/common/Row';

interface ConfirmActionsProps {
  label: string;
  onConfirm: () => void;
  onCancel: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** Cancel and the main action of a dialog on one row, which leaves room for the keyboard. */
export function ConfirmActions({ onConfirm, onCancel, ...buttonProps }: ConfirmActionsProps): ReactElement {
  return (
    <Row>
      <Button variant="secondary" label="Cancel" onPress={onCancel} style={styles.cancel} />
      <Button {...buttonProps} onPress={onConfirm} style={styles.confirm} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 2, flexShrink: 1 },
});
