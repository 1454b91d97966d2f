import type { ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = 8;

/** The smallest control that a gloved thumb hits reliably. */
export const TOUCH_TARGET = 48;

/** Keeps lines readable and controls in reach on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const floatingShadow: ViewStyle = { boxShadow: '0 2px 6px rgba(1, 18, 28, 0.3)' };
