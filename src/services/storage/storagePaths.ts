export const PHOTO_DIRECTORY = 'photos';
export const TEMPORARY_DIRECTORY = 'tmp';
export const EXPORT_DIRECTORY = 'exports';
/** The version in the name makes an update with new tiles copy them again. */
export const WORLD_TILES_PATH = 'basemap/world-v1.pmtiles';

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** The 480 px copy beside the photo at `photoPath`. */
export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}

export function getTemporaryPath(uniqueName: string): string {
  return `${TEMPORARY_DIRECTORY}/${uniqueName}`;
}

/** Holds every exported file of one project, so that they are deleted with it. */
export function getProjectExportDirectory(projectId: string): string {
  return `${EXPORT_DIRECTORY}/${projectId}`;
}
