import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';

/**
 * Reads device state that can change outside the app: on focus and on each return to the foreground. The
 * value is undefined until the first response, and null after a failure.
 *
 * @param readValue A stable function.
 */
export function useDeviceQuery<Value>(
  readValue: () => Promise<Value>,
): [value: Value | null | undefined, refreshValue: () => void] {
  const { device } = useRuntime().services;
  const [value, setValue] = useState<Value | null>();
  const refreshValue = useCallback(() => void readValue().then(setValue, () => setValue(null)), [readValue]);
  useFocusEffect(
    useCallback(() => {
      refreshValue();
      return device.watchForeground((isForeground) => isForeground && refreshValue());
    }, [device, refreshValue]),
  );
  return [value, refreshValue];
}
