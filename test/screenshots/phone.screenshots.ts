import { captureTours } from './captureTours';

captureTours('phone', { width: 390, height: 844 });
