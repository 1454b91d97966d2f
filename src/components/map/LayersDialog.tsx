import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Dialog } from '@/components/modals/Dialog';
import { SiteMapChoices } from '@/components/siteMaps/SiteMapChoices';
import { PIN_KIND_LABELS } from '@/services/map/mapPins';
import { getPinColors } from '@/services/map/overlays';
import type { MapStore } from '@/stores/mapStore';
import { colors } from '@/theme/colors';
import type { PinKind } from '@/types/map.types';
import type { SiteMap } from '@/types/siteMap.types';

interface LayersDialogProps {
  store: MapStore;
  /** The kinds that the project has pins of. */
  kinds: Set<PinKind>;
  onSiteMapChosen: (siteMap: SiteMap) => void;
  onClose: () => void;
}

export function LayersDialog({ store, kinds, onSiteMapChosen, onClose }: LayersDialogProps): ReactElement {
  const hiddenKinds = useStore(store, (state) => state.hiddenKinds);
  const areLabelsVisible = useStore(store, (state) => state.areLabelsVisible);
  const setKindVisible = (kind: PinKind, isVisible: boolean): void =>
    store.setState({
      hiddenKinds: isVisible ? hiddenKinds.filter((hidden) => hidden !== kind) : [...hiddenKinds, kind],
    });

  return (
    <Dialog title="Layers" onDismiss={onClose} actions={<Button label="Done" onPress={onClose} />}>
      <View style={styles.pinLayers}>
        {(Object.keys(PIN_KIND_LABELS) as PinKind[])
          .filter((kind) => kinds.has(kind))
          .map((kind) => {
            const { color, strokeColor } = getPinColors({ kind, isQc: false });
            return (
              <Row key={kind}>
                <View style={[styles.swatch, { backgroundColor: color, borderColor: strokeColor }]} />
                <View style={styles.switch}>
                  <SwitchRow
                    label={PIN_KIND_LABELS[kind]}
                    value={!hiddenKinds.includes(kind)}
                    onChange={(isVisible) => setKindVisible(kind, isVisible)}
                  />
                </View>
              </Row>
            );
          })}
        <SwitchRow
          label="Labels"
          value={areLabelsVisible}
          onChange={(value) => store.setState({ areLabelsVisible: value })}
        />
      </View>
      <SiteMapChoices onChosen={onSiteMapChosen} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pinLayers: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  swatch: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
  switch: { flex: 1 },
});
