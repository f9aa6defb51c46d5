import { MAX_MESSAGE_LENGTH } from '@tablemoot/schemas/chat';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, surfaces, textStyles } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

const MAX_LINE_COUNT = 5;

/** A growing text field between `leading` and a submit button. `onSubmit` gets the trimmed, non-empty text. */
export default function MessageInput({ value, onChange, leading, submitIcon, submitLabel, onSubmit, autoFocus }) {
  const trimmedText = value.trim();
  return (
    <Row style={styles.row}>
      {leading}
      <View style={styles.frame}>
        {/* An invisible copy of the text sizes the field. The trailing space keeps a final empty line. */}
        <Typography aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.sizer]}>
          {`${value} `}
        </Typography>
        <TextInput
          aria-label="Message"
          placeholder="Message"
          value={value}
          onChangeText={onChange}
          multiline
          autoFocus={autoFocus}
          maxLength={MAX_MESSAGE_LENGTH}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.muted}
          selectionColor={colors.link}
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.text, styles.input]}
        />
      </View>
      <IconButton
        icon={submitIcon}
        label={submitLabel}
        variant={trimmedText ? 'primary' : 'filled'}
        color={trimmedText ? colors.text : colors.muted}
        disabled={!trimmedText}
        onPress={() => onSubmit(trimmedText)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  frame: {
    ...surfaces.control,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  text: { ...textStyles.body, fontSize: 16, paddingHorizontal: spacing.lg },
  sizer: { opacity: 0 },
  input: {
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
