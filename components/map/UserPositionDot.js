import { StyleSheet, View } from 'react-native';
import { mapColors } from '../../styles/mapStyle';

const HALO_SIZE = 36;
const DOT_SIZE = 16;

export const USER_POSITION_SIZE = { width: HALO_SIZE, height: HALO_SIZE };

export default function UserPositionDot() {
  return (
    <View accessibilityRole="image" accessibilityLabel="Your location" style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    ...USER_POSITION_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColors.userPositionHalo,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2.5,
    borderColor: mapColors.userPositionBorder,
    backgroundColor: mapColors.userPosition,
  },
});
