import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe-area inset that content must keep clear. It is 0 in a tab, where the tab bar covers it. */
export default function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : insets.bottom;
}
