import type { ComponentType } from 'react';

import type { FileStorage } from './fileStorage.types';
import type { Coordinates } from './geo.types';
import type { LocationPermission, PositionReading } from './location.types';
import type { MapRendererProps } from './map.types';
import type { ImageSize, PhotoPickResult, PickedPhoto } from './photo.types';
import type { SqlConnection, SurveyRepository } from './repository.types';

export type Unsubscribe = () => void;

export interface GeolocationClient {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt for foreground location. */
  requestPermission(): Promise<LocationPermission>;
  isServiceEnabled(): Promise<boolean>;
  /** Emits about once a second. No reading follows an error; the caller starts a new watch. */
  watchPosition(
    onReading: (reading: PositionReading) => void,
    onError: (error: Error) => void,
  ): Promise<Unsubscribe>;
  /** Degrees clockwise from true north that the top of the phone points to; null while that is unknown. */
  watchHeading(onHeading: (heading: number | null) => void): Promise<Unsubscribe>;
}

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** Some system pickers ignore `selectionLimit` and return more photos. */
  choosePhotos(selectionLimit: number): Promise<PhotoPickResult>;
  /** What a picker returned after the system had killed the app. Best effort; a result is returned once. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}

export interface PickedDocument {
  name: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
  /** Copies the file into private storage without loading it into memory. Called at most once. */
  copyTo(targetPath: string): Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type, since providers report unreliable MIME types. Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export type ReadOnlyDatabase = Pick<SqlConnection, 'executeQuery' | 'close'>;

interface TranscodeRequest {
  /** A picker's URI, or `FileStorage.resolveUri` of a stored file. The source is left in place. */
  sourceUri: string;
  outputPath: string;
  /** Null keeps the full size. A smaller image is never enlarged. */
  maxEdgePx: number | null;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG with no EXIF segment and returns its size. */
  transcodeToJpeg(request: TranscodeRequest): Promise<ImageSize>;
}

export interface PdfPageLayout {
  widthPt: number;
  heightPt: number;
  /** The HTML declares the same margin in its `@page` rule, which Android reads and iOS ignores. */
  marginPt: number;
}

export interface PdfRenderer {
  /** The caller runs one render at a time, under a timeout. */
  renderPdf(html: string, pageLayout: PdfPageLayout, outputPath: string): Promise<void>;
}

export interface FileSharer {
  /** Resolves alike whether the user sent the file or closed the sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /**
   * Asks for a directory and copies the file there, never replacing an existing file.
   * Null where the share sheet already offers a local target.
   */
  saveToDevice: ((path: string, mimeType: string) => Promise<'saved' | 'cancelled'>) | null;
}

export interface ReverseGeocoder {
  lookUpPlaceName(coordinates: Coordinates): Promise<string | null>;
}

export interface NetworkMonitor {
  /** Reports the current state soon after the call, then each change. Makes no request. */
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface BundledAssets {
  /** Copies the world tile set that ships with the app to `targetPath`, replacing any file there. */
  copyWorldTiles(targetPath: string): Promise<void>;
}

export type HapticKind = 'success' | 'error';

export type SettingsPage = 'app' | 'location';

export interface DeviceControls {
  appVersion: string;
  /** ISO 3166-1 alpha-2 code of the device's region. */
  regionCode: string | null;
  generateUuid(): string;
  playHaptic(kind: HapticKind): Promise<void>;
  /** "app" has this app's permissions; "location" has the phone's location switch. */
  openSystemSettings(page: SettingsPage): Promise<void>;
  /** The screen stays on while any `tag` is active. Tags are not counted. */
  setKeepAwake(tag: string, isActive: boolean): Promise<void>;
}

/** Mounted only while a date is being chosen. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface PlatformServices {
  repository: SurveyRepository;
  fileStorage: FileStorage;
  /** Opens the existing SQLite file at the FileStorage `path`. Statements that write are rejected. */
  openReadOnlyDatabase(path: string): Promise<ReadOnlyDatabase>;
  geolocation: GeolocationClient;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  imageProcessor: ImageProcessor;
  pdfRenderer: PdfRenderer;
  fileSharer: FileSharer;
  /** Null where no place-name provider exists. */
  reverseGeocoder: ReverseGeocoder | null;
  device: DeviceControls;
  networkMonitor: NetworkMonitor;
  bundledAssets: BundledAssets;
  /** Fills its parent. */
  MapRenderer: ComponentType<MapRendererProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
