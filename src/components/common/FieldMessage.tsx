import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface FieldMessageProps {
  message: string;
  severity?: 'error' | 'warning';
}

export function FieldMessage({ message, severity = 'error' }: FieldMessageProps): ReactElement {
  return (
    <Row role="alert" aria-live="polite">
      <Icon name={severity} size={18} color={colors[severity]} />
      <AppText variant="secondary" color={colors[severity]} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
