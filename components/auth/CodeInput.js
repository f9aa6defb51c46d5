import { SIGN_IN_CODE_LENGTH } from '@tablemoot/schemas/auth';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, surfaces } from '../../styles/tokens';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

/** One transparent input over the digit boxes, so that paste and autofill work as in any text field. */
export default function CodeInput({ value, onChange, hasError }) {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.current, hasError && styles.invalid]}>
            <Typography variant="title">{value[index]}</Typography>
          </View>
        ))}
      </Row>
      <TextInput
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        aria-label="6-digit code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...surfaces.control, flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
  current: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
