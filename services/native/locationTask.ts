import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix } from '@/src/types/recording';

import { convertLocationToFix } from './convertLocationToFix';

/** The system persists this name across app updates; renaming it unregisters a running task. */
export const LOCATION_TASK_NAME = 'plotpace-location';

/** Must run while the entry module is evaluated: an event for an undefined task unregisters the task. */
export function defineLocationTask(ingestFixes: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // iOS reports a transient failure as an error without locations, then continues to deliver fixes.
    if (data?.locations) await ingestFixes(data.locations.map(convertLocationToFix));
  });
}
