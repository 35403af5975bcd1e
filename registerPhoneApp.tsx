import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { MapboxMapView } from '@/components/map/native/MapboxMapView';
import { createRuntime } from '@/services/createRuntime';
import { defineLocationTask } from '@/services/native/locationTask';
import type { Services } from '@/src/types/services';

/** An entry point calls this at module scope, because a headless start renders no component. */
export function registerPhoneApp(services: Services): void {
  const runtime = createRuntime(services);
  defineLocationTask(runtime.ingestFixes);
  // With inline requires, App and MapboxMapView are evaluated on first render, never by a headless start.
  registerRootComponent(() => <App runtime={runtime} MapView={MapboxMapView} />);
}
