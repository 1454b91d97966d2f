import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 375;

/** True on a small phone, where rows of controls tighten rather than wrap. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
