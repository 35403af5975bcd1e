import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import type { Observable } from '@/services/observable';

/**
 * Reads `observable`, or the primitive that `select` takes from it. Changes cause a render only on the
 * focused screen and in the foreground, so a phone in a pocket does no UI or map work.
 */
export function useObservable<Value, Selected = Value>(
  observable: Observable<Value>,
  select?: (value: Value) => Selected,
): Selected {
  const { device } = useRuntime().services;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyIfVisible = (): void => {
        if (isFocused && device.isForeground()) onChange();
      };
      const subscriptions = [observable.subscribe(notifyIfVisible), device.watchForeground(notifyIfVisible)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [device, isFocused, observable],
  );
  return useSyncExternalStore(subscribe, () => {
    const value = observable.getValue();
    return (select ? select(value) : value) as Selected;
  });
}
