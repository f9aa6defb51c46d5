import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, withOpacity } from '../../styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.text },
  commit: { backgroundColor: colors.commit, color: colors.page },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  danger: { backgroundColor: withOpacity(colors.danger, 0.12), color: colors.danger },
  link: { backgroundColor: 'transparent', color: colors.link },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  isDisabled,
  style,
  ...touchableProps
}) {
  const isLink = variant === 'link';
  const { backgroundColor, color } = isDisabled
    ? { backgroundColor: isLink ? 'transparent' : colors.card, color: colors.muted }
    : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, (isCompact || isLink) && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Typography variant={isCompact || isLink ? 'bodyStrong' : 'button'} color={color} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
