import { version } from '@/package.json';
import type { Fix } from '@/src/types/recording';
import type { Clock, Database, HapticPattern, Services, Unsubscribe } from '@/src/types/services';
import { createFakeBilling } from '@/test/fakeBilling';

import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { searchFixedPlaces, searchWithNetworkError } from './fakePlaceSearch';
import type { PhoneState } from './phoneState';

export type SharedFile = { fileName: string; mimeType: string; text: string };

/** What the app asked the phone to do. */
type PhoneEffects = { haptics: HapticPattern[]; openedSettingsPages: string[]; isKeptAwake: boolean };

/** The stand-in services of one app process, and the controls behind them. */
export type FakePhone = {
  services: Services;
  state: PhoneState;
  effects: PhoneEffects;
  fixWatchers: Set<(fix: Fix) => void>;
  updateState: (changes: Partial<PhoneState>) => void;
};

type FakePhoneOptions = {
  state: PhoneState;
  clock: Clock;
  database: Database;
  locale: string;
  onShareFile: (file: SharedFile) => void;
};

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakePhone({
  state,
  clock,
  database,
  locale,
  onShareFile,
}: FakePhoneOptions): FakePhone {
  const effects: PhoneEffects = { haptics: [], openedSettingsPages: [], isKeptAwake: false };
  const fixWatchers = new Set<(fix: Fix) => void>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let fileText = '';

  const services: Services = {
    clock,
    createId: () => crypto.randomUUID(),
    openDatabase: () => ({
      queryRows: database.queryRows,
      runStatement(sql, parameters) {
        if (state.isDiskFull && sql !== 'ROLLBACK') throw new Error('database or disk is full');
        database.runStatement(sql, parameters);
      },
    }),
    device: {
      locale,
      appVersion: version,
      isForeground: () => state.isForeground,
      watchForeground: (onChange) => addListener(foregroundListeners, onChange),
      watchConnectivity(onChange) {
        onChange(state.isOnline);
        return addListener(connectivityListeners, onChange);
      },
      playHaptic: (pattern) => void effects.haptics.push(pattern),
      setKeepAwake: (isKeptAwake) => void Object.assign(effects, { isKeptAwake }),
      openSettings: async (page) => void effects.openedSettingsPages.push(page),
    },
    location: {
      getAccess: async () => state.locationAccess,
      async requestAccess() {
        if (state.locationAccess === 'undetermined') state.locationAccess = state.promptResponse;
        return state.locationAccess;
      },
      watchFixes: async (onFix) => addListener(fixWatchers, (fix: Fix) => onFix(fix)),
      startTracking: async () => void Object.assign(state, { isTaskRegistered: true }),
      stopTracking: async () => void Object.assign(state, { isTaskRegistered: false }),
    },
    searchPlaces: (query) => (state.isOnline ? searchFixedPlaces : searchWithNetworkError)(query),
    billing: createFakeBilling(clock, state),
    photoLibrary: createFakePhotoLibrary(state),
    fileSharing: {
      async createFile(fileName) {
        if (state.isDiskFull) throw new Error('No space left on device');
        fileText = '';
        return fileName;
      },
      async appendText(_filePath, text) {
        fileText += text;
        // A native write yields to the event loop, which lets progress render.
        await new Promise((resolve) => setTimeout(resolve));
      },
      shareFile: async (fileName, mimeType) => onShareFile({ fileName, mimeType, text: fileText }),
    },
  };

  return {
    services,
    state,
    effects,
    fixWatchers,
    updateState(changes) {
      Object.assign(state, changes);
      if ('isForeground' in changes) foregroundListeners.forEach((listener) => listener(state.isForeground));
      if ('isOnline' in changes) connectivityListeners.forEach((listener) => listener(state.isOnline));
    },
  };
}
