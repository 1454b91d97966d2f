import type { ReverseGeocoder } from '@/types/platform.types';

import { getScenario } from '../scenario';

const FAKE_PLACE_NAME = 'Kalgoorlie, Western Australia';

export const reverseGeocoder: ReverseGeocoder = {
  async lookUpPlaceName() {
    if (getScenario('network') === 'offline' || !navigator.onLine) {
      throw new Error('lookUpPlaceName failed: the network is offline');
    }
    return FAKE_PLACE_NAME;
  },
};
