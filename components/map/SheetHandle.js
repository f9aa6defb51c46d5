import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `{snapIndex, maxSnapIndex, snapToIndex}`. The sheet passes no custom props to its handle. */
export const SheetSnapContext = createContext(null);

/** A sheet's grip. A screen reader cannot drag, so its swipe up or down moves the sheet by one snap point. */
export default function SheetHandle() {
  const { snapIndex, maxSnapIndex, snapToIndex } = use(SheetSnapContext);

  function handleAction({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    snapToIndex(Math.min(maxSnapIndex, Math.max(0, snapIndex + step)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="List height"
      aria-valuemin={0}
      aria-valuemax={maxSnapIndex}
      aria-valuenow={snapIndex}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', padding: 10 },
  grip: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
});
