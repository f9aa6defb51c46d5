import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withOpacity } from '../../styles/tokens';
import Typography from './Typography';

export default function Tag({ label, color = colors.secondary }) {
  return (
    <View style={[styles.tag, { backgroundColor: withOpacity(color, 0.14) }]}>
      <Typography variant="tag" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.tag },
});
