import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ViewSize } from '@/types/map.types';

interface MeasuredViewProps {
  /** Called once the size is known. */
  children: (size: ViewSize) => ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Fills its parent and clips its content. */
export function MeasuredView({ children, style, testID }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  return (
    <View
      testID={testID}
      style={[styles.view, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen lower in the stack can be laid out with no size.
        const isChanged = layout.width !== size?.width || layout.height !== size.height;
        if (isChanged && layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
});
