import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';

export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigation.goBack();
    }, [navigation, shouldClose]),
  );
}
