import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useFormLookup } from '@/hooks/useFormLookup';
import { loadObservationSuggestions } from '@/services/samples/observationSuggestions';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { spacing } from '@/theme/metrics';
import { OBSERVATION_FIELDS } from '@/types/sample.types';

import { SuggestedTextField } from './SuggestedTextField';

export function ObservationFields({ store }: SampleFormProps): ReactElement {
  const suggestions = useFormLookup(store, loadObservationSuggestions) ?? {};
  // Chips need the full width; without any, the fields pair up.
  const cellStyle = Object.keys(suggestions).length > 0 ? styles.wideCell : styles.halfCell;
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        Observations
      </AppText>
      <View style={styles.grid}>
        {OBSERVATION_FIELDS.map((field) => (
          <View key={field} style={cellStyle}>
            <SuggestedTextField store={store} field={field} suggestions={suggestions[field]} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  wideCell: { width: '100%' },
});
