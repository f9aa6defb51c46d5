import { View } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Lays children out vertically. `gap` is a key of `spacing`; `isFlexible` fills the parent's free space. */
export default function Column({ gap, isFlexible = false, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}
