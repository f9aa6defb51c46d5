import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../styles/tokens';
import Column from './Column';
import Row from './Row';

const CARD_LIST_HEIGHTS = [96, 96, 96, 96];
const MIN_ROW_HEIGHT = 48;
const MAX_ROW_HEIGHT = 96;

/** A block of a list row's height holds the outline of a picture and two lines of text. */
function Block({ height }) {
  const isRow = height >= MIN_ROW_HEIGHT && height <= MAX_ROW_HEIGHT;
  return (
    <Row gap="md" style={[styles.block, { height }]}>
      {isRow && (
        <>
          <View style={styles.picture} />
          <Column isFlexible gap="sm">
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.detailLine]} />
          </Column>
        </>
      )}
    </Row>
  );
}

/**
 * Pulsing blocks, one per entry of `heights`, in the shape of the content that is loading.
 * `isPadded` is false inside a parent that has its own gutter.
 */
export default function Skeleton({ heights = CARD_LIST_HEIGHTS, isPadded = true }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, isPadded && styles.padded, pulseStyle]}
    >
      {heights.map((height, index) => (
        <Block key={index} height={height} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  padded: { padding: spacing.lg },
  block: { padding: spacing.md - 2, borderRadius: radii.card, backgroundColor: colors.card },
  picture: { height: '100%', aspectRatio: 1, borderRadius: radii.control, backgroundColor: colors.raised },
  line: { borderRadius: radii.pill, backgroundColor: colors.raised },
  titleLine: { width: '70%', height: 12 },
  detailLine: { width: '45%', height: 9 },
});
