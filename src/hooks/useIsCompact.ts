import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 680;

/** True on a short phone, where panels tighten to leave room for the map. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
