import type { ComponentType, Ref } from 'react';
import type { Coordinates } from '@domain/geography';
import type { IconComponent } from '@/components/display/Icon';
import type { Appearance } from '@/components/display/StatusChip';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  createSocket(url: string, protocols: string[]): WebSocket;
}

export type PhotoSource = 'camera' | 'gallery';

/** Compressed photos that survive a restart. A photo's id is also the `clientId` of its upload. */
export interface PhotoLibrary {
  /** Returns the ids of the stored photos, which is none if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'denied'>;
  /** Returns the photos that were taken while Android killed the app behind the camera. */
  recoverPhotos(): Promise<string[]>;
  getPhotoUri(photoId: string): string;
  /** Returns the `file` part of a multipart request, or undefined if the photo is gone. */
  getUploadPart(photoId: string): Blob | undefined;
  listPhotoIds(): string[];
  deletePhoto(photoId: string): void;
}

export interface MapMarker extends Coordinates, Appearance {
  id: string;
  title: string;
  caption: string;
  /** Replaces `caption` where there is room for more. */
  description?: string;
  isStale?: boolean;
  onPress?(): void;
}

export interface MapLandmark extends Coordinates {
  id: string;
  name: string;
  icon: IconComponent;
  /** Distances are drawn from this landmark. */
  isOrigin?: boolean;
}

/** The map fills its parent. */
export interface MapProps {
  label: string;
  /** At least one, the most important first. */
  markers: MapMarker[];
  landmarks: MapLandmark[];
  /** Allows panning and zooming. */
  isInteractive?: boolean;
}

export interface ViewfinderHandle {
  /** Returns the id of the photo in the `PhotoLibrary`, or undefined if none was taken. */
  takePhoto(): Promise<string | undefined>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** Called repeatedly while a QR code or barcode is in view. */
  onCodeScanned(text: string): void;
  onError(): void;
}

export interface ScannerCamera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Haptics {
  playFeedback(type: 'success' | 'warning' | 'error'): void;
}

export const LOCATION_TIMEOUT_MS = 15_000;

export interface LocationFix extends Coordinates {
  accuracyMetres: number | null;
}

export type LocationResult = { status: 'found'; fix: LocationFix } | { status: 'denied' | 'servicesOff' | 'noFix' };

export interface LocationProvider {
  /** Gives `noFix` after `LOCATION_TIMEOUT_MS`. Without `canPrompt`, it shows no system dialog. */
  getFix(options: { canPrompt: boolean }): Promise<LocationResult>;
}

export interface PickedDocument {
  name: string;
  /** Some providers do not report it. */
  byteCount?: number;
  /** The `file` part of a multipart request. */
  uploadPart: Blob;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
}

/** Opens the system's share sheet. The file stays on the device until `clearDownloads`. */
export interface FileSharing {
  shareBytes(bytes: Uint8Array<ArrayBuffer>, file: SharedFile): Promise<void>;
  /** Moves the file at `uri`, so that it is shared under `fileName`. */
  shareLocalFile(uri: string, file: SharedFile): Promise<void>;
}

export const PDF_MARGIN_POINTS = 36;

export interface PdfPrinter {
  /** Renders a self-contained document on A4 pages, and returns the URI of a temporary file. */
  createPdf(html: string): Promise<string>;
}

/** Dates are `YYYY-MM-DD`. The picker is open while it is mounted. */
export interface DatePickerProps {
  label: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Everything that needs native code. The entry point chooses the implementations. */
export interface DeviceServices {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: FileSharing;
  network: NetworkMonitor;
  location: LocationProvider;
  /** Absent where map tiles cannot be shown. */
  TileMap?: ComponentType<MapProps>;
  pdf: PdfPrinter;
  photos: PhotoLibrary;
  camera: ScannerCamera;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  createId(): string;
  /** Opens the system's file picker. Yields undefined if the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
  /** Deletes what the signed-in user downloaded. Queued photos stay. */
  clearDownloads(): Promise<void>;
}
