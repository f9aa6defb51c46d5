import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../state/toastStore';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import Button from './Button';
import Icon from './Icon';
import Typography from './Typography';

const TOAST_DURATION_MS = 4000;

const TONES = {
  success: { name: 'check-circle', color: colors.success },
  error: { name: 'alert-circle', color: colors.danger },
  info: { name: 'information', color: colors.notice },
};

/** Shows the message of `showToast` below the header, clear of the keyboard and pinned buttons. */
export default function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const placement = { top: insets.top + sizes.control + spacing.sm, pointerEvents: toast.action ? 'auto' : 'none' };
  return (
    <Animated.View key={toast.message} entering={FadeInUp.duration(180)} role="alert" style={[styles.toast, placement]}>
      <Icon {...TONES[toast.tone]} />
      <Typography variant="bodyStrong" style={styles.message}>
        {toast.message}
      </Typography>
      {toast.action && <Button variant="link" {...toast.action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raised,
  },
  message: { flex: 1 },
});
