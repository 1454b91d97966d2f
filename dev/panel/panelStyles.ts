import type { CSSProperties } from 'react';

import { colors } from '@/theme/colors';

const control: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: 34,
  padding: '0 8px',
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: 6,
  background: colors.surface,
  color: colors.text,
  font: 'inherit',
};

export const panelStyles = {
  page: {
    display: 'flex',
    boxSizing: 'border-box',
    height: '100vh',
    alignItems: 'safe center',
    justifyContent: 'center',
    gap: 24,
    padding: '16px 0',
    overflow: 'auto',
    background: colors.divider,
    color: colors.text,
    font: '14px/1.4 system-ui, sans-serif',
  },
  phoneFrame: {
    flex: 'none',
    width: 390,
    height: 844,
    border: `8px solid ${colors.photoBackdrop}`,
    borderRadius: 28,
    background: colors.primary,
  },
  panel: { display: 'grid', gap: 8, width: 290, padding: 16, borderRadius: 8, background: colors.background },
  title: { margin: 0, fontSize: 20 },
  heading: { margin: '12px 0 0', fontSize: 15 },
  hint: { margin: 0, fontSize: 13, color: colors.textMuted },
  field: { display: 'flex', alignItems: 'center', justifyContent: 'space-between' },
  input: { ...control, width: 184 },
  buttonRow: { display: 'flex', gap: 8 },
  button: { ...control, flex: 1, cursor: 'pointer' },
  dangerButton: { ...control, color: colors.error, cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
