import { createContext } from 'react';

import type { LoadedRuntime } from '@/services/loadRuntime';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<LoadedRuntime | null>(null);

export function useRuntime(): LoadedRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
