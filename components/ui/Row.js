import { View } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Lays children out horizontally, centred vertically. `gap` is a key of `spacing`. */
export default function Row({ gap = 'sm', isWrapping = false, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[gap],
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...viewProps} />;
}
