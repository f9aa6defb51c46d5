import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, spacing, surfaces, textStyles } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

export default function TextField({ value, onChange, label, icon, hasError, trailing, ...textInputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} size={20} color={colors.muted} />}
      <TextInput
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        keyboardAppearance="dark"
        style={[styles.input, textInputProps.multiline && styles.multiline]}
        {...textInputProps}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.control, paddingHorizontal: 14 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
