import type { PositionTracker } from '@/services/location/positionTracker';

import { useDialogs } from './useDialogs';
import { useOpenSystemSettings } from './useOpenSystemSettings';

/** Returns a function that shows the permission prompt, or the system settings once the prompt has been answered. */
export function useEnableLocation(tracker: PositionTracker): () => void {
  const { runAction } = useDialogs();
  const openSystemSettings = useOpenSystemSettings();
  return () => {
    const { access } = tracker.store.getState();
    if (access === 'undetermined') runAction('Location could not be switched on', tracker.requestPermission);
    else openSystemSettings(access === 'disabled' ? 'location' : 'app');
  };
}
