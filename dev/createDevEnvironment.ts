import { createRuntime, type Runtime } from '@/services/createRuntime';
import type { EntitlementState } from '@/src/types/entitlement';
import type { Fix } from '@/src/types/recording';
import type { ChangeSet } from '@/src/types/state';
import { createStoreEntitlement } from '@/test/fakeBilling';

import { clearBrowserStorage, openBrowserDatabase } from './services/browserDatabase';
import { createFakeClock, type FakeClock } from './services/fakeClock';
import { createFakePhone, type FakePhone, type SharedFile } from './services/fakePhone';
import { createPhoneState, type PhoneState } from './services/phoneState';
import { createSimulatorState, type SimulatorState } from './simulator/gpsSimulator';
import { startSimulation } from './simulator/startSimulation';

const STORAGE_KEY = 'plotpace.simulation';

type StoredSimulation = {
  phone?: Partial<PhoneState>;
  simulator?: Partial<SimulatorState>;
  clockOffsetMs?: number;
};

/** The real runtime on a simulated phone. The dev controls and the browser tests drive it. */
export type DevEnvironment = {
  runtime: Runtime;
  phone: FakePhone;
  clock: FakeClock;
  simulator: SimulatorState;
  database: Awaited<ReturnType<typeof openBrowserDatabase>>;
  /** Delivers a fix as a phone does: to the watcher and to the task, whichever are running. */
  deliverFix: (fix: Fix) => void;
  setSubscription: (state: EntitlementState) => Promise<void>;
  addRecords: (changeSet: ChangeSet) => Promise<void>;
  resetInstall: () => Promise<void>;
};

function downloadFile({ fileName, mimeType, text }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const stored: StoredSimulation = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const database = await openBrowserDatabase();
  const clock = createFakeClock(Date.now() + (stored.clockOffsetMs ?? 0));
  const simulator = { ...createSimulatorState(), ...stored.simulator };
  const state = { ...createPhoneState(), ...stored.phone, isForeground: true };
  const phone = createFakePhone({
    state,
    clock,
    database,
    locale: navigator.language,
    onShareFile: downloadFile,
  });
  const runtime = createRuntime(phone.services);

  function storeSimulation(): void {
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ phone: state, simulator, clockOffsetMs: clock.getTimeMs() - Date.now() }),
    );
  }

  function deliverFix(fix: Fix): void {
    if (state.locationAccess !== 'granted') return;
    phone.fixWatchers.forEach((onFix) => onFix(fix));
    if (state.isTaskRegistered) void runtime.ingestFixes([fix]);
  }

  /** Each walk that ends sends the simulated user to the next field. */
  async function watchDrafts(): Promise<void> {
    const { view } = (await runtime.loadLibrary()).drafts;
    view.subscribe(() => {
      if (view.getValue() || simulator.distanceM === 0) return;
      Object.assign(simulator, { fieldIndex: simulator.fieldIndex + 1, distanceM: 0, lapCount: 1 });
    });
  }

  addEventListener('pagehide', storeSimulation);
  startSimulation(clock, state, simulator, deliverFix);
  // The app itself reports a failed load.
  watchDrafts().catch(() => undefined);

  return {
    runtime,
    phone,
    clock,
    simulator,
    database,
    deliverFix,
    async setSubscription(entitlementState) {
      state.entitlement = createStoreEntitlement(entitlementState, clock.getTimeMs());
      await (await runtime.loadLibrary()).entitlement.refreshEntitlement();
    },
    addRecords: async (changeSet) => (await runtime.loadLibrary()).store.commitChanges(changeSet),
    async resetInstall() {
      removeEventListener('pagehide', storeSimulation);
      simulator.signal = 'none';
      await clearBrowserStorage();
      location.reload();
    },
  };
}
