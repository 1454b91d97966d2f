import { useEffect, useState } from 'react';

import type { AppServices } from '@/contexts/ServicesContext';
import { createServiceContext } from '@/services/serviceContext';
import { loadSettings } from '@/services/settings/settingsService';
import { detectFullStorage } from '@/services/storage/storageErrors';
import { createOverlayStore } from '@/stores/overlayStore';
import { createSettingsStore } from '@/stores/settingsStore';
import type { PlatformServices } from '@/types/platform.types';
import { getUserMessage } from '@/utils/errors';

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; services: AppServices; launchTimeMs: number }
  | { status: 'failed'; cause: string };

async function openServices(platform: PlatformServices): Promise<Startup> {
  const launchTimeMs = Date.now();
  try {
    await detectFullStorage(platform.fileStorage, () => platform.repository.open());
    const context = createServiceContext(platform);
    const settingsStore = createSettingsStore(context, await loadSettings(context));

    return {
      status: 'ready',
      launchTimeMs,
      services: { ...context, settingsStore, overlayStore: createOverlayStore() },
    };
  } catch (error) {
    const cause = getUserMessage(
      error,
      'The database is in use or cannot be read. If Retry fails, restart the phone.',
    );
    return { status: 'failed', cause };
  }
}

export function useStartup(platform: PlatformServices): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const isOpening = startup.status === 'opening';

  useEffect(() => {
    if (isOpening) void openServices(platform).then(setStartup);
  }, [isOpening, platform]);

  return { startup, retryStartup: () => setStartup({ status: 'opening' }) };
}
