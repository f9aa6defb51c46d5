import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import Typography from './Typography';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of zero. */
export default function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Typography variant="tag" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
});
