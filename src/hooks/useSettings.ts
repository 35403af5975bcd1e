import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { Settings } from '@/src/types/settings';

import { useAppSelector } from './useAppSelector';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { updateSettings } = useRuntime().settings;
  const { runCommand } = useCommandRunner();
  return [useAppSelector((state) => state.settings), (changes) => runCommand(() => updateSettings(changes))];
}
