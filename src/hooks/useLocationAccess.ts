import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { LocationAccess } from '@/src/types/recording';

import { useObservable } from './useObservable';

/** Null until it has been read. */
export function useLocationAccess(): LocationAccess | null {
  return useObservable(useRuntime().location.status, (status) => status.access);
}

/** True when only the system settings can enable GPS. */
export function useIsGpsBlocked(): boolean {
  const access = useLocationAccess();
  return access === 'denied' || access === 'approximate' || access === 'servicesOff';
}
