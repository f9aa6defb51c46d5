import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withOpacity } from '../../styles/tokens';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** A tinted notice with an opaque base, so that it can float over the map. `action` is an optional `{label, onPress}`. */
export default function Banner({ icon, message, color = colors.notice, action, isFullWidth = false }) {
  return (
    <View role="status" style={[styles.base, isFullWidth ? styles.fullWidth : styles.rounded]}>
      <Row style={[styles.content, isFullWidth && styles.centred, { backgroundColor: withOpacity(color, 0.13) }]}>
        <Icon name={icon} size={18} color={color} />
        <Typography variant="captionStrong" color={color} style={!isFullWidth && styles.message}>
          {message}
        </Typography>
        {action && (
          <Touchable hitSlop={spacing.lg} onPress={action.onPress}>
            <Typography variant="bodyStrong">{action.label}</Typography>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { backgroundColor: colors.page },
  fullWidth: { marginBottom: spacing.xs },
  rounded: { borderRadius: radii.control, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.md - 2 },
  centred: { justifyContent: 'center', paddingVertical: spacing.sm },
  message: { flex: 1 },
});
