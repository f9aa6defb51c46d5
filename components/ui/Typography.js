import { Text } from 'react-native';
import { colors, textStyles } from '../../styles/tokens';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `textStyles`. */
export default function Typography({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
