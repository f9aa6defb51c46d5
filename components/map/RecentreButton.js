import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sizes, spacing } from '../../styles/tokens';
import IconButton from '../ui/IconButton';

/** Rides above the sheet, whose top edge is the shared value `sheetPosition`, and stops at `minTop`. */
export default function RecentreButton({ sheetPosition, minTop, onPress }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(minTop, sheetPosition.get()) - sizes.touchTarget - spacing.md }],
  }));
  return (
    <Animated.View style={[styles.frame, positionStyle]}>
      <IconButton icon="crosshairs-gps" label="Back to my area" variant="filled" onPress={onPress} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, right: spacing.lg },
});
