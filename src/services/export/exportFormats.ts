import type { ExportFormat, ExportRequest } from '@/types/export.types';

interface FormatDefinition {
  label: string;
  mimeType: string;
  /** The stored files that the format can embed for a photo. */
  photoSupport: 'originalOrThumbnail' | 'thumbnail' | 'none';
  /** For the size estimate: the typical size of a file without photos. */
  typicalSize: { baseBytes: number; bytesPerSample: number };
}

export const FORMAT_DEFINITIONS: Record<ExportFormat, FormatDefinition> = {
  kmz: {
    label: 'KMZ',
    mimeType: 'application/vnd.google-earth.kmz',
    photoSupport: 'originalOrThumbnail',
    typicalSize: { baseBytes: 3_000, bytesPerSample: 2_500 },
  },
  pdf: {
    label: 'PDF',
    mimeType: 'application/pdf',
    photoSupport: 'thumbnail',
    typicalSize: { baseBytes: 80_000, bytesPerSample: 6_000 },
  },
  xlsx: {
    label: 'Excel',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    photoSupport: 'none',
    typicalSize: { baseBytes: 9_000, bytesPerSample: 150 },
  },
  csv: {
    label: 'CSV',
    mimeType: 'text/csv',
    photoSupport: 'none',
    typicalSize: { baseBytes: 200, bytesPerSample: 200 },
  },
  geojson: {
    label: 'GeoJSON',
    mimeType: 'application/geo+json',
    photoSupport: 'none',
    typicalSize: { baseBytes: 100, bytesPerSample: 480 },
  },
};

/** The stored file that a request embeds for each photo; null when it embeds none. */
export function getPhotoVariant({
  format,
  includePhotos,
  hasSmallPhotos,
}: Pick<ExportRequest, 'format' | 'includePhotos' | 'hasSmallPhotos'>): 'original' | 'thumbnail' | null {
  const { photoSupport } = FORMAT_DEFINITIONS[format];
  if (!includePhotos || photoSupport === 'none') return null;
  return photoSupport === 'thumbnail' || hasSmallPhotos ? 'thumbnail' : 'original';
}
