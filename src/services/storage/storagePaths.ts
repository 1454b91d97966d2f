export const PHOTO_DIRECTORY = 'photos';
export const TEMPORARY_DIRECTORY = 'tmp';
export const EXPORT_DIRECTORY = 'exports';
export const SITE_MAP_DIRECTORY = 'maps';
/** Photos found beside a new database. Clean-up never touches it. */
export const RECOVERED_DIRECTORY = 'recovered';
/** The version in the name makes an update with new tiles copy them again. */
export const WORLD_TILES_PATH = 'basemap/world-v1.pmtiles';

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** The 480 px copy beside the photo at `photoPath`. */
export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}

export function isThumbnailPath(path: string): boolean {
  return path.endsWith('.thumb.jpg');
}

/** The photo and its thumbnail. */
export function listPhotoFilePaths(photoPath: string): string[] {
  return [photoPath, getThumbnailPath(photoPath)];
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getTemporaryPath(uniqueName: string): string {
  return `${TEMPORARY_DIRECTORY}/${uniqueName}`;
}

/** Holds every exported file of one project, so that they are deleted with it. */
export function getProjectExportDirectory(projectId: string): string {
  return `${EXPORT_DIRECTORY}/${projectId}`;
}
