import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import useBottomInset from '../../../hooks/useBottomInset';

function getBottomInset({ tabBarHeight }) {
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
    </SafeAreaInsetsContext>
  );
  return renderHook(useBottomInset, { wrapper }).result.current;
}

test('is the safe-area inset in a stack screen', () => {
  expect(getBottomInset({ tabBarHeight: undefined })).toBe(34);
});

test('is 0 in a tab', () => {
  expect(getBottomInset({ tabBarHeight: 83 })).toBe(0);
});
