import type { SampleType } from '@/types/sample.types';

export const colors = {
  primary: '#023047',
  accent: '#FA8400',
  highlight: '#FFB603',
  controlSelected: '#0F7390',
  controlSelectedSurface: '#E8F4F8',
  background: '#FAFAF8',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F3',
  divider: '#DCE3E7',
  inputBorder: '#7A8B95',
  text: '#023047',
  textMuted: '#52636D',
  textOnPrimary: '#FFFFFF',
  textOnPrimaryMuted: '#8DC9E5',
  surfaceOnPrimary: 'rgba(255, 255, 255, 0.1)',
  dividerOnPrimary: 'rgba(255, 255, 255, 0.18)',
  inputBorderOnPrimary: 'rgba(255, 255, 255, 0.45)',
  successOnPrimary: '#3DDC84',
  success: '#1B7340',
  successSurface: '#E3F5EA',
  warning: '#8A5300',
  warningSurface: '#FFF3D1',
  error: '#C62828',
  errorSurface: '#FDECEC',
  scrim: 'rgba(1, 18, 28, 0.72)',
  photoBackdrop: '#01121C',
  illustrationAqua: '#219DBB',
} as const;

export const mapColors = {
  land: '#EFE9DA',
  water: '#C3DEEA',
  coast: '#8FB4C4',
  border: '#B9B09A',
  plainGround: '#EDF1F3',
  gridLine: 'rgba(2, 48, 71, 0.26)',
  /** Keeps the grid visible on a dark site map. */
  gridCasing: 'rgba(255, 255, 255, 0.35)',
  labelGround: 'rgba(255, 255, 255, 0.88)',
} as const;

export const sampleTypeColors: Record<SampleType, string> = {
  soil: '#9A5B13',
  rock: '#6A4C93',
  water: '#0B6FB8',
  sediment: '#4F772D',
  other: '#52636D',
};
