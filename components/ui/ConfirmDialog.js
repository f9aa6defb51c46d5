import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useDialogStore } from '../../state/dialogStore';
import { colors, radii, spacing } from '../../styles/tokens';
import Button from './Button';
import Column from './Column';
import Overlay from './Overlay';
import Typography from './Typography';

/** Shows the dialog that `requestConfirmation` asked for. */
export default function ConfirmDialog() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel = 'Not now', isDestructive, close } = dialog;

  return (
    <Overlay label={title} onClose={() => close(false)} style={styles.overlay}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.dialog}>
        <Column gap="sm">
          <Typography role="heading" variant="heading" align="center">
            {title}
          </Typography>
          <Typography color={colors.secondary} align="center">
            {message}
          </Typography>
        </Column>
        <Column gap="sm">
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => close(true)} />
          <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
        </Column>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center' },
  dialog: {
    margin: spacing.xl,
    padding: spacing.xl,
    gap: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.emphasisedBorder,
    backgroundColor: colors.card,
  },
});
