import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';

export default function CapacityBar({ takenCount, capacity }) {
  const backgroundColor = takenCount >= capacity ? colors.notice : colors.commit;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${takenCount} of ${capacity} taken`}
      aria-valuemin={0}
      aria-valuemax={capacity}
      aria-valuenow={takenCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * takenCount) / capacity}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.raised, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.pill },
});
