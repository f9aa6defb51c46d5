import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

export default function Chip({ label, icon, isSelected = false, ...touchableProps }) {
  const color = isSelected ? colors.text : colors.secondary;
  return (
    <Touchable
      aria-label={label}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.accent },
});
