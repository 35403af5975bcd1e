import { isBackAtStart } from '@/src/domain/recording/track';
import type { SignalStatus } from '@/src/types/recording';
import type { Device } from '@/src/types/services';

import type { LocationMonitor } from './locationMonitor';
import type { Recorder } from './recorder';

const SIGNAL_SEVERITIES: Record<SignalStatus, number> = { good: 0, waiting: 0, weak: 1, lost: 2 };

/** Plays the haptics of a recording: each added point, the return to the start, and a degrading signal. */
export function connectHaptics(device: Device, recorder: Recorder, monitor: LocationMonitor): void {
  let previousTrack = recorder.state.getValue().track;
  recorder.state.subscribe(() => {
    const { session, track } = recorder.state.getValue();
    if (recorder.isRecording() && (track?.pointCount ?? 0) > (previousTrack?.pointCount ?? 0)) {
      const hasClosedRing =
        session?.measurementType === 'area' && isBackAtStart(track) && !isBackAtStart(previousTrack);
      device.playHaptic(hasClosedRing ? 'returnedToStart' : 'pointAdded');
    }
    previousTrack = track;
  });

  let previousSeverity = SIGNAL_SEVERITIES[monitor.status.getValue().signal];
  monitor.status.subscribe(() => {
    const severity = SIGNAL_SEVERITIES[monitor.status.getValue().signal];
    if (recorder.isRecording() && severity > previousSeverity) device.playHaptic('signalDegraded');
    previousSeverity = severity;
  });
}
