import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { useServices } from '@/contexts/ServicesContext';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { logError } from '@/utils/errors';
import { formatByteSize } from '@/utils/text';

const LOW_STORAGE_BYTES = 200_000_000;

/** Warns when the draft cannot be written, or free space is low. Free space is read again after each photo. */
export function StorageWarning({ store }: SampleFormProps): ReactElement | null {
  const { fileStorage } = useServices();
  const [freeBytes, setFreeBytes] = useState(Infinity);
  const draftError = useStore(store, (state) => state.draftError);
  const photoCount = useStore(store, ({ form }) => form.photos.length);

  useEffect(() => {
    fileStorage.getFreeBytes().then(setFreeBytes, (error: unknown) => logError('getFreeBytes', error));
  }, [fileStorage, photoCount]);

  if (draftError !== null) return <Banner icon="storage" message={`No draft is being kept. ${draftError}`} />;
  if (freeBytes >= LOW_STORAGE_BYTES) return null;
  const remainder = freeBytes < 1e6 ? 'Less than 1 MB' : `Only ${formatByteSize(freeBytes)}`;
  return (
    <Banner
      icon="storage"
      message={`${remainder} of storage is left. Free up space before taking more photos.`}
    />
  );
}
