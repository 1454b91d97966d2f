import { captureTours } from './captureTours';

captureTours('small', { width: 320, height: 568 });
