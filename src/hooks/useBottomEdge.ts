import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A tab screen ends above the tab bar; any other screen pads its content by the home bar's `inset`. */
export function useBottomEdge(): { tabBarHeight: number; inset: number } {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight === undefined ? { tabBarHeight: 0, inset: bottom } : { tabBarHeight, inset: 0 };
}
