import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { QueryState } from '@/hooks/useQuery';

import { Button } from './Button';
import { toneTextColors, type Tone } from './Card';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  tone?: Tone;
}

/** The loading and error states of a query that has no data yet. */
export function QueryFallback({ query, tone = 'light' }: QueryFallbackProps): ReactElement {
  if (query.errorMessage === null) {
    return (
      <ActivityIndicator aria-label="Loading" color={toneTextColors[tone].muted} style={styles.spinner} />
    );
  }
  return (
    <EmptyState
      icon="error-outline"
      tone={tone}
      title="This could not be loaded"
      message={query.errorMessage}
    >
      <Button label="Retry" icon="refresh" onPress={query.reload} />
    </EmptyState>
  );
}

/** A whole screen for a query that has no data yet. */
export function QueryFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
