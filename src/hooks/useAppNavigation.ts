import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StackParameters } from '@/src/types/navigation';

export type ScreenProps<Name extends keyof StackParameters> = NativeStackScreenProps<StackParameters, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParameters> {
  return useNavigation<NativeStackNavigationProp<StackParameters>>();
}
