import type { ReverseGeocoder } from '@/types/platform.types';

import { isNetworkConnected } from './networkMonitor';

const FAKE_PLACE_NAME = 'Kalgoorlie, Western Australia';

export const reverseGeocoder: ReverseGeocoder = {
  async lookUpPlaceName() {
    if (!isNetworkConnected()) {
      throw new Error('lookUpPlaceName failed: the network is offline');
    }
    return FAKE_PLACE_NAME;
  },
};
