import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Dialog } from '@/components/modals/Dialog';
import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { MapStore } from '@/stores/mapStore';
import { colors, sampleTypeColors } from '@/theme/colors';
import { SAMPLE_TYPES, type SampleType } from '@/types/sample.types';

export function LayersDialog({ store, onClose }: { store: MapStore; onClose: () => void }): ReactElement {
  const { hiddenTypes, areLabelsVisible } = useStore(store);
  const setTypeVisible = (type: SampleType, isVisible: boolean): void =>
    store.setState({
      hiddenTypes: isVisible ? hiddenTypes.filter((hidden) => hidden !== type) : [...hiddenTypes, type],
    });

  return (
    <Dialog title="Layers" onDismiss={onClose} actions={<Button label="Done" onPress={onClose} />}>
      <View>
        {SAMPLE_TYPES.map((type) => (
          <Row key={type}>
            <View style={[styles.swatch, { backgroundColor: sampleTypeColors[type] }]} />
            <View style={styles.switch}>
              <SwitchRow
                label={SAMPLE_TYPE_LABELS[type]}
                value={!hiddenTypes.includes(type)}
                onChange={(isVisible) => setTypeVisible(type, isVisible)}
              />
            </View>
          </Row>
        ))}
        <View style={styles.section}>
          <SwitchRow
            label="Labels"
            value={areLabelsVisible}
            onChange={(value) => store.setState({ areLabelsVisible: value })}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderRadius: 8 },
  switch: { flex: 1 },
  section: { borderTopWidth: 1, borderTopColor: colors.divider },
});
