import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePhotoSource from '../../hooks/chat/usePhotoSource';
import { colors, spacing } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import Overlay from '../ui/Overlay';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

function ZoomablePhoto({ source }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // The result keeps the scaled photo's edges outside the window.
  function clampOffset(offset, windowSize) {
    'worklet';
    const maxOffset = (windowSize * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image source={source} accessibilityLabel="Full-screen photo" contentFit="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default function PhotoViewer({ message, onClose }) {
  const insets = useSafeAreaInsets();
  const source = usePhotoSource(message);
  return (
    <Overlay label="Photo" onClose={onClose} style={styles.viewer}>
      <ZoomablePhoto source={source} />
      <IconButton
        icon="close"
        label="Close"
        variant="overlay"
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.page, overflow: 'hidden' },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', right: spacing.lg },
});
