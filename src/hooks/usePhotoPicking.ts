import { useState } from 'react';

import type { BannerProps } from '@/components/common/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { attachPhotos, countFreePhotoSlots } from '@/stores/attachPhotos';
import { writeDraft } from '@/stores/draftWriter';
import type { SampleFormStore } from '@/stores/sampleFormStore';
import type { PhotoPickResult } from '@/types/photo.types';

import { useDialogs } from './useDialogs';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useSetting } from './useSetting';

type PhotoSource = 'camera' | 'gallery';

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Camera access is off. Allow it to photograph samples.',
  gallery: 'Photo access is off. Allow it to attach pictures from your gallery.',
};

interface PhotoPicking {
  pickPhotos: (source: PhotoSource) => void;
  /** Why the last pick added fewer photos than the user chose. */
  notices: BannerProps[];
}

export function usePhotoPicking(store: SampleFormStore): PhotoPicking {
  const services = useServices();
  const { runAction } = useDialogs();
  const openSystemSettings = useOpenSystemSettings();
  const photoQuality = useSetting('photoQuality');
  const [notices, setNotices] = useState<BannerProps[]>([]);

  async function openPicker(source: PhotoSource): Promise<PhotoPickResult> {
    if (store.getState().form.isPickerOpen) return { status: 'cancelled' };
    // Opening a picker is input: it fixes the position before the app goes to the background.
    store.applyInput({ isPickerOpen: true });
    try {
      // Android can kill the app while a picker is open.
      await writeDraft(services, store);
      return await (source === 'camera'
        ? services.photoPicker.takePhoto()
        : services.photoPicker.choosePhotos(countFreePhotoSlots(store.getState())));
    } finally {
      store.applyInput({ isPickerOpen: false });
    }
  }

  async function pickAndAttach(source: PhotoSource): Promise<void> {
    setNotices([]);
    const result = await openPicker(source);
    if (result.status === 'denied') {
      const action = { label: 'Settings', onPress: () => openSystemSettings('app') };
      setNotices([{ icon: 'no-photography', message: DENIED_MESSAGES[source], action }]);
    } else if (result.status === 'picked') {
      const messages = await attachPhotos(services, store, result.photos, photoQuality);
      setNotices(messages.map((message) => ({ message })));
    }
  }

  return {
    pickPhotos: (source) => runAction(`The ${source} could not be opened`, () => pickAndAttach(source)),
    notices,
  };
}
