import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { registerOverlay } from '../../state/overlayStore';
import { colors } from '../../styles/tokens';
import AccessibilityLayer from './AccessibilityLayer';

function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
      return () => subscription.remove();
    }
  }, []);
}

/** A notification or a link can open a screen, which would otherwise appear below the overlay. */
function useScreenBlur(navigation, onBlur) {
  const handleBlur = useEffectEvent(() => onBlur());
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}

/**
 * Covers the app while mounted. It is a portal and not a native modal, so that toasts show above it and one overlay
 * can replace another on iOS. Keep a text input's state inside `children`: props arrive one render late.
 */
export default function Overlay({ label, onClose, style, children }) {
  const navigation = use(NavigationContext);
  const overlayId = useId();
  useAndroidBack(onClose);
  useScreenBlur(navigation, onClose);
  useEffect(() => registerOverlay(overlayId), [overlayId]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      {/* The host renders its portals as an array, so each needs a key. */}
      <NavigationContext key={overlayId} value={navigation}>
        <AccessibilityLayer overlayId={overlayId}>
          <Animated.View
            entering={FadeIn.duration(150)}
            role="dialog"
            aria-label={label}
            aria-modal
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          >
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
              {children}
            </KeyboardAvoidingView>
          </Animated.View>
        </AccessibilityLayer>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});
