import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import TextField from './TextField';

const MAX_SEARCH_LENGTH = 80;

/** A search box with a clear button, inset by the gutter to sit above a list. */
export default function SearchField({ value, onChange, label, placeholder = label }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color={colors.muted}
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  );
  return (
    <View style={styles.container}>
      <TextField
        value={value}
        onChange={onChange}
        label={label}
        placeholder={placeholder}
        icon="magnify"
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={value !== '' && clearButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  clearButton: { marginRight: -spacing.sm },
});
