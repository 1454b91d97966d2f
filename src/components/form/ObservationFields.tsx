import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { spacing } from '@/theme/metrics';
import { OBSERVATION_FIELDS } from '@/types/sample.types';

import { FormTextField } from './FormTextField';

export function ObservationFields({ store }: SampleFormProps): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        Observations
      </AppText>
      <View style={styles.grid}>
        {OBSERVATION_FIELDS.map((field) => (
          <FormTextField key={field} store={store} field={field} containerStyle={styles.cell} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
