import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/tokens';
import Button from '../ui/Button';
import Footer from './Footer';
import Screen from './Screen';

/** A scrolling form whose submit button and focused field stay above the keyboard. */
export default function FormScreen({ title, actions, submitLabel, onSubmit, isSubmitting, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen title={title} actions={actions} offlineMessage="You're offline. What you enter stays here.">
      <KeyboardAwareScrollView
        bottomOffset={2 * sizes.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          <Button label={submitLabel} variant="commit" isBusy={isSubmitting} onPress={onSubmit} />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.xl - 4 },
});
