import { useServices } from '@/contexts/ServicesContext';
import { importSiteMap } from '@/services/siteMaps/importSiteMap';
import { deleteSiteMap } from '@/services/siteMaps/siteMaps';
import type { SiteMap } from '@/types/siteMap.types';
import { formatByteSize } from '@/utils/text';

import { useDialogs } from './useDialogs';
import { useJobRunner } from './useJobRunner';

interface SiteMapActions {
  /** Picks a tile file, imports it and chooses it. */
  addMap: () => void;
  /** Null shows only the world map. */
  chooseMap: (siteMap: SiteMap | null) => void;
  /** Asks first. */
  deleteMap: (siteMap: SiteMap) => void;
}

/** `onChosen` runs once an added or chosen map has been stored as the chosen one. */
export function useSiteMapActions(onChosen?: (siteMap: SiteMap) => void): SiteMapActions {
  const services = useServices();
  const { askQuestion, runAction, showToast } = useDialogs();
  const runJob = useJobRunner();
  const { settingsStore } = services;

  function chooseMap(siteMap: SiteMap | null): void {
    runAction('The map could not be chosen', async () => {
      await settingsStore.getState().updateSettings({ siteMapId: siteMap?.id ?? null });
      if (siteMap) onChosen?.(siteMap);
    });
  }

  async function pickAndImport(): Promise<void> {
    const pickedDocument = await services.documentPicker.pickDocument();
    if (!pickedDocument) return;
    const siteMap = await runJob('Adding the map…', () => importSiteMap(services, pickedDocument), {
      isCancellable: false,
    });
    if (!siteMap) return;
    showToast('Map added');
    chooseMap(siteMap);
  }

  async function confirmAndDelete(siteMap: SiteMap): Promise<void> {
    const isConfirmed = await askQuestion({
      title: 'Delete this map?',
      message: `“${siteMap.name}” (${formatByteSize(siteMap.sizeBytes)}) is removed from Lithopin. Your samples and the file you added it from are kept.`,
      answers: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return;
    const { settings, updateSettings } = settingsStore.getState();
    if (settings.siteMapId === siteMap.id) await updateSettings({ siteMapId: null });
    await deleteSiteMap(services, siteMap);
    showToast('Map deleted');
  }

  return {
    addMap: () => runAction('The map was not added', pickAndImport),
    chooseMap,
    deleteMap: (siteMap) => runAction('The map was not deleted', () => confirmAndDelete(siteMap)),
  };
}
