import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };

/** The base of every control: a pressable that shrinks and dims while pressed. */
export default function Touchable({ role = 'button', style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
