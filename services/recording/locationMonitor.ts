import { convertFixToPoint } from '@/src/domain/recording/classifyFix';
import type { ClockOffsetEstimate } from '@/src/domain/recording/clockOffset';
import {
  createSignalState,
  findBestRecentFix,
  getSignalStatus,
  updateSignalState,
} from '@/src/domain/recording/signalState';
import type { Point } from '@/src/types/geometry';
import type { Fix, LocationAccess, SignalStatus, ValidFix } from '@/src/types/recording';
import type { Services, Unsubscribe } from '@/src/types/services';

import { CommandError } from '../commandErrors';
import { createObservable, type Observable } from '../observable';

const STATUS_INTERVAL_MS = 1_000;
/** Android's quick settings switch location services without sending the app to the background. */
const ACCESS_POLL_INTERVAL_MS = 3_000;

/** `access` is null until it has been read. */
type LocationStatus = {
  access: LocationAccess | null;
  signal: SignalStatus;
  latestFix: ValidFix | null;
};

export type LocationMonitor = {
  status: Observable<LocationStatus>;
  /** Takes a nonempty delivery in timestamp order. */
  observeFixes: (fixes: ValidFix[]) => void;
  getClockOffset: () => ClockOffsetEstimate | null;
  refreshAccess: () => Promise<void>;
  /** Shows the permission prompt if needed. */
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the system settings page that restores access. */
  openAccessSettings: () => Promise<void>;
  /** Each visible map holds the foreground watcher until it calls the returned function. */
  retainWatcher: () => Unsubscribe;
  /** The best fix of the last 5 s. Throws when there is none. */
  captureGpsPoint: () => Point;
};

export function createLocationMonitor(
  { clock, device, location }: Services,
  onWatcherFix: (fix: Fix) => void,
): LocationMonitor {
  let access: LocationAccess | null = null;
  let accessReadMs = -Infinity;
  let signalState = createSignalState(clock.getTimeMs());
  let retainCount = 0;
  let watcher: Promise<Unsubscribe | void> | null = null;
  let cancelTimer: Unsubscribe | null = null;
  const status = createObservable<LocationStatus>({ access, signal: 'waiting', latestFix: null });

  function publishStatus(): void {
    const signal = getSignalStatus(signalState, clock.getTimeMs());
    status.setValue({ access, signal, latestFix: signalState.latestFix });
  }

  function startWatcher(): void {
    // Silence while nothing was listening says nothing about the signal.
    if (getSignalStatus(signalState, clock.getTimeMs()) === 'lost')
      signalState = createSignalState(clock.getTimeMs());
    const startedWatcher = location.watchFixes(onWatcherFix).catch(() => {
      // The next status interval starts it again.
      if (watcher === startedWatcher) watcher = null;
    });
    watcher = startedWatcher;
  }

  function updateMonitoring(): void {
    const isActive = retainCount > 0 && device.isForeground();
    if (!isActive || access !== 'granted') {
      void watcher?.then((stopWatcher) => stopWatcher?.());
      watcher = null;
    } else if (!watcher) {
      startWatcher();
    }
    cancelTimer?.();
    cancelTimer = isActive ? clock.startTimer(handleInterval, STATUS_INTERVAL_MS) : null;
    if (isActive || access !== status.getValue().access) publishStatus();
  }

  function handleInterval(): void {
    const lastEventMs = Math.max(accessReadMs, access === 'granted' ? signalState.lastActivityMs : -Infinity);
    if (clock.getTimeMs() - lastEventMs >= ACCESS_POLL_INTERVAL_MS) void refreshAccess();
    updateMonitoring();
  }

  async function refreshAccess(): Promise<void> {
    accessReadMs = clock.getTimeMs();
    access = await location.getAccess().catch(() => access);
    updateMonitoring();
  }

  device.watchForeground((isForeground) => {
    if (isForeground) void refreshAccess();
    else updateMonitoring();
  });

  return {
    status,
    refreshAccess,
    observeFixes(fixes) {
      signalState = updateSignalState(signalState, fixes, clock.getTimeMs());
      publishStatus();
    },
    getClockOffset: () => signalState.clockOffset,
    openAccessSettings: () => device.openSettings(access === 'servicesOff' ? 'locationServices' : 'app'),
    async requestAccess() {
      access = await location.getAccess();
      if (access !== 'granted') access = await location.requestAccess();
      updateMonitoring();
      return access;
    },
    retainWatcher() {
      retainCount++;
      void refreshAccess();
      return () => {
        retainCount--;
        // One screen's map replaces another's within a render, and the watcher should outlast that.
        void Promise.resolve().then(updateMonitoring);
      };
    },
    captureGpsPoint() {
      const fix = findBestRecentFix(signalState, clock.getTimeMs());
      if (!fix) throw new CommandError('noRecentFix');
      return convertFixToPoint(fix);
    },
  };
}
