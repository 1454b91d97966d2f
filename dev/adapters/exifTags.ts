import { type ExpandedTags, load } from 'exifreader';

import type { ExifTags } from '@/types/photo.types';
import { getErrorMessage } from '@/utils/errors';

// exifreader throws these for a file that has no metadata or is not an image.
const NO_METADATA_MESSAGES = ['No Exif data', 'Invalid image format'];

/** Latitude and longitude are unsigned decimal degrees; the Ref tags carry the hemisphere. */
function flattenTags(exif: NonNullable<ExpandedTags['exif']>): ExifTags {
  const tags = {
    GPSLatitude: exif.GPSLatitude && Number(exif.GPSLatitude.description),
    GPSLatitudeRef: exif.GPSLatitudeRef?.value[0],
    GPSLongitude: exif.GPSLongitude && Number(exif.GPSLongitude.description),
    GPSLongitudeRef: exif.GPSLongitudeRef?.value[0],
    DateTimeOriginal: exif.DateTimeOriginal?.value[0],
    OffsetTimeOriginal: exif.OffsetTimeOriginal?.value[0],
  };
  return Object.fromEntries(Object.entries(tags).filter(([, value]) => value !== undefined));
}

/** The EXIF tags of `file` in expo-image-picker's flat shape, or null when it has none. */
export async function readExifTags(file: Blob): Promise<ExifTags | null> {
  try {
    const { exif } = load(await file.arrayBuffer(), { expanded: true, excludeTags: { xmp: true } });
    return exif ? flattenTags(exif) : null;
  } catch (error) {
    if (NO_METADATA_MESSAGES.includes(getErrorMessage(error))) return null;
    throw error;
  }
}
