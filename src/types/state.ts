import type { Entitlement } from './entitlement';
import type { Draft, Group, Measurement, MeasurementDetails, Photo } from './measurement';
import type { Camera, Settings } from './settings';

/** The collections, keyed by record id. Each record is one database row. */
export type LibraryState = {
  measurements: Record<string, Measurement>;
  groups: Record<string, Group>;
  photos: Record<string, Photo>;
};

/** Each of these values is one database row. */
export type SingletonState = {
  settings: Settings;
  entitlement: Entitlement;
  draft: Draft | null;
  /** Stored apart from `draft`, so a keystroke does not rewrite the draft's points. */
  draftDetails: MeasurementDetails | null;
  lastCamera: Camera | null;
};

export type StoredState = LibraryState & SingletonState;

/** Records to write, keyed by id. A null record is deleted. */
export type LibraryChangeSet = {
  [Name in keyof LibraryState]?: Record<string, LibraryState[Name][string] | null>;
};

/** One transaction. */
export type ChangeSet = LibraryChangeSet & Partial<SingletonState>;

export const COLLECTION_NAMES = ['measurements', 'groups', 'photos'] as const;
export const SINGLETON_NAMES = ['settings', 'entitlement', 'draft', 'draftDetails', 'lastCamera'] as const;
