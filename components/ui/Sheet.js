import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../styles/tokens';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import Typography from './Typography';

/** A modal bottom sheet, open while mounted. Its content scrolls; with `isTall` it fills the screen and lays itself out. */
export default function Sheet({ title, onClose, isTall = false, children }) {
  const insets = useSafeAreaInsets();
  const frame = { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom };

  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View entering={FadeInDown.duration(200)} style={[styles.sheet, frame, isTall && styles.tall]}>
        <Row style={styles.header}>
          <Typography role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Typography>
          <IconButton icon="close" label="Close" color={colors.secondary} onPress={onClose} />
        </Row>
        {isTall ? (
          <View style={[styles.content, styles.tall]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.bar,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.emphasisedBorder,
  },
  tall: { flex: 1 },
  header: { justifyContent: 'space-between', padding: spacing.sm, paddingLeft: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
