import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import FriendPicker from '../friends/FriendPicker';
import Footer from '../layout/Footer';
import Screen from '../layout/Screen';
import Column from '../ui/Column';

/** A screen with a `FriendPicker` above a footer of `children`, which stays above the keyboard. */
export default function FriendPickerLayout({ title, children, ...pickerProps }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen title={title}>
        <Column isFlexible>
          <FriendPicker {...pickerProps} />
        </Column>
        <Footer>{children}</Footer>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
