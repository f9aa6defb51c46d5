import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import Touchable from './Touchable';
import Typography from './Typography';

/** `options` holds `{value, label}`. */
export default function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography variant="captionStrong" color={isSelected ? colors.text : colors.secondary} numberOfLines={1}>
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.inset },
  segment: { flex: 1, minHeight: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control - 4 },
  selected: { backgroundColor: colors.selected },
});
