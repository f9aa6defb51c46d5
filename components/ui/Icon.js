import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../../styles/tokens';

/** Decorative: the control that holds it carries the label. */
export default function Icon({ name, size = 22, color = colors.text, style }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />;
}
