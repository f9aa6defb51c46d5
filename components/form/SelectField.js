import { StyleSheet } from 'react-native';
import { colors, sizes, spacing, surfaces } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

/** Looks like a text field and opens a picker. */
export default function SelectField({ text, placeholder, label, icon, hasError, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[styles.frame, hasError && styles.invalid]}
    >
      <Icon name={icon} size={20} color={colors.muted} />
      <Typography color={text ? colors.text : colors.muted} numberOfLines={2} style={styles.text}>
        {text || placeholder}
      </Typography>
      <Icon name="chevron-right" color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
});
