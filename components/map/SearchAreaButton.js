import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

export default function SearchAreaButton({ onPress }) {
  return (
    <Touchable hitSlop={spacing.xs} onPress={onPress} style={styles.button}>
      <Icon name="refresh" size={18} color={colors.page} />
      <Typography variant="captionStrong" color={colors.page}>
        Search this area
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
