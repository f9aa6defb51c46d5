import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '../../styles/tokens';
import Icon from './Icon';

export default function IconTile({ icon, color = colors.heading, size = 42, isRound = false }) {
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: withOpacity(color, 0.14) }]}>
      <Icon name={icon} size={size * 0.52} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
