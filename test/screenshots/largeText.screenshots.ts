import { captureTours } from './captureTours';

captureTours('largeText', { width: 390, height: 844 }, { textScale: 1.5, isMainOnly: true });
