import { StyleSheet } from 'react-native';
import { colors, radii, sizes, withOpacity } from '../../styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'plain', 'filled', 'primary' or 'overlay' (on top of a cover). */
export default function IconButton({ icon, label, variant = 'plain', color = colors.text, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: withOpacity(colors.card, 0.88) },
});
