import type { Product, ProductId, StoreEntitlement } from './entitlement';
import type { Coordinate } from './geometry';
import type { Fix, LocationAccess } from './recording';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Every method throws on failure. */
export type Database = {
  /** Runs one statement. `sql` is always a constant, so an implementation may cache its preparation. */
  runStatement: (sql: string, parameters?: SqlValue[]) => void;
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Row[];
};

export type Clock = {
  getTimeMs: () => number;
  /** Android does not run timers in the background, so no stored data may depend on one. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
};

export type LocationProvider = {
  /** Reads the permission, its precision and the location services switch, without a prompt. */
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's permission prompt where it can still be shown. */
  requestAccess: () => Promise<LocationAccess>;
  /** Starts the foreground watcher. */
  watchFixes: (onFix: (fix: Fix) => void) => Promise<Unsubscribe>;
  /** Starts the background task, whose fixes the entry point passes to `ingestFixes`. Idempotent. */
  startTracking: (notification: { title: string; body: string }) => Promise<void>;
  /** Resolves also when the task is not running. */
  stopTracking: () => Promise<void>;
};

export type HapticPattern = 'pointAdded' | 'signalDegraded' | 'returnedToStart';

export type Device = {
  /** A BCP 47 tag. */
  locale: string;
  appVersion: string;
  isForeground: () => boolean;
  watchForeground: (onChange: (isForeground: boolean) => void) => Unsubscribe;
  /** Reports the current state as soon as it is known, then each change. */
  watchConnectivity: (onChange: (isOnline: boolean) => void) => Unsubscribe;
  /** Never throws. */
  playHaptic: (pattern: HapticPattern) => void;
  /** Never throws. */
  setKeepAwake: (isEnabled: boolean) => void;
  /** Opens this app's system settings, or the location services switch where the system links to it. */
  openSettings: (page: 'app' | 'locationServices') => Promise<void>;
};

export type Place = Coordinate & { name: string };

/** Rejects when the geocoder is unreachable, or with `GeocoderPermissionError`. */
export type SearchPlaces = (query: string) => Promise<Place[]>;

/** Every method rejects with `BillingError`. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: ProductId) => Promise<StoreEntitlement>;
  restore: () => Promise<StoreEntitlement>;
  getEntitlement: () => Promise<StoreEntitlement>;
};

export type PhotoAccess = 'undetermined' | 'denied' | 'limited' | 'granted';

export type PhotoLibrary = {
  getAccess: () => Promise<PhotoAccess>;
  requestAccess: () => Promise<PhotoAccess>;
  /** Resolves to one durable reference (`Photo.uri`) per picked photo; empty when canceled. */
  pickPhotos: () => Promise<string[]>;
  /** Resolves to a URI that expo-image displays, or null when the asset no longer exists. */
  resolvePhoto: (reference: string) => Promise<string | null>;
  /** Deletes the app's own copies that are not in `references`. Never deletes a photo-library asset. */
  deleteUnreferencedCopies: (references: string[]) => Promise<void>;
};

export type FileSharing = {
  /** Creates the file empty, or truncates it, and resolves to its path. */
  createFile: (fileName: string) => Promise<string>;
  appendText: (filePath: string, text: string) => Promise<void>;
  /** Opens the system share sheet. Resolves also when the user cancels. */
  shareFile: (filePath: string, mimeType: string) => Promise<void>;
};

/** Everything that differs between a phone, the browser and a test. An entry point supplies it. */
export type Services = {
  /** Called again after a failure, and never after a success. */
  openDatabase: () => Database;
  createId: () => string;
  clock: Clock;
  device: Device;
  location: LocationProvider;
  searchPlaces: SearchPlaces;
  billing: Billing;
  photoLibrary: PhotoLibrary;
  fileSharing: FileSharing;
};
