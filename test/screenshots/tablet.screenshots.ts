import { captureTours } from './captureTours';

captureTours('tablet', { width: 820, height: 1180 }, { isMainOnly: true });
