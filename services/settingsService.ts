import { SYSTEM_UNITS } from '@/src/domain/units/units';
import type { Camera, Settings } from '@/src/types/settings';

import type { CommandContext } from './commandContext';

export type SettingsService = {
  /** Switching `unitSystem` resets both preferred units. */
  updateSettings: (changes: Partial<Settings>) => void;
  storeCamera: (camera: Camera) => void;
};

export function createSettingsService({ store }: CommandContext): SettingsService {
  return {
    updateSettings(changes) {
      const { settings } = store.getState();
      const { unitSystem = settings.unitSystem } = changes;
      const resetUnits = unitSystem === settings.unitSystem ? {} : SYSTEM_UNITS[unitSystem];
      store.commitChanges({ settings: { ...settings, ...resetUnits, ...changes } });
    },
    storeCamera(lastCamera) {
      try {
        store.commitChanges({ lastCamera });
      } catch {
        // The camera is not the user's work, and a message after each pan would cover the map.
      }
    },
  };
}
