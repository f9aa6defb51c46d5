import { Portal } from '@gorhom/portal';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../styles/tokens';
import Icon from '../ui/Icon';

const DURATION_MS = 1800;
const PARTICLE_COUNT = 28;
const PARTICLE_ICONS = ['star', 'dice-5', 'hexagon', 'cards-diamond', 'chess-pawn'];
const PARTICLE_COLORS = [colors.notice, colors.heading, colors.link, colors.pink];

// Stepping by the golden angle spreads the particles evenly without random numbers.
const ANGLE_STEP = Math.PI * (3 - Math.sqrt(5));

function Particle({ index, progress, maxDistance }) {
  const angle = index * ANGLE_STEP;
  const distance = maxDistance * Math.sqrt((index + 1) / PARTICLE_COUNT);

  const motionStyle = useAnimatedStyle(() => {
    const elapsed = progress.get();
    const spread = distance * (1 - (1 - elapsed) ** 4);
    return {
      opacity: interpolate(elapsed, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: spread * Math.cos(angle) },
        { translateY: spread * Math.sin(angle) + maxDistance * elapsed ** 2 },
        { rotate: `${elapsed * (index % 2 ? 360 : -360)}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, motionStyle]}>
      <Icon
        name={PARTICLE_ICONS[index % PARTICLE_ICONS.length]}
        color={PARTICLE_COLORS[index % PARTICLE_COLORS.length]}
      />
    </Animated.View>
  );
}

/** Plays confetti over the app once, on mount. It takes no touches, and renders nothing under reduced motion. */
export default function Celebration() {
  const isMotionReduced = useReducedMotion();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timeoutId = setTimeout(() => setIsFinished(true), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [progress]);

  if (isMotionReduced || isFinished) {
    return null;
  }
  return (
    <Portal>
      <View testID="celebration" aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <Particle key={index} index={index} progress={progress} maxDistance={height / 3.5} />
        ))}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: '35%' },
});
